use std::process::{ExitStatus, Stdio};

use serde_json::Value;
use tempfile::NamedTempFile;
use tokio::process::{Child, Command};

use super::{TestApp, run_with_timeout, wait_until};

pub struct CommandOutput {
    pub is_success: bool,
    pub stdout: String,
    pub stderr: String,
}

pub async fn run_command(app: &TestApp, arguments: &[&str]) -> CommandOutput {
    let output = run_with_timeout(
        "the command to exit",
        build_command(app, arguments).output(),
    );
    let output = output.await.unwrap();
    CommandOutput {
        is_success: output.status.success(),
        stdout: String::from_utf8(output.stdout).unwrap(),
        stderr: String::from_utf8(output.stderr).unwrap(),
    }
}

fn build_command(app: &TestApp, arguments: &[&str]) -> Command {
    // PostgreSQL credentials can come from PGUSER, PGPASSWORD or a file in the home directory.
    let inherited = std::env::vars().filter(|(name, _)| name.starts_with("PG") || name == "HOME");
    let mut command = Command::new(env!("CARGO_BIN_EXE_mizan-server"));
    command
        .args(arguments)
        .env_clear()
        .envs(inherited)
        .envs(&app.variables)
        .stdin(Stdio::null())
        .kill_on_drop(true);
    command
}

/// `mizan-server serve` as a child process, which is killed when this value is dropped.
pub struct ServerProcess {
    pub base_url: String,
    child: Child,
    log_file: NamedTempFile,
}

impl ServerProcess {
    pub async fn spawn(app: &TestApp) -> Self {
        let log_file = NamedTempFile::new().unwrap();
        let child = build_command(app, &["serve"])
            .stderr(log_file.reopen().unwrap())
            .spawn()
            .unwrap();
        let mut server = Self {
            base_url: String::new(),
            child,
            log_file,
        };
        wait_until("the server to listen", async || {
            assert!(
                server.child.try_wait().unwrap().is_none(),
                "{}",
                server.read_log()
            );
            server.find_address().is_some()
        })
        .await;
        server.base_url = format!("http://{}", server.find_address().unwrap());
        server
    }

    pub fn read_log(&self) -> String {
        std::fs::read_to_string(&self.log_file).unwrap()
    }

    pub async fn wait_for_log(&self, message: &str) {
        wait_until(message, async || self.read_log().contains(message)).await;
    }

    pub async fn kill(&mut self) {
        self.child.kill().await.unwrap();
    }

    pub async fn send_sigterm(&self) {
        self.run_with_process_id("kill", &["-TERM"]).await;
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        run_with_timeout("the server to exit", self.child.wait())
            .await
            .unwrap()
    }

    pub async fn measure_resident_mebibytes(&self) -> u64 {
        let kibibytes = self.run_with_process_id("ps", &["-o", "rss=", "-p"]).await;
        kibibytes.trim().parse::<u64>().unwrap() / 1024
    }

    async fn run_with_process_id(&self, program: &str, arguments: &[&str]) -> String {
        let process_id = self.child.id().unwrap().to_string();
        let output = Command::new(program)
            .args(arguments)
            .arg(process_id)
            .output()
            .await
            .unwrap();
        assert!(output.status.success(), "{program} failed: {output:?}");
        String::from_utf8(output.stdout).unwrap()
    }

    fn find_address(&self) -> Option<String> {
        self.read_log().lines().find_map(|line| {
            let entry: Value = serde_json::from_str(line).ok()?;
            entry["address"].as_str().map(str::to_owned)
        })
    }
}
