use serde_json::{Value, json};
use uuid::Uuid;

use super::samples::create_samples;
use super::{Sample, list_operations};
use crate::faults::ProcessFixture;
use crate::support::*;

const MEBIBYTE: usize = 1024 * 1024;
const MAX_MEMORY_GROWTH_MEBIBYTES: u64 = 100;

const URL_VALUES: [&str; 9] = [
    "%00",
    "%FF%FE",
    "%25_%5C'",
    "-1",
    "99999999999999999999",
    "0000-01-01",
    "-009999-01-01",
    "9999-12-31",
    "2026-02-30",
];

fn list_json_values() -> Vec<Value> {
    let values = json!([
        null,
        true,
        -1,
        0.5,
        1e300,
        i64::MAX,
        i64::MIN,
        u64::MAX,
        [],
        [null],
        {},
        "",
        "\0",
        "-1",
        "9".repeat(31),
        "x".repeat(2001),
        "-009999-06-01T00:00:00Z",
        "9999-12-30T00:00:00Z",
    ]);
    serde_json::from_value(values).unwrap()
}

/// Runs `send_requests` for each operation on a real process, then checks that process.
async fn check_every_operation(send_requests: impl AsyncFn(&ApiClient, &Sample, &Value)) {
    let fixture = ProcessFixture::create().await;
    let samples = create_samples(&fixture.app, &fixture.owner).await;
    let operations = list_operations();
    let initial_mebibytes = fixture.server.read_peak_memory_mebibytes();

    for sample in &samples {
        send_requests(&fixture.owner, sample, &operations[sample.operation]).await;
    }

    let log = fixture.server.read_log();
    assert!(!log.contains("panicked"), "{log}");
    let final_mebibytes = fixture.server.read_peak_memory_mebibytes();
    if let Some((before, after)) = initial_mebibytes.zip(final_mebibytes) {
        assert!(
            after < before + MAX_MEMORY_GROWTH_MEBIBYTES,
            "{before} MiB, then {after} MiB"
        );
    }
    fixture.assert_ledger_is_consistent().await;
}

/// An extreme value can be valid, so success is allowed; a refusal must have the API's error body.
fn assert_handled(response: &ApiResponse, sample: &Sample, input: &str) {
    let is_refusal = response.status < 500 && response.body["code"].is_string();
    assert!(
        response.status < 300 || is_refusal,
        "{} with {input:.80}: {} {}",
        sample.operation,
        response.status,
        response.body
    );
}

#[tokio::test]
async fn malformed_and_deeply_nested_bodies_are_refused() {
    let nested_arrays = "[".repeat(30_000) + &"]".repeat(30_000);
    let unclosed_objects = r#"{"replacement":"#.repeat(4_000);
    let bodies: [&[u8]; 8] = [
        b"",
        b"null",
        b"[]",
        b"{",
        b"{}{}",
        b"{\"\xff\": 1}",
        nested_arrays.as_bytes(),
        unclosed_objects.as_bytes(),
    ];

    check_every_operation(async |client, sample, _| {
        let content_types: &[&str] = match sample {
            Sample { json: Some(_), .. } => &["application/json"],
            Sample { file: Some(_), .. } => {
                &["application/json", "multipart/form-data; boundary=x"]
            }
            _ => &[],
        };
        for (&content_type, body) in content_types
            .iter()
            .flat_map(|name| bodies.map(|body| (name, body)))
        {
            let request = sample
                .build_request_without_body(client)
                .header("Content-Type", content_type);
            let response = send_request(request.body(body.to_vec())).await;
            assert_eq!(
                response.body["code"], "invalid_request",
                "{}",
                sample.operation
            );
        }
    })
    .await;
}

#[tokio::test]
async fn oversized_bodies_are_refused() {
    check_every_operation(async |client, sample, _| {
        let content = vec![b' '; 16 * MEBIBYTE];
        let response = match sample {
            Sample { json: Some(_), .. } => {
                send_request(sample.build_request_without_body(client).body(content)).await
            }
            Sample { file: Some(_), .. } => sample.clone().with_file(content).send_as(client).await,
            _ => return,
        };
        assert_eq!(
            response.body["code"], "payload_too_large",
            "{}",
            sample.operation
        );
    })
    .await;
}

#[tokio::test]
async fn extreme_value_in_any_body_field_is_handled() {
    let document = json!(mizan_server::openapi::build_document());

    check_every_operation(async |client, sample, operation| {
        let Some(valid_body) = &sample.json else {
            return;
        };
        let reference = &operation["requestBody"]["content"]["application/json"]["schema"]["$ref"];
        let schema = document.pointer(&reference.as_str().unwrap()[1..]).unwrap();
        for field in schema["properties"].as_object().unwrap().keys() {
            for value in list_json_values() {
                let mut body = valid_body.clone();
                // A repeated id would be answered before the other fields are checked.
                for id_field in ["id", "clientId"] {
                    body[id_field] = json!(Uuid::new_v4());
                }
                body[field] = value.clone();
                let response = sample.clone().with_json(body).send_as(client).await;
                assert_handled(&response, sample, &format!("{field}: {value}"));
            }
        }
    })
    .await;
}

#[tokio::test]
async fn extreme_value_in_any_url_parameter_is_handled() {
    check_every_operation(async |client, sample, operation| {
        for parameter in operation["parameters"].as_array().into_iter().flatten() {
            let prefix = format!("{}=", parameter["name"].as_str().unwrap());
            let other_pairs: Vec<_> = sample
                .query
                .split('&')
                .filter(|pair| !pair.starts_with(&prefix))
                .collect();
            for value in URL_VALUES {
                let pair = format!("{prefix}{value}");
                let changed = if parameter["in"] == "path" {
                    sample.clone().with_id(value)
                } else {
                    sample
                        .clone()
                        .with_query(format!("{pair}&{}", other_pairs.join("&")))
                };
                assert_handled(&changed.send_as(client).await, sample, &pair);
            }
        }
    })
    .await;
}
