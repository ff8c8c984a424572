//! Copies a data directory consistently while a server is using it.

use std::fs;
use std::io::{self, ErrorKind};
use std::path::{Path, PathBuf};

use anyhow::{Context, ensure};
use sqlx::sqlite::SqliteConnectOptions;
use sqlx::{ConnectOptions, Connection, SqliteConnection};
use uuid::Uuid;

use crate::attachments::build_relative_path;
use crate::file_system::{
    create_private_directory, create_private_file, sync_parent_directories, sync_path,
};
use crate::keys::KEY_DIRECTORY_NAME;
use crate::state::DATABASE_FILE_NAME;

const PARTIAL_DATABASE_FILE_NAME: &str = "consta.db.partial";

/// Makes `output_directory`, which must be missing or empty, a copy that a server can start on.
///
/// The database gets its name last, so a backup that holds `consta.db` is complete.
pub async fn create_backup(data_directory: &Path, output_directory: &Path) -> anyhow::Result<()> {
    let mut source = open_read_only(&data_directory.join(DATABASE_FILE_NAME))
        .await
        .with_context(|| {
            format!(
                "found no database in DATA_DIRECTORY {}",
                data_directory.display()
            )
        })?;
    create_private_directory(output_directory)
        .with_context(|| format!("failed to create {}", output_directory.display()))?;
    ensure!(
        fs::read_dir(output_directory)?.next().is_none(),
        "{} is not empty",
        output_directory.display()
    );

    // Copying files first keeps those that the server deletes right after the snapshot.
    let early_paths = list_attachment_paths(&mut source).await?;
    copy_files(data_directory, output_directory, &early_paths)?;
    let partial_path = output_directory.join(PARTIAL_DATABASE_FILE_NAME);
    let mut snapshot = copy_database(source, &partial_path).await?;

    let mut paths = list_attachment_paths(&mut snapshot).await?;
    snapshot.close().await?;
    for entry in fs::read_dir(data_directory.join(KEY_DIRECTORY_NAME))? {
        paths.push(Path::new(KEY_DIRECTORY_NAME).join(entry?.file_name()));
    }
    let missing_paths = copy_files(data_directory, output_directory, &paths)?;
    ensure!(
        missing_paths.is_empty(),
        "the database names files that are missing or were just deleted: {missing_paths:?}"
    );

    sync_path(&partial_path)?;
    fs::rename(&partial_path, output_directory.join(DATABASE_FILE_NAME))?;
    Ok(sync_path(output_directory)?)
}

async fn open_read_only(path: &Path) -> sqlx::Result<SqliteConnection> {
    SqliteConnectOptions::new()
        .filename(path)
        .read_only(true)
        .connect()
        .await
}

/// Copies one transaction's view of `source` to `path`, and returns a connection to the copy.
async fn copy_database(
    mut source: SqliteConnection,
    path: &Path,
) -> anyhow::Result<SqliteConnection> {
    create_private_file(path)?;
    let absolute_path = std::path::absolute(path)?;
    sqlx::query("VACUUM INTO ?")
        .bind(
            absolute_path
                .to_str()
                .context("DIRECTORY is not valid UTF-8")?,
        )
        .execute(&mut source)
        .await
        .context("failed to copy the database")?;
    source.close().await?;
    Ok(open_read_only(path).await?)
}

/// The paths are relative to a data directory.
async fn list_attachment_paths(connection: &mut SqliteConnection) -> sqlx::Result<Vec<PathBuf>> {
    sqlx::query!(
        r#"SELECT agreement_id AS "agreement_id: Uuid", id AS "id: Uuid" FROM attachments"#
    )
    .map(|row| build_relative_path(row.agreement_id, row.id))
    .fetch_all(connection)
    .await
}

/// Copies each of `paths` that `target_root` lacks, and returns those that `source_root` lacks too.
fn copy_files<'a>(
    source_root: &Path,
    target_root: &Path,
    paths: &'a [PathBuf],
) -> anyhow::Result<Vec<&'a Path>> {
    let mut missing_paths = Vec::new();
    for path in paths.iter().filter(|path| !target_root.join(path).exists()) {
        match copy_file(&source_root.join(path), &target_root.join(path)) {
            Err(error) if error.kind() == ErrorKind::NotFound => missing_paths.push(path.as_path()),
            result => result.with_context(|| format!("failed to copy {}", path.display()))?,
        }
    }
    Ok(missing_paths)
}

fn copy_file(source: &Path, target: &Path) -> io::Result<()> {
    let directory = target.parent().ok_or(ErrorKind::InvalidInput)?;
    create_private_directory(directory)?;
    fs::copy(source, target)?;
    sync_path(target)?;
    sync_parent_directories(target)
}
