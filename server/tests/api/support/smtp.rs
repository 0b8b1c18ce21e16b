use std::io;

use mail_parser::MessageParser;
use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

use super::run_with_timeout;

#[derive(Clone, Copy, PartialEq)]
pub enum SmtpMode {
    Accepting,
    /// Answers each recipient with a temporary failure that quotes the address.
    Rejecting,
    /// Accepts connections, sends nothing, and closes them when the mode changes.
    Silent,
}

#[derive(Clone, Debug)]
pub struct ReceivedMail {
    pub recipient: String,
    pub subject: String,
    pub text: String,
    pub html: String,
}

impl ReceivedMail {
    fn parse(data: &str) -> Option<Self> {
        let message = MessageParser::new().parse(data)?;
        Some(Self {
            recipient: message.to()?.first()?.address()?.to_owned(),
            subject: message.subject()?.to_owned(),
            text: message.body_text(0)?.into_owned(),
            html: message.body_html(0)?.into_owned(),
        })
    }

    pub fn get_code(&self) -> String {
        extract_code(&self.text)
    }
}

pub fn extract_code(text: &str) -> String {
    let (_, rest) = text.split_once("?code=").expect("the text has no link");
    rest.split_whitespace().next().unwrap().to_owned()
}

#[derive(Clone)]
pub struct SmtpListener {
    pub url: String,
    mode: watch::Sender<SmtpMode>,
    unread_mails: watch::Sender<Vec<ReceivedMail>>,
}

impl SmtpListener {
    pub async fn start() -> Self {
        let tcp_listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let listener = Self {
            url: format!("smtp://{}", tcp_listener.local_addr().unwrap()),
            mode: watch::Sender::new(SmtpMode::Accepting),
            unread_mails: watch::Sender::default(),
        };
        let acceptor = listener.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = tcp_listener.accept().await {
                tokio::spawn(acceptor.clone().serve_connection(stream));
            }
        });
        listener
    }

    pub fn set_mode(&self, mode: SmtpMode) {
        self.mode.send_replace(mode);
    }

    pub fn count_unread_mails(&self, recipient: &str) -> usize {
        let mails = self.unread_mails.borrow();
        mails
            .iter()
            .filter(|mail| mail.recipient == recipient)
            .count()
    }

    /// Removes and returns the oldest unread mail to `recipient`.
    pub async fn receive_mail(&self, recipient: &str) -> ReceivedMail {
        let find_index =
            |mails: &[ReceivedMail]| mails.iter().position(|mail| mail.recipient == recipient);
        let mut receiver = self.unread_mails.subscribe();
        let arrival = receiver.wait_for(|mails| find_index(mails).is_some());
        drop(run_with_timeout(&format!("mail to {recipient}"), arrival).await);

        let mut mail = None;
        self.unread_mails
            .send_modify(|mails| mail = find_index(mails).map(|index| mails.remove(index)));
        mail.unwrap()
    }

    async fn serve_connection(self, stream: TcpStream) -> io::Result<()> {
        let mut mode_receiver = self.mode.subscribe();
        let mode = *mode_receiver.borrow();
        if mode == SmtpMode::Silent {
            return mode_receiver.changed().await.map_err(io::Error::other);
        }
        let (reader, mut writer) = stream.into_split();
        let mut lines = BufReader::new(reader).lines();
        writer.write_all(b"220 ready\r\n").await?;
        while let Some(command) = lines.next_line().await? {
            if mode == SmtpMode::Rejecting && command.starts_with("RCPT") {
                return writer
                    .write_all(format!("451 {command} deferred\r\n").as_bytes())
                    .await;
            }
            if command == "DATA" {
                writer.write_all(b"354 continue\r\n").await?;
                let mut data = String::new();
                while let Some(line) = lines.next_line().await?.filter(|line| line != ".") {
                    data += line.strip_prefix('.').unwrap_or(&line);
                    data += "\r\n";
                }
                self.unread_mails
                    .send_modify(|mails| mails.push(ReceivedMail::parse(&data).expect(&data)));
            }
            writer.write_all(b"250 ok\r\n").await?;
        }
        Ok(())
    }
}
