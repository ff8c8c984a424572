mod receipts;
mod responses;
mod slots;
mod visibility;
