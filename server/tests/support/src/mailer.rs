use std::collections::HashMap;
use std::sync::Mutex;

use consta_server::email::{Email, MailError, Mailer};
use futures_util::future::{self, BoxFuture};

#[derive(Clone, Copy, PartialEq, Eq)]
pub enum MailFault {
    /// The mail server answers with a permanent refusal.
    Refused,
    /// The mail server never answers.
    Stalled,
}

/// Records each email in place of sending it.
#[derive(Default)]
pub struct FakeMailer {
    mailbox: Mutex<Mailbox>,
}

#[derive(Default)]
struct Mailbox {
    is_down: bool,
    faults_by_recipient: HashMap<String, MailFault>,
    attempted_recipients: Vec<String>,
    sent_emails: Vec<Email>,
}

impl FakeMailer {
    /// While `is_down`, every send fails.
    pub fn set_outage(&self, is_down: bool) {
        self.mailbox.lock().unwrap().is_down = is_down;
    }

    pub fn set_fault(&self, recipient: &str, fault: MailFault) {
        let faults = &mut self.mailbox.lock().unwrap().faults_by_recipient;
        faults.insert(recipient.to_owned(), fault);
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
        let mut mailbox = self.mailbox.lock().unwrap();
        let recipient = email.to.as_str().to_owned();
        let fault = mailbox.faults_by_recipient.get(&recipient).copied();
        mailbox.attempted_recipients.push(recipient);
        let result = match fault {
            _ if mailbox.is_down => Err(MailError::Unreachable("simulated outage")),
            Some(MailFault::Stalled) => return Box::pin(future::pending()),
            Some(MailFault::Refused) => Err(MailError::Refused(550)),
            None => {
                mailbox.sent_emails.push(email);
                Ok(())
            }
        };
        Box::pin(future::ready(result))
    }
}

/// The verification code of `email`, which has a line of its own.
pub fn find_code(email: &Email) -> Option<&str> {
    let is_code = |line: &&str| line.len() == 6 && line.bytes().all(|byte| byte.is_ascii_digit());
    email.text.lines().find(is_code)
}
