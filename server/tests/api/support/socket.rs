use std::time::Duration;

use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{ApiClient, run_with_timeout};

/// Shorter than the heartbeat interval, so that the periodic session check cannot pass a test.
const CLOSE_TIMEOUT: Duration = Duration::from_secs(10);

pub struct EventSocket(WebSocketStream<MaybeTlsStream<TcpStream>>);

impl EventSocket {
    pub async fn connect(client: &ApiClient) -> Self {
        let first_message = json!({"accessToken": client.access_token}).to_string();
        Self::connect_with_message(&client.base_url, &first_message).await
    }

    pub async fn connect_with_message(base_url: &str, first_message: &str) -> Self {
        let url = format!("{}/events", base_url.replacen("http", "ws", 1));
        let (mut stream, _) = connect_async(url).await.unwrap();
        stream.send(Message::text(first_message)).await.unwrap();
        Self(stream)
    }

    pub async fn receive_event(&mut self) -> Value {
        match self.receive_message().await {
            Message::Text(text) => serde_json::from_str(&text).unwrap(),
            other => panic!("expected an event, received {other:?}"),
        }
    }

    /// Returns the types of the events that arrived before it.
    pub async fn wait_for_event(&mut self, expected_type: &str) -> Vec<String> {
        let receiving = async {
            let mut earlier_types = Vec::new();
            loop {
                let event = self.receive_event().await;
                if event["type"] == expected_type {
                    return earlier_types;
                }
                earlier_types.push(event["type"].as_str().unwrap().to_owned());
            }
        };
        run_with_timeout(&format!("the event {expected_type}"), receiving).await
    }

    pub async fn assert_closed(&mut self, expected_code: u16, expected_reason: &str) {
        let receiving = async {
            loop {
                if let Message::Close(Some(frame)) = self.receive_message().await {
                    return frame;
                }
            }
        };
        let frame = tokio::time::timeout(CLOSE_TIMEOUT, receiving)
            .await
            .expect("the socket stayed open");
        assert_eq!(
            (frame.code.into(), frame.reason.as_str()),
            (expected_code, expected_reason)
        );
    }

    async fn receive_message(&mut self) -> Message {
        self.0.next().await.expect("the socket ended").unwrap()
    }
}
