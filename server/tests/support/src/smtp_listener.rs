//! A minimal SMTP server on loopback.

use std::collections::HashMap;
use std::io;
use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

/// Mail to this address is refused with a reply that quotes it, as real servers do.
pub const UNKNOWN_RECIPIENT: &str = "nobody@example.com";

pub struct SmtpListener {
    pub url: String,
    /// While true, a message is recorded and not yet acknowledged.
    pub is_paused: watch::Sender<bool>,
    messages_by_recipient: Mutex<HashMap<String, Vec<String>>>,
}

impl SmtpListener {
    pub async fn start() -> Arc<Self> {
        let socket = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let listener = Arc::new(Self {
            url: format!("smtp://{}", socket.local_addr().unwrap()),
            is_paused: watch::Sender::new(false),
            messages_by_recipient: Mutex::default(),
        });
        let shared = listener.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = socket.accept().await {
                tokio::spawn(shared.clone().serve_connection(stream));
            }
        });
        listener
    }

    /// The raw messages, oldest first, with soft line breaks removed.
    pub fn list_messages_to(&self, recipient: &str) -> Vec<String> {
        let messages = self.messages_by_recipient.lock().unwrap();
        messages.get(recipient).cloned().unwrap_or_default()
    }

    pub fn count_messages(&self) -> usize {
        let messages = self.messages_by_recipient.lock().unwrap();
        messages.values().map(Vec::len).sum()
    }

    pub fn get_last_code(&self, recipient: &str) -> String {
        let messages = self.list_messages_to(recipient);
        let is_code = |line: &&str| line.len() == 6 && line.parse::<u32>().is_ok();
        messages
            .iter()
            .rev()
            .flat_map(|message| message.lines())
            .find(is_code)
            .unwrap()
            .to_owned()
    }

    async fn serve_connection(self: Arc<Self>, stream: TcpStream) -> io::Result<()> {
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 localhost\r\n").await?;
        let mut recipient = String::new();
        while let Some(command) = lines.next_line().await? {
            let mut reply = "250 OK\r\n".to_owned();
            if command.contains(UNKNOWN_RECIPIENT) {
                reply = format!("550 <{UNKNOWN_RECIPIENT}>: no such user\r\n");
            } else if let Some(address) = command.strip_prefix("RCPT TO:") {
                recipient = address.trim_matches(['<', '>']).to_owned();
            } else if command == "DATA" {
                writer.write_all(b"354 Continue\r\n").await?;
                let mut message = String::new();
                while !message.ends_with("\r\n.\r\n") {
                    message += &lines
                        .next_line()
                        .await?
                        .ok_or(io::ErrorKind::UnexpectedEof)?;
                    message += "\r\n";
                }
                self.messages_by_recipient
                    .lock()
                    .unwrap()
                    .entry(recipient.clone())
                    .or_default()
                    .push(message.replace("=\r\n", ""));
                self.is_paused
                    .subscribe()
                    .wait_for(|is_paused| !is_paused)
                    .await
                    .unwrap();
            }
            writer.write_all(reply.as_bytes()).await?;
        }
        Ok(())
    }
}
