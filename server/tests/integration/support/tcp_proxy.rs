use tokio::io::copy_bidirectional;
use tokio::net::{TcpListener, TcpStream};
use tokio::sync::watch;

/// Forwards a loopback port, so that a test can cut off a server that it shares with others.
pub struct TcpProxy {
    pub port: u16,
    is_open: watch::Sender<bool>,
}

impl TcpProxy {
    pub async fn spawn(target_host: &str, target_port: u16) -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let port = listener.local_addr().unwrap().port();
        let (is_open, receiver) = watch::channel(true);
        let target = format!("{target_host}:{target_port}");
        tokio::spawn(async move {
            while let Ok((socket, _)) = listener.accept().await {
                tokio::spawn(forward_connection(socket, target.clone(), receiver.clone()));
            }
        });
        Self { port, is_open }
    }

    /// Closing drops the open connections, and each new one.
    pub fn set_open(&self, is_open: bool) {
        self.is_open.send_replace(is_open);
    }
}

async fn forward_connection(
    mut socket: TcpStream,
    target: String,
    mut is_open: watch::Receiver<bool>,
) {
    let mut target_socket = TcpStream::connect(target).await.unwrap();
    tokio::select! {
        biased;
        _ = is_open.wait_for(|is_open| !is_open) => {}
        _ = copy_bidirectional(&mut socket, &mut target_socket) => {}
    }
}
