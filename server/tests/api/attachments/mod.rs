mod cleanup;
mod download;
mod upload;
