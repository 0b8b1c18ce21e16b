use std::collections::HashSet;

use serde_json::{Value, json};

fn build_document() -> Value {
    json!(mizan_server::openapi::build_document())
}

#[test]
fn committed_document_is_current() {
    let committed: Value = serde_json::from_str(include_str!("../../openapi.json")).unwrap();

    assert!(
        committed == build_document(),
        "openapi.json is stale: run `cargo run -q -- print-openapi > openapi.json`"
    );
}

#[test]
fn every_schema_reference_resolves() {
    let document = build_document();

    for rest in document.to_string().split(r##""$ref":"#"##).skip(1) {
        let pointer = rest.split('"').next().unwrap();
        assert!(
            document.pointer(pointer).is_some(),
            "{pointer} is not defined"
        );
    }
}

#[test]
fn operation_ids_are_unique() {
    let mut operation_ids = HashSet::new();

    for item in build_document()["paths"].as_object().unwrap().values() {
        for operation in item.as_object().unwrap().values() {
            let id = operation["operationId"].to_string();
            assert!(operation_ids.insert(id.clone()), "{id} is used twice");
        }
    }
}
