use futures_util::{SinkExt, StreamExt};
use serde_json::{Value, json};
use tokio::net::TcpStream;
use tokio_tungstenite::tungstenite::Message;
use tokio_tungstenite::{MaybeTlsStream, WebSocketStream, connect_async};

use super::{ApiClient, run_with_timeout};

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

    /// Returns the close code and the reason.
    pub async fn wait_for_close(&mut self) -> (u16, String) {
        let receiving = async {
            loop {
                if let Message::Close(Some(frame)) = self.receive_message().await {
                    return (frame.code.into(), frame.reason.to_string());
                }
            }
        };
        run_with_timeout("the socket to close", receiving).await
    }

    async fn receive_message(&mut self) -> Message {
        self.0.next().await.expect("the socket ended").unwrap()
    }
}
