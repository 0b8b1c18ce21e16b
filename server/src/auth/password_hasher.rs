//! Argon2id, off the async threads and with bounded concurrency.

use std::sync::Arc;
use std::time::Duration;

use argon2::Argon2;
use argon2::password_hash::phc::PasswordHash;
use argon2::password_hash::{PasswordHasher as _, PasswordVerifier};
use tokio::sync::{OwnedSemaphorePermit, Semaphore};

use crate::domain::password::{NewPassword, Password};
use crate::error::{ApiError, ApiResult, ErrorCode};

/// Each hash takes 19 MiB and one processor.
const MAX_CONCURRENT_HASHES: usize = 2;
const QUEUE_TIMEOUT: Duration = Duration::from_secs(10);

pub struct PasswordHasher(Arc<Semaphore>);

impl Default for PasswordHasher {
    fn default() -> Self {
        Self(Arc::new(Semaphore::new(MAX_CONCURRENT_HASHES)))
    }
}

impl PasswordHasher {
    pub(super) async fn acquire_permit(&self) -> ApiResult<HashingPermit> {
        let permit = tokio::time::timeout(QUEUE_TIMEOUT, self.0.clone().acquire_owned())
            .await
            .map_err(|_| ErrorCode::Unavailable)?
            .map_err(ApiError::internal)?;
        Ok(HashingPermit(Arc::new(permit)))
    }

    pub(super) async fn hash_password(&self, password: NewPassword) -> ApiResult<String> {
        let permit = self.acquire_permit().await?;
        let hash = permit
            .run_blocking(move || Argon2::default().hash_password(password.as_bytes()))
            .await?;
        Ok(hash.map_err(ApiError::internal)?.to_string())
    }
}

pub(super) struct HashingPermit(Arc<OwnedSemaphorePermit>);

impl HashingPermit {
    /// Does the same work without a `stored_hash`, so that timing does not reveal unknown users.
    pub async fn verify_password(
        &self,
        password: Password,
        stored_hash: Option<&str>,
    ) -> ApiResult<bool> {
        let stored_hash = stored_hash.map(PasswordHash::new).transpose();
        let stored_hash = stored_hash.map_err(ApiError::internal)?;
        self.run_blocking(move || {
            let argon2 = Argon2::default();
            let Some(stored_hash) = stored_hash else {
                let _ = std::hint::black_box(argon2.hash_password(password.as_bytes()));
                return false;
            };
            argon2
                .verify_password(password.as_bytes(), &stored_hash)
                .is_ok()
        })
        .await
    }

    async fn run_blocking<T: Send + 'static>(
        &self,
        operation: impl FnOnce() -> T + Send + 'static,
    ) -> ApiResult<T> {
        // The task keeps the permit, because it continues when the client disconnects.
        let permit = self.0.clone();
        let task = tokio::task::spawn_blocking(move || {
            let _permit = permit;
            operation()
        });
        task.await.map_err(ApiError::internal)
    }
}
