//! Every route against every kind of viewer.

mod scenario;
mod table;

use std::collections::BTreeSet;
use std::fs;
use std::path::Path;

use crate::harness::TestApp;
use scenario::{Scenario, VIEWERS};
use table::parse_rows;

#[actix_web::test]
async fn each_viewer_gets_the_expected_status_from_each_route() {
    let app = TestApp::start().await;
    let mut mismatches = Vec::new();
    for row in parse_rows() {
        let mut scenario = Scenario::create(&app).await;
        for (viewer, expected_status) in VIEWERS.into_iter().zip(row.expected_statuses) {
            let status = scenario
                .send(&app, viewer, row.method, row.path)
                .await
                .status;
            if status != expected_status {
                mismatches.push(format!(
                    "{} {} as {viewer:?}: {status}, expected {expected_status}",
                    row.method, row.path
                ));
            }
            if row.method != "GET" && status < 400 {
                scenario = Scenario::create(&app).await;
            }
        }
    }
    assert!(mismatches.is_empty(), "{}", mismatches.join("\n"));
}

#[test]
fn table_holds_every_api_route() {
    let document = serde_json::to_value(consta_server::openapi::build_document()).unwrap();
    let listed_routes: BTreeSet<_> = parse_rows()
        .map(|row| (row.method.to_lowercase(), row.path))
        .collect();

    for (path, operations) in document["paths"].as_object().unwrap() {
        for method in operations.as_object().unwrap().keys() {
            assert!(
                listed_routes.contains(&(method.clone(), path.as_str())),
                "no row for {method} {path}"
            );
        }
    }
}

#[test]
fn table_holds_every_page_route() {
    let patterns = find_resource_patterns(Path::new(concat!(env!("CARGO_MANIFEST_DIR"), "/src")));

    assert!(patterns.contains(&"/privacy".to_owned()));
    for pattern in patterns {
        assert!(
            parse_rows().any(|row| row.path.ends_with(&pattern)),
            "no row for {pattern}"
        );
    }
}

/// Pages are not in the OpenAPI document and Actix does not list its routes, so this reads the source.
fn find_resource_patterns(path: &Path) -> Vec<String> {
    if path.is_dir() {
        return fs::read_dir(path)
            .unwrap()
            .flat_map(|entry| find_resource_patterns(&entry.unwrap().path()))
            .collect();
    }
    let source = fs::read_to_string(path).unwrap_or_default();
    let calls = source.split("resource(\"").skip(1);
    calls
        .map(|call| call.split('"').next().unwrap().to_owned())
        .collect()
}
