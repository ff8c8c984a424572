//! Streams a zip file while it is written, so that its size does not affect memory.

use std::io;
use std::path::Path;

use actix_web::HttpResponse;
use actix_web::http::header::DispositionType;
use async_zip::tokio::write::ZipFileWriter;
use async_zip::{Compression, ZipDateTime, ZipEntryBuilder};
use chrono::{DateTime, Utc};
use futures_util::{StreamExt, stream};
use tokio::io::{BufReader, DuplexStream};
use tokio_util::compat::FuturesAsyncWriteCompatExt;
use tokio_util::io::ReaderStream;

use crate::file_name::build_content_disposition;

const BUFFER_BYTES: usize = 128 * 1024;
const REGULAR_FILE_MODE: u16 = 0o100_644;
/// Windows cannot extract a name that holds one of these.
const RESERVED_CHARACTERS: [char; 7] = [':', '*', '?', '"', '<', '>', '|'];

pub struct Archive {
    writer: ZipFileWriter<DuplexStream>,
    created_at: DateTime<Utc>,
}

impl Archive {
    pub async fn add_bytes(&mut self, name: &str, content: &[u8]) -> anyhow::Result<()> {
        Ok(self
            .writer
            .write_entry_whole(self.build_entry(name), content)
            .await?)
    }

    pub async fn add_file(&mut self, name: &str, path: &Path) -> anyhow::Result<()> {
        let mut file = BufReader::with_capacity(BUFFER_BYTES, tokio::fs::File::open(path).await?);
        let mut entry_writer = self
            .writer
            .write_entry_stream(self.build_entry(name))
            .await?
            .compat_write();
        tokio::io::copy_buf(&mut file, &mut entry_writer).await?;
        Ok(entry_writer.into_inner().close().await?)
    }

    /// Entries are stored as they are, since photos and PDFs are already compressed.
    fn build_entry(&self, name: &str) -> ZipEntryBuilder {
        ZipEntryBuilder::new(
            name.replace(RESERVED_CHARACTERS, "_").into(),
            Compression::Stored,
        )
        .last_modification_date(ZipDateTime::from_chrono(&self.created_at))
        .unix_permissions(REGULAR_FILE_MODE)
    }
}

/// Answers with the archive that `write_entries` writes. If `write_entries` fails, the connection is
/// aborted, so that the client cannot mistake a partial archive for a complete one.
pub fn stream_archive(
    file_name: &str,
    created_at: DateTime<Utc>,
    write_entries: impl AsyncFnOnce(&mut Archive) -> anyhow::Result<()> + 'static,
) -> HttpResponse {
    let (pipe_writer, pipe_reader) = tokio::io::duplex(BUFFER_BYTES);
    let task = actix_web::rt::spawn(async move {
        let mut archive = Archive {
            writer: ZipFileWriter::with_tokio(pipe_writer),
            created_at,
        };
        write_entries(&mut archive).await?;
        archive.writer.close().await?;
        anyhow::Ok(())
    });
    // Polled only while the client is connected, so a cancelled download is not logged as a failure.
    let failure = stream::once(task).filter_map(async |outcome| {
        let error = outcome.map_err(anyhow::Error::from).flatten().err()?;
        tracing::error!(error = format!("{error:#}"), "writing an archive failed");
        Some(Err(io::Error::other(error)))
    });
    HttpResponse::Ok()
        .content_type("application/zip")
        .insert_header(build_content_disposition(
            DispositionType::Attachment,
            file_name,
        ))
        .streaming(ReaderStream::with_capacity(pipe_reader, BUFFER_BYTES).chain(failure))
}
