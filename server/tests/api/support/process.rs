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
        // The shell's builtin, because a minimal system has no `kill` program.
        let script = format!("kill -TERM {}", self.child.id().unwrap());
        let status = Command::new("sh").args(["-c", &script]).status().await;
        assert!(status.unwrap().success());
    }

    pub async fn wait_for_exit(&mut self) -> ExitStatus {
        run_with_timeout("the server to exit", self.child.wait())
            .await
            .unwrap()
    }

    /// Returns the highest resident memory so far, or `None` on a system without `/proc`.
    pub fn read_peak_memory_mebibytes(&self) -> Option<u64> {
        let path = format!("/proc/{}/status", self.child.id().unwrap());
        let status = std::fs::read_to_string(path).ok()?;
        let (_, rest) = status.split_once("VmHWM:")?;
        let kibibytes: u64 = rest.split_whitespace().next()?.parse().unwrap();
        Some(kibibytes / 1024)
    }

    fn find_address(&self) -> Option<String> {
        self.read_log().lines().find_map(|line| {
            let entry: Value = serde_json::from_str(line).ok()?;
            entry["address"].as_str().map(str::to_owned)
        })
    }
}
