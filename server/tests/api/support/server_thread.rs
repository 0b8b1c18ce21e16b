use std::thread::JoinHandle;

use actix_web::rt::System;
use mizan_server::config::{Config, Variables};
use mizan_server::startup::Application;
use tokio::sync::oneshot;
use tokio_util::sync::CancellationToken;

/// An in-process server that stops when this value is dropped.
pub struct ServerThread {
    system: System,
    thread: Option<JoinHandle<()>>,
}

impl ServerThread {
    /// Also returns the server's base URL.
    pub async fn spawn(variables: Variables) -> (Self, String) {
        let (sender, receiver) = oneshot::channel();
        let thread = std::thread::spawn(move || {
            let runner = System::new();
            runner.block_on(async {
                let config = Config::parse(&variables).unwrap();
                let application = Application::build(config, CancellationToken::new())
                    .await
                    .unwrap();
                sender
                    .send((System::current(), application.address))
                    .unwrap();
                tokio::spawn(application.run());
            });
            runner.run().unwrap();
        });
        let (system, address) = receiver.await.expect("the server failed to start");
        (
            Self {
                system,
                thread: Some(thread),
            },
            format!("http://{address}"),
        )
    }
}

impl Drop for ServerThread {
    fn drop(&mut self) {
        // Stops the HTTP workers too, without waiting for idle connections.
        self.system.stop();
        self.thread.take().map(JoinHandle::join);
    }
}
