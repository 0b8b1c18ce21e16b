//! Tests that cover every operation in the OpenAPI document.

mod malformed_input;
mod permissions;
mod samples;

use std::collections::HashMap;

use reqwest::RequestBuilder;
use serde_json::{Value, json};
use uuid::Uuid;

use crate::photos::build_upload_form;
use crate::support::*;

/// Who may call a route, from the widest group to the narrowest.
#[derive(Clone, Copy, PartialEq, PartialOrd)]
enum Access {
    Public,
    SignedInUser,
    Member,
    VoidingMember,
    Owner,
}

/// A valid request for one operation.
#[derive(Clone)]
struct Sample {
    /// The method and the path pattern, such as `GET /accounts/{id}`.
    operation: &'static str,
    access: Access,
    id: String,
    query: String,
    json: Option<Value>,
    file: Option<Vec<u8>>,
}

impl Sample {
    fn new(access: Access, operation: &'static str) -> Self {
        Self {
            operation,
            access,
            id: String::new(),
            query: String::new(),
            json: None,
            file: None,
        }
    }

    fn with_id(self, id: impl ToString) -> Self {
        Self {
            id: id.to_string(),
            ..self
        }
    }

    fn with_query(self, query: String) -> Self {
        Self { query, ..self }
    }

    fn with_json(self, json: Value) -> Self {
        Self {
            json: Some(json),
            ..self
        }
    }

    fn with_file(self, file: impl Into<Vec<u8>>) -> Self {
        Self {
            file: Some(file.into()),
            ..self
        }
    }

    fn build_request_without_body(&self, client: &ApiClient) -> RequestBuilder {
        let (method, pattern) = self.operation.split_once(' ').unwrap();
        let path = format!("{}?{}", pattern.replace("{id}", &self.id), self.query);
        client.build_request(method.parse().unwrap(), &path)
    }

    async fn send_as(&self, client: &ApiClient) -> ApiResponse {
        let request = self.build_request_without_body(client);
        send_request(match (&self.json, &self.file) {
            (Some(json), _) => request.json(json),
            (_, Some(file)) => request.multipart(build_upload_form(Uuid::new_v4(), file.clone())),
            _ => request,
        })
        .await
    }
}

/// Returns each operation of the OpenAPI document with its name in the form of `Sample::operation`.
fn list_operations() -> HashMap<String, Value> {
    let document = json!(mizan_server::openapi::build_document());
    let mut operations = HashMap::new();
    for (pattern, item) in document["paths"].as_object().unwrap() {
        for (method, operation) in item.as_object().unwrap() {
            operations.insert(
                format!("{} {pattern}", method.to_uppercase()),
                operation.clone(),
            );
        }
    }
    operations
}
