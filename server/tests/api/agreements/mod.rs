mod cancellation;
mod drafts;
mod finalization;
mod lists;
mod random_actions;
mod revisions;
mod search;
mod validation;
