//! Files and directories that only the server's user may read, and that survive a power cut.

use std::fs::{DirBuilder, File};
use std::io::{self, ErrorKind};
use std::os::unix::fs::{DirBuilderExt, OpenOptionsExt};
use std::path::Path;

/// Creates `path` and its missing parents with mode 700. An existing directory keeps its mode.
pub fn create_private_directory(path: &Path) -> io::Result<()> {
    DirBuilder::new().recursive(true).mode(0o700).create(path)
}

/// Creates an empty file with mode 600, unless `path` exists. SQLite would create it with mode 644.
pub fn create_private_file(path: &Path) -> io::Result<()> {
    // Opening an existing database and closing it would release this process's locks on it.
    match File::options()
        .write(true)
        .create_new(true)
        .mode(0o600)
        .open(path)
    {
        Err(error) if error.kind() != ErrorKind::AlreadyExists => Err(error),
        _ => Ok(()),
    }
}

/// Syncs the content of a file, or the entries of a directory.
pub fn sync_path(path: &Path) -> io::Result<()> {
    File::open(path)?.sync_all()
}

/// Syncs the directory of the file at `path`, and the one above, since both entries may be new.
pub fn sync_parent_directories(path: &Path) -> io::Result<()> {
    path.ancestors().skip(1).take(2).try_for_each(sync_path)
}
