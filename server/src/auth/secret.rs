use rand::distr::{Alphanumeric, SampleString};
use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};

/// 190 bits. Letters and digits only, so that mail clients link it and a long press selects it.
const LENGTH: usize = 32;

/// A refresh token or a one-time code. The database stores only its hash.
#[derive(Default, Serialize, Deserialize)]
pub struct Secret(String);

impl Secret {
    pub(super) fn generate() -> Self {
        Self(Alphanumeric.sample_string(&mut rand::rng(), LENGTH))
    }

    /// Without the whitespace that pasting adds.
    pub fn as_str(&self) -> &str {
        self.0.trim()
    }

    pub(super) fn to_hash(&self) -> Vec<u8> {
        Sha256::digest(self.as_str()).to_vec()
    }
}
