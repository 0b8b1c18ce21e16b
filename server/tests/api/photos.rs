use std::io::Cursor;
use std::path::Path;

use futures_util::future::join_all;
use image::{ImageFormat, Rgb, RgbImage};
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::ledger::{build_deposit, create_account, get_id, post_transaction};
use crate::support::*;

pub fn build_upload_form(id: impl ToString, file: impl Into<Vec<u8>>) -> Form {
    let part = Part::bytes(file.into()).file_name("upload.jpg");
    Form::new().text("id", id.to_string()).part("file", part)
}

fn encode_image(width: u32, height: u32, format: ImageFormat) -> Vec<u8> {
    let image = RgbImage::from_fn(width, height, |x, y| Rgb([(x * y) as u8, x as u8, y as u8]));
    let mut bytes = Cursor::new(Vec::new());
    image.write_to(&mut bytes, format).unwrap();
    bytes.into_inner()
}

pub fn encode_jpeg() -> Vec<u8> {
    encode_image(96, 64, ImageFormat::Jpeg)
}

fn count_files(path: &Path) -> usize {
    match path.read_dir() {
        Ok(entries) => entries
            .map(|entry| count_files(&entry.unwrap().path()))
            .sum(),
        Err(_) => path.is_file().into(),
    }
}

struct Fixture {
    app: TestApp,
    owner: ApiClient,
    transaction_path: String,
}

impl Fixture {
    async fn create() -> Self {
        let app = TestApp::spawn().await;
        let owner = app.create_owner().await;
        let account_id = create_account(&owner, "Dana").await;
        let transaction = post_transaction(&owner, build_deposit(&account_id, 100)).await;
        let transaction_path = format!("/transactions/{}", get_id(&transaction));
        Self {
            app,
            owner,
            transaction_path,
        }
    }

    async fn post_form(&self, client: &ApiClient, form: Form) -> ApiResponse {
        client
            .post_multipart(&format!("{}/photos", self.transaction_path), form)
            .await
    }

    async fn upload_photo(&self, id: Uuid, file: Vec<u8>) -> ApiResponse {
        self.post_form(&self.owner, build_upload_form(id, file))
            .await
    }

    /// Returns the statuses in ascending order.
    async fn upload_simultaneously(&self, ids: impl Iterator<Item = Uuid>) -> Vec<u16> {
        sort_statuses(&join_all(ids.map(|id| self.upload_photo(id, encode_jpeg()))).await)
    }

    async fn get_photo_ids(&self) -> Value {
        self.owner.get(&self.transaction_path).await.body["photoIds"].take()
    }

    async fn assert_photo_count(&self, expected: usize) {
        assert_eq!(
            self.get_photo_ids().await.as_array().unwrap().len(),
            expected
        );
        assert_eq!(count_files(&self.app.photo_directory), expected);
    }
}

#[tokio::test]
async fn a_photo_that_staff_attach_is_served_unchanged() {
    let fixture = Fixture::create().await;
    let staff = fixture.app.create_staff(&fixture.owner).await;
    let id = Uuid::new_v4();

    let photo = fixture
        .post_form(&staff, build_upload_form(id, encode_jpeg()))
        .await
        .expect_status(201);

    assert_eq!([&photo["width"], &photo["height"]], [96, 64]);
    assert_eq!(fixture.get_photo_ids().await, json!([id]));
    let response = fixture.owner.get(&format!("/photos/{id}")).await;
    assert_eq!(response.headers["content-type"], "image/jpeg");
    assert_eq!(response.bytes, encode_jpeg());
}

#[tokio::test]
async fn a_retried_upload_stores_one_photo() {
    let fixture = Fixture::create().await;
    let id = Uuid::new_v4();
    let original = fixture
        .upload_photo(id, encode_jpeg())
        .await
        .expect_status(201);

    let retried = fixture
        .upload_photo(id, encode_image(8, 8, ImageFormat::Jpeg))
        .await;

    assert_eq!(retried.expect_status(200), original);
    fixture.assert_photo_count(1).await;
}

