use std::collections::BTreeSet;

use serde_json::{Value, json};

use super::samples::{CUSTOMER_NAME, create_samples};
use super::{Access, Sample, list_operations};
use crate::support::*;

async fn spawn_with_samples() -> (TestApp, ApiClient, Vec<Sample>) {
    let app = TestApp::spawn().await;
    let owner = app.create_owner().await;
    let samples = create_samples(&app, &owner).await;
    (app, owner, samples)
}

/// Asserts that `client` succeeds up to `max_access`, and beyond it is refused even when the
/// request is also malformed.
async fn assert_access(
    client: &ApiClient,
    samples: &[Sample],
    max_access: Access,
    expected_code: &str,
) {
    for sample in samples {
        let response = sample.send_as(client).await;
        let context = format!(
            "{}: {} {}",
            sample.operation, response.status, response.body
        );
        if sample.access == Access::Public {
            assert_is_public(client, sample).await;
        } else if sample.access <= max_access {
            assert!(response.status < 300, "{context}");
        } else {
            assert_eq!(response.body["code"], expected_code, "{context}");
        }

        let mut same_operation = samples
            .iter()
            .filter(|other| other.operation == sample.operation);
        if same_operation.all(|other| other.access > max_access) {
            let response = send_malformed_request(client, sample).await;
            assert_eq!(
                response.body["code"], expected_code,
                "malformed {}",
                sample.operation
            );
        }
    }
}

/// A valid request to a public route can be refused for its own credentials; a malformed one cannot.
async fn assert_is_public(client: &ApiClient, sample: &Sample) {
    let status = send_malformed_request(client, sample).await.status;
    assert!(
        matches!(status, 200 | 400),
        "{}: {status}",
        sample.operation
    );
}

async fn send_malformed_request(client: &ApiClient, sample: &Sample) -> ApiResponse {
    let sample = sample
        .clone()
        .with_id("x")
        .with_query("limit=x&startDate=x".to_owned());
    sample.with_json(json!("x")).send_as(client).await
}

async fn read_business_data(owner: &ApiClient, samples: &[Sample]) -> Vec<Value> {
    let mut bodies = Vec::new();
    for sample in samples
        .iter()
        .filter(|sample| sample.operation.starts_with("GET"))
    {
        let mut body = sample.send_as(owner).await.body;
        body["generatedAt"].take();
        bodies.push(body);
    }
    bodies
}

#[tokio::test]
async fn every_operation_has_a_stated_access_that_matches_the_document() {
    let (_app, _owner, samples) = spawn_with_samples().await;

    let stated: BTreeSet<_> = samples
        .iter()
        .map(|sample| (sample.operation.to_owned(), sample.access == Access::Public))
        .collect();

    let documented: BTreeSet<_> = list_operations()
        .into_iter()
        .map(|(name, operation)| (name, operation["security"] == json!([])))
        .collect();
    let differences: Vec<_> = stated.symmetric_difference(&documented).collect();
    assert!(
        differences.is_empty(),
        "samples.rs differs from the document in {differences:?}"
    );
}

#[tokio::test]
async fn anonymous_client_reaches_only_public_routes() {
    let (app, _owner, samples) = spawn_with_samples().await;

    assert_access(
        &app.create_anonymous_client(),
        &samples,
        Access::Public,
        "unauthenticated",
    )
    .await;
}

#[tokio::test]
async fn disabled_staff_reach_only_public_routes() {
    let (app, owner, samples) = spawn_with_samples().await;
    let staff = app.create_staff(&owner).await;
    owner
        .update_staff(&staff, json!({"status": "disabled"}))
        .await;

    assert_access(&staff, &samples, Access::Public, "staff_disabled").await;
}

#[tokio::test]
async fn owner_without_a_business_reaches_no_business_data() {
    let (app, _owner, mut samples) = spawn_with_samples().await;
    let new_owner = app.create_owner_without_business().await;
    samples.retain(|sample| sample.operation != "POST /business");

    assert_access(&new_owner, &samples, Access::SignedInUser, "forbidden").await;
}

#[tokio::test]
async fn staff_reach_neither_voids_nor_owner_routes() {
    let (app, owner, samples) = spawn_with_samples().await;
    let staff = app.create_staff(&owner).await;

    assert_access(&staff, &samples, Access::Member, "forbidden").await;
}

#[tokio::test]
async fn right_to_void_opens_only_void_and_correct() {
    let (app, owner, samples) = spawn_with_samples().await;
    let staff = app.create_staff(&owner).await;
    owner.update_staff(&staff, json!({"canVoid": true})).await;

    assert_access(&staff, &samples, Access::VoidingMember, "forbidden").await;
}

#[tokio::test]
async fn owner_reaches_every_route() {
    let (_app, owner, samples) = spawn_with_samples().await;

    assert_access(&owner, &samples, Access::Owner, "forbidden").await;
}

#[tokio::test]
async fn owner_of_another_business_finds_and_changes_nothing() {
    let (app, owner, mut samples) = spawn_with_samples().await;
    samples.retain(|sample| sample.access != Access::Public);
    let other_owner = app.create_owner().await;
    let private_values = [
        CUSTOMER_NAME.to_owned(),
        owner.business_id.to_string(),
        owner.staff_id.to_string(),
    ];
    let expected_data = read_business_data(&owner, &samples).await;

    for sample in &samples {
        let response = sample.send_as(&other_owner).await;

        let context = format!(
            "{}: {} {}",
            sample.operation, response.status, response.body
        );
        let has_account_id = format!("{} {:?}", sample.query, sample.json).contains("accountId");
        if has_account_id || !sample.id.is_empty() {
            assert_eq!(response.body["code"], "not_found", "{context}");
        } else {
            assert!(response.status < 300, "{context}");
        }
        assert!(
            !private_values.iter().any(|value| context.contains(value)),
            "{context}"
        );
    }

    assert_eq!(read_business_data(&owner, &samples).await, expected_data);
}
