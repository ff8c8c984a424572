mod cleanup;
mod deletion;
mod download;
mod limits;
mod upload;
