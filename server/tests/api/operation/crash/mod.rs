//! Kills the server under write traffic. `CRASH_TEST_KILL_COUNT` and `CRASH_TEST_SEED` change the run.

mod checks;
mod traffic;

use std::env;
use std::time::Duration;

use futures_util::future::join_all;
use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};

use super::installation::Installation;
use crate::harness::{AUTHOR_EMAIL, wait_until};
use checks::{check_storage, check_writes};
use traffic::{Journal, WRITES_PER_AGREEMENT, write_agreement};

const PARTICIPANT_EMAIL: &str = "ana@example.com";
const CLIENT_COUNT: usize = 3;

#[actix_web::test]
async fn acknowledged_writes_and_their_emails_survive_sigkill() {
    let read_setting = |name, default| env::var(name).map_or(default, |text| text.parse().unwrap());
    let mut random = StdRng::seed_from_u64(read_setting("CRASH_TEST_SEED", 1));
    let installation = Installation::create().await;
    let mut server = installation.start_server().await;
    let mut author = server.sign_in(AUTHOR_EMAIL, "Maya").await;
    let mut participant = server.sign_in(PARTICIPANT_EMAIL, "Ana").await;
    let journal = Journal::default();

    for kill_index in 0..read_setting("CRASH_TEST_KILL_COUNT", 3) {
        // The first round is long enough for every kind of write.
        let round_length = CLIENT_COUNT * WRITES_PER_AGREEMENT;
        let write_count = if kill_index == 0 {
            round_length
        } else {
            random.random_range(1..=round_length)
        };
        let target_count = journal.borrow().len() + write_count;
        let kill_delay = Duration::from_micros(random.random_range(0..20_000));
        let traffic = join_all((0..CLIENT_COUNT).map(|_| async {
            while write_agreement(&author, &participant, &journal)
                .await
                .is_ok()
            {}
        }));
        tokio::join!(traffic, async {
            wait_until("enough writes are acknowledged", async || {
                (journal.borrow().len() >= target_count).then_some(())
            })
            .await;
            tokio::time::sleep(kill_delay).await;
            server.send_sigkill().await;
        });
        server = installation.start_server().await;
        (author, participant) = (
            server.resume_session(&author),
            server.resume_session(&participant),
        );
    }

    wait_until_outbox_is_empty(&installation).await;
    let writes = journal.into_inner();
    println!("checking {} acknowledged writes", writes.len());
    check_writes(&installation, &author, &writes).await;
    check_storage(&installation).await;
}

/// Times out only if the worker stops making progress, since a long run leaves a long queue.
async fn wait_until_outbox_is_empty(installation: &Installation) {
    let mut remaining_count = installation.count_queued_emails().await;
    while remaining_count > 0 {
        remaining_count = wait_until("the next email is sent", async || {
            Some(installation.count_queued_emails().await).filter(|count| *count < remaining_count)
        })
        .await;
    }
}
