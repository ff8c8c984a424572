use std::collections::HashMap;
use std::sync::Mutex;

use consta_server::email::{Email, MailError, Mailer};
use futures_util::future::BoxFuture;
use tokio::sync::watch;

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum MailFault {
    /// The mail server answers with a permanent refusal.
    Refused,
    /// The mail server does not answer until the fault is cleared.
    Stalled,
}

/// Records each email in place of sending it.
#[derive(Default)]
pub struct FakeMailer {
    mailbox: Mutex<Mailbox>,
    faults_by_recipient: watch::Sender<HashMap<String, MailFault>>,
}

#[derive(Default)]
struct Mailbox {
    is_down: bool,
    attempted_recipients: Vec<String>,
    sent_emails: Vec<Email>,
}

impl FakeMailer {
    /// While `is_down`, every send fails.
    pub fn set_outage(&self, is_down: bool) {
        self.mailbox.lock().unwrap().is_down = is_down;
    }

    pub fn set_fault(&self, recipient: &str, fault: MailFault) {
        self.faults_by_recipient.send_modify(|faults| {
            faults.insert(recipient.to_owned(), fault);
        });
    }

    pub fn clear_faults(&self) {
        self.faults_by_recipient.send_modify(HashMap::clear);
    }

    /// Oldest first.
    pub fn list_emails(&self) -> Vec<Email> {
        self.mailbox.lock().unwrap().sent_emails.clone()
    }

    /// Oldest first.
    pub fn list_emails_to(&self, recipient: &str) -> Vec<Email> {
        let recipient = recipient.trim().to_lowercase();
        let mailbox = self.mailbox.lock().unwrap();
        let emails = mailbox.sent_emails.iter();
        emails
            .filter(|email| email.to.as_str() == recipient)
            .cloned()
            .collect()
    }

    /// Counts the sends that were started, whatever their outcome.
    pub fn count_attempts_to(&self, recipient: &str) -> usize {
        let mailbox = self.mailbox.lock().unwrap();
        mailbox
            .attempted_recipients
            .iter()
            .filter(|address| *address == recipient)
            .count()
    }

    pub fn get_last_code(&self, recipient: &str) -> String {
        let emails = self.list_emails_to(recipient);
        let code = emails.iter().rev().find_map(find_code);
        code.unwrap_or_else(|| panic!("no code was sent to {recipient}"))
            .to_owned()
    }
}

impl Mailer for FakeMailer {
    fn send(&self, email: Email) -> BoxFuture<'_, Result<(), MailError>> {
        Box::pin(async move {
            let recipient = email.to.as_str().to_owned();
            let is_down = {
                let mut mailbox = self.mailbox.lock().unwrap();
                mailbox.attempted_recipients.push(recipient.clone());
                mailbox.is_down
            };
            if is_down {
                return Err(MailError::Unreachable("simulated outage"));
            }
            let mut receiver = self.faults_by_recipient.subscribe();
            let faults = receiver
                .wait_for(|faults| faults.get(&recipient) != Some(&MailFault::Stalled))
                .await
                .unwrap();
            if faults.contains_key(&recipient) {
                return Err(MailError::Refused(550));
            }
            self.mailbox.lock().unwrap().sent_emails.push(email);
            Ok(())
        })
    }
}

/// The verification code of `email`, which has a line of its own.
pub fn find_code(email: &Email) -> Option<&str> {
    let is_code = |line: &&str| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit());
    email.text.lines().find(is_code)
}