#[tokio::test]
async fn simultaneous_retries_store_one_photo() {
    let fixture = Fixture::create().await;

    let statuses = fixture
        .upload_simultaneously([Uuid::new_v4(); 6].into_iter())
        .await;

    assert_eq!(statuses, [200, 200, 200, 200, 200, 201]);
    fixture.assert_photo_count(1).await;
}

#[tokio::test]
async fn simultaneous_uploads_store_at_most_five() {
    let fixture = Fixture::create().await;

    let statuses = fixture
        .upload_simultaneously((0..8).map(Uuid::from_u128))
        .await;

    assert_eq!(statuses, [201, 201, 201, 201, 201, 422, 422, 422]);
    fixture.assert_photo_count(5).await;
}

#[tokio::test]
async fn a_sixth_photo_is_refused_but_a_retry_of_the_fifth_is_not() {
    let fixture = Fixture::create().await;
    fixture
        .upload_simultaneously((1..=5).map(Uuid::from_u128))
        .await;

    let sixth = fixture
        .upload_photo(Uuid::from_u128(6), encode_jpeg())
        .await;
    let fifth = fixture
        .upload_photo(Uuid::from_u128(5), encode_jpeg())
        .await;

    sixth.assert_error(422, "photo_limit_exceeded");
    fifth.expect_status(200);
}

#[tokio::test]
async fn anything_but_a_complete_jpeg_is_refused() {
    let fixture = Fixture::create().await;
    let jpeg = encode_jpeg();
    let first_half = &jpeg[..jpeg.len() / 2];

    for file in [
        Vec::new(),
        encode_image(96, 64, ImageFormat::Png),
        first_half.to_vec(),
        [first_half, b"\xFF\xD9"].concat(),
        jpeg[..jpeg.len() - 3].to_vec(),
    ] {
        fixture
            .upload_photo(Uuid::new_v4(), file)
            .await
            .assert_error(422, "invalid_photo");
    }
    fixture.assert_photo_count(0).await;
}

#[tokio::test]
async fn a_side_is_at_most_1600_pixels() {
    let fixture = Fixture::create().await;

    for (width, height, expected_status) in [(1600, 8, 201), (1601, 8, 422), (8, 1601, 422)] {
        let file = encode_image(width, height, ImageFormat::Jpeg);
        fixture
            .upload_photo(Uuid::new_v4(), file)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn a_file_is_at_most_five_mebibytes() {
    let fixture = Fixture::create().await;

    for (length, expected_status) in [(5 << 20, 201), ((5 << 20) + 1, 413), (12 << 20, 413)] {
        let mut file = encode_jpeg();
        file.resize(length, 0);
        fixture
            .upload_photo(Uuid::new_v4(), file)
            .await
            .expect_status(expected_status);
    }
}

#[tokio::test]
async fn a_malformed_form_is_refused() {
    let fixture = Fixture::create().await;

    for form in [
        build_upload_form("not a UUID", encode_jpeg()),
        Form::new().text("id", Uuid::new_v4().to_string()),
        build_upload_form(Uuid::new_v4(), encode_jpeg()).text("file", "a second file"),
    ] {
        fixture
            .post_form(&fixture.owner, form)
            .await
            .assert_error(400, "invalid_request");
    }
    let path = format!("{}/photos", fixture.transaction_path);
    fixture
        .owner
        .post(&path, json!({}))
        .await
        .assert_error(400, "invalid_request");
}

#[tokio::test]
async fn another_business_can_neither_read_nor_attach() {
    let fixture = Fixture::create().await;
    let other_owner = fixture.app.create_owner().await;
    let id = Uuid::new_v4();
    fixture
        .upload_photo(id, encode_jpeg())
        .await
        .expect_status(201);

    other_owner
        .get(&format!("/photos/{id}"))
        .await
        .assert_error(404, "not_found");
    for id in [id, Uuid::new_v4()] {
        let form = build_upload_form(id, encode_jpeg());
        fixture
            .post_form(&other_owner, form)
            .await
            .assert_error(404, "not_found");
    }
}
