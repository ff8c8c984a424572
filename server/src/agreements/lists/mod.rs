//! Lists, search and totals. They read the `listings` table, so their cost does not depend on
//! the size of each record or of the database.

mod listings;
mod overview;
mod pagination;
mod people;
mod search;
mod summary;

pub use listings::{refresh_listings, refresh_outdated_listings, write_listings};
pub use overview::get_overview;
pub use pagination::list_agreements;
pub use people::list_people;
pub use search::build_search_text;
