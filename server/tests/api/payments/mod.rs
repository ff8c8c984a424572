mod balance;
mod options;
mod overview;
mod review;
