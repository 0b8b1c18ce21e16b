use reqwest::header::HeaderMap;
use reqwest::multipart::Form;
use reqwest::{Method, RequestBuilder};
use serde_json::{Value, from_value, json};
use uuid::Uuid;

use super::TIMEOUT;

/// One phone. The user's fields are empty or nil until it signs in to a business.
#[derive(Clone, Default)]
pub struct ApiClient {
    pub base_url: String,
    pub access_token: String,
    pub refresh_token: String,
    pub email: String,
    pub display_name: String,
    pub staff_id: Uuid,
    pub business_id: Uuid,
    http: reqwest::Client,
}

impl ApiClient {
    pub fn new(base_url: &str) -> Self {
        let http = reqwest::Client::builder().no_proxy().timeout(4 * TIMEOUT);
        Self {
            base_url: base_url.to_owned(),
            http: http.build().unwrap(),
            ..Self::default()
        }
    }

    /// The same session on another server instance.
    pub fn with_base_url(&self, base_url: &str) -> Self {
        Self {
            base_url: base_url.to_owned(),
            ..self.clone()
        }
    }

    pub fn with_tokens(&self, token_pair: &Value) -> Self {
        Self {
            access_token: from_value(token_pair["accessToken"].clone()).unwrap(),
            refresh_token: from_value(token_pair["refreshToken"].clone()).unwrap(),
            ..self.clone()
        }
    }

    pub async fn load_profile(mut self) -> Self {
        let me = self.get("/me").await.expect_status(200);
        let member = &me["staffMember"];
        self.email = from_value(me["email"].clone()).unwrap();
        self.display_name = from_value(member["displayName"].clone()).unwrap_or_default();
        self.staff_id = from_value(member["id"].clone()).unwrap_or_default();
        self.business_id = from_value(member["businessId"].clone()).unwrap_or_default();
        self
    }

    pub fn build_request(&self, method: Method, path: &str) -> RequestBuilder {
        let request = self
            .http
            .request(method, format!("{}{path}", self.base_url));
        if self.access_token.is_empty() {
            request
        } else {
            request.bearer_auth(&self.access_token)
        }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::GET, path)).await
    }

    pub async fn delete(&self, path: &str) -> ApiResponse {
        send_request(self.build_request(Method::DELETE, path)).await
    }

    pub async fn post(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).json(&body)).await
    }

    pub async fn put(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PUT, path).json(&body)).await
    }

    pub async fn patch(&self, path: &str, body: Value) -> ApiResponse {
        send_request(self.build_request(Method::PATCH, path).json(&body)).await
    }

    pub async fn post_multipart(&self, path: &str, form: Form) -> ApiResponse {
        send_request(self.build_request(Method::POST, path).multipart(form)).await
    }

    pub async fn request_refresh(&self) -> ApiResponse {
        self.post("/auth/refresh", json!({"refreshToken": self.refresh_token}))
            .await
    }

    pub async fn assert_signed_out(&self) {
        self.get("/me").await.assert_error(401, "unauthenticated");
        self.request_refresh()
            .await
            .assert_error(401, "unauthenticated");
    }

    /// Returns the items of every page. `path` must already have a query.
    pub async fn get_all_pages(&self, path: &str) -> Vec<Value> {
        let mut items = Vec::new();
        let mut page_path = path.to_owned();
        loop {
            let page = self.get(&page_path).await.expect_status(200);
            items.extend_from_slice(page["items"].as_array().unwrap());
            if page["hasMore"] == false {
                return items;
            }
            page_path = format!("{path}&cursor={}", page["nextCursor"].as_str().unwrap());
        }
    }

    pub async fn update_staff(&self, staff: &Self, patch: Value) -> Value {
        self.patch(&format!("/staff/{}", staff.staff_id), patch)
            .await
            .expect_status(200)
    }
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub headers: HeaderMap,
    /// `Value::Null` if the body is not JSON.
    pub body: Value,
    pub bytes: Vec<u8>,
}

impl ApiResponse {
    #[track_caller]
    pub fn expect_status(&self, expected_status: u16) -> Value {
        assert_eq!(self.status, expected_status, "body: {}", self.body);
        self.body.clone()
    }

    #[track_caller]
    pub fn assert_error(&self, expected_status: u16, expected_code: &str) {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (expected_status, Some(expected_code)),
            "body: {}",
            self.body
        );
    }

    #[track_caller]
    pub fn assert_invalid_field(&self, expected_field: &str) {
        self.assert_error(400, "invalid_request");
        assert_eq!(self.body["field"], expected_field, "body: {}", self.body);
    }

    pub fn get_text(&self) -> &str {
        str::from_utf8(&self.bytes).unwrap()
    }
}

pub async fn send_request(request: RequestBuilder) -> ApiResponse {
    let response = request.send().await.expect("request failed");
    let (status, headers) = (response.status().as_u16(), response.headers().clone());
    let bytes = response
        .bytes()
        .await
        .expect("cannot read the response body")
        .to_vec();
    let body = serde_json::from_slice(&bytes).unwrap_or_default();
    ApiResponse {
        status,
        headers,
        body,
        bytes,
    }
}

pub fn sort_statuses(responses: &[ApiResponse]) -> Vec<u16> {
    let mut statuses: Vec<_> = responses.iter().map(|response| response.status).collect();
    statuses.sort();
    statuses
}
