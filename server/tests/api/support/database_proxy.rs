use std::io;

use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;
use url::Url;

use super::TestApp;

#[derive(Clone, Copy, PartialEq)]
pub enum ProxyMode {
    Forwarding,
    /// Closes open and new connections, like a database that has stopped.
    Closing,
    /// Open and new connections never answer again, like those to a host that has lost power.
    Discarding,
}

/// A loopback TCP proxy between the servers of one test and PostgreSQL.
pub struct DatabaseProxy(watch::Sender<ProxyMode>);

impl DatabaseProxy {
    /// Servers that `app` starts afterwards connect through the proxy.
    pub async fn start(app: &mut TestApp) -> Self {
        let mut url: Url = app.variables["DATABASE_URL"].parse().unwrap();
        let target = format!("{}:{}", url.host_str().unwrap(), url.port().unwrap_or(5432));
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        url.set_host(Some("127.0.0.1")).unwrap();
        url.set_port(Some(listener.local_addr().unwrap().port()))
            .unwrap();
        app.set_variable("DATABASE_URL", url.as_str());

        let (sender, receiver) = watch::channel(ProxyMode::Forwarding);
        tokio::spawn(async move {
            while let Ok((client, _)) = listener.accept().await {
                tokio::spawn(forward_connection(client, target.clone(), receiver.clone()));
            }
        });
        Self(sender)
    }

    pub fn set_mode(&self, mode: ProxyMode) {
        self.0.send_replace(mode);
    }
}

async fn forward_connection(
    mut client: TcpStream,
    target: String,
    mut modes: watch::Receiver<ProxyMode>,
) -> io::Result<()> {
    let forwarding = async {
        let mut database = TcpStream::connect(target).await?;
        client.set_nodelay(true)?;
        database.set_nodelay(true)?;
        tokio::io::copy_bidirectional(&mut client, &mut database).await
    };
    let mode = tokio::select! {
        biased;
        mode = modes.wait_for(|&mode| mode != ProxyMode::Forwarding) => {
            *mode.map_err(io::Error::other)?
        }
        result = forwarding => return result.map(drop),
    };
    if mode == ProxyMode::Discarding {
        tokio::io::copy(&mut client, &mut tokio::io::sink()).await?;
    }
    Ok(())
}
