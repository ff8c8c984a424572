//! Runs seeded random sequences of actions, and compares the server with a model of the rules.

use rand::rngs::StdRng;
use rand::{RngExt, SeedableRng};
use serde_json::{Value, json};

use crate::harness::*;

const SEQUENCE_COUNT: u64 = 12;
const ACTION_COUNT: usize = 20;
const NAMES: [&str; 3] = ["Ana", "Jo", "Sam"];

struct Simulation {
    agreement: TestAgreement,
    clients: Vec<Client>,
    /// The content hash of each version, oldest first.
    content_hashes: Vec<Value>,
    expected_statuses: [&'static str; 3],
    has_confirmed_version: bool,
    is_cancelled: bool,
}

impl Simulation {
    async fn start(app: &TestApp) -> Self {
        let agreement = app.create_agreement(build_content(&NAMES)).await;
        Self {
            content_hashes: vec![agreement.view["contentHash"].clone()],
            agreement,
            clients: futures_util::future::join_all(NAMES.map(|name| app.sign_in_as(name))).await,
            expected_statuses: ["invited"; 3],
            has_confirmed_version: false,
            is_cancelled: false,
        }
    }

    async fn apply_random_action(&mut self, rng: &mut StdRng) {
        let index = rng.random_range(0..NAMES.len());
        let current_hash = self.agreement.view["contentHash"].clone();
        let any_hash = self.content_hashes[rng.random_range(0..self.content_hashes.len())].clone();
        match rng.random_range(0..100) {
            0..50 => self.respond(index, "confirm", current_hash).await,
            50..62 => self.respond(index, "decline", current_hash).await,
            62..76 => self.respond(index, "confirm", any_hash).await,
            76..88 => self.revise().await,
            88..98 => self.reset_slot(index).await,
            _ => self.is_cancelled = self.agreement.cancel().await.status == 200,
        }
    }

    async fn respond(&mut self, index: usize, decision: &str, content_hash: Value) {
        let is_current = content_hash == self.agreement.view["contentHash"];
        let body = merge_json(
            self.agreement.build_response(index, decision),
            json!({ "contentHash": content_hash }),
        );
        self.clients[index]
            .post(&self.agreement.build_link_path("/response"), body)
            .await;
        if is_current && !self.is_cancelled && self.expected_statuses[index] != "confirmed" {
            self.expected_statuses[index] = if decision == "confirm" {
                "confirmed"
            } else {
                "declined"
            };
            self.has_confirmed_version |= self.expected_statuses == ["confirmed"; 3];
        }
    }

    async fn revise(&mut self) {
        let response = self
            .agreement
            .try_revise(json!({ "body": self.content_hashes.len().to_string() }))
            .await;
        if !self.is_cancelled {
            self.agreement.view = response.expect_json();
            self.content_hashes
                .push(self.agreement.view["contentHash"].clone());
            self.expected_statuses = ["invited"; 3];
        }
    }

    async fn reset_slot(&mut self, index: usize) {
        self.agreement.reset_slot(index).await;
        if !self.is_cancelled && !self.has_confirmed_version {
            self.expected_statuses[index] = "invited";
        }
    }

    fn derive_expected_status(&self) -> &'static str {
        match self.expected_statuses {
            _ if self.is_cancelled => "cancelled",
            ["confirmed", "confirmed", "confirmed"] => "confirmed",
            statuses if statuses.contains(&"declined") => "declined",
            _ => "pending",
        }
    }
}

/// Calls `check` with the simulation and the author's view after each action of each sequence.
async fn run_sequences(mut check: impl AsyncFnMut(&Simulation, &Value)) {
    let app = TestApp::start().await;
    for seed in 0..SEQUENCE_COUNT {
        println!("seed {seed}");
        let mut rng = StdRng::seed_from_u64(seed);
        let mut simulation = Simulation::start(&app).await;
        for _ in 0..ACTION_COUNT {
            simulation.apply_random_action(&mut rng).await;
            check(&simulation, &simulation.agreement.read().await).await;
        }
    }
}

#[actix_web::test]
async fn status_follows_the_participants() {
    run_sequences(async |simulation, view| {
        assert_eq!(
            collect_field(&view["participants"], "status"),
            simulation.expected_statuses
        );
        assert_eq!(view["status"], simulation.derive_expected_status());
    })
    .await;
}

#[actix_web::test]
async fn confirmation_counts_only_for_the_hash_that_it_saw() {
    run_sequences(async |simulation, view| {
        let expected_hashes = simulation.expected_statuses.map(|status| match status {
            "confirmed" => view["contentHash"].clone(),
            _ => Value::Null,
        });
        assert_eq!(
            collect_field(&view["participants"], "confirmedHash"),
            expected_hashes
        );
    })
    .await;
}

#[actix_web::test]
async fn history_only_grows() {
    let mut events_by_agreement = std::collections::HashMap::<_, Vec<Value>>::new();
    run_sequences(async |simulation, view| {
        let agreement = &simulation.agreement;
        let events = agreement.list_events().await;
        let events = events.as_array().unwrap();
        let earlier_events = events_by_agreement
            .insert(agreement.id, events.clone())
            .unwrap_or_default();
        assert!(events.ends_with(&earlier_events));
        assert_eq!(
            collect_field(&view["versions"], "contentHash"),
            simulation.content_hashes
        );
    })
    .await;
}
