use std::collections::BTreeMap;
use std::net::SocketAddr;

use reqwest::multipart::{Form, Part};
use reqwest::{Client, RequestBuilder, Response};
use serde_json::{Value, json};
use tokio::io::AsyncWriteExt;
use tokio::net::TcpStream;

use super::{LONG_TIMEOUT, create_jpeg};

/// A valid request to one of the multipart routes, for a test to vary.
pub struct TestForm {
    path: &'static str,
    texts: BTreeMap<&'static str, String>,
    images: Vec<(&'static str, Vec<u8>)>,
}

impl TestForm {
    pub fn scan(scan_type: &str) -> Self {
        Self::new("/scan").with_text("type", scan_type).with_image(create_jpeg(320, 240))
    }

    pub fn chat() -> Self {
        Self::new("/chat").with_text("text", "When should I water?")
    }

    pub fn plan() -> Self {
        Self::new("/plan").with_text("notes", "The dog has worn a path.")
    }

    fn new(path: &'static str) -> Self {
        Self { path, texts: BTreeMap::new(), images: Vec::new() }.with_profile(json!({}))
    }

    /// `overrides` replaces or adds fields of a minimal profile.
    pub fn with_profile(self, overrides: Value) -> Self {
        let mut profile = json!({ "grassType": null, "units": "metric", "language": "en" });
        profile.as_object_mut().unwrap().extend(overrides.as_object().unwrap().clone());
        self.with_text("profile", profile)
    }

    pub fn with_text(mut self, name: &'static str, text: impl ToString) -> Self {
        self.texts.insert(name, text.to_string());
        self
    }

    pub fn with_image(mut self, jpeg: Vec<u8>) -> Self {
        self.images = vec![("image", jpeg)];
        self
    }

    pub fn with_images(mut self, jpegs: impl IntoIterator<Item = Vec<u8>>) -> Self {
        self.images = jpegs.into_iter().map(|jpeg| ("images", jpeg)).collect();
        self
    }

    pub fn without_field(mut self, name: &str) -> Self {
        self.texts.remove(name);
        self.images.retain(|(image_name, _)| *image_name != name);
        self
    }
}

#[derive(Debug)]
pub struct ApiResponse {
    pub status: u16,
    pub body: Value,
}

impl ApiResponse {
    pub async fn fetch(request: RequestBuilder) -> Self {
        let response = request.send().await.unwrap();
        Self { status: response.status().as_u16(), body: response.json().await.unwrap() }
    }

    #[track_caller]
    pub fn expect_ok(self) -> Value {
        assert_eq!(self.status, 200, "{}", self.body);
        self.body
    }

    /// Returns the error's message.
    #[track_caller]
    pub fn expect_error(self, status: u16, code: &str) -> String {
        assert_eq!(
            (self.status, self.body["code"].as_str()),
            (status, Some(code)),
            "{}",
            self.body
        );
        self.body["message"].as_str().unwrap().to_owned()
    }
}

/// Returns each event's name and data.
pub async fn read_events(response: Response) -> Vec<(String, Value)> {
    let body = response.text().await.unwrap();
    body.split_terminator("\n\n")
        .map(|event| event.strip_prefix("event: ").unwrap().split_once("\ndata: ").unwrap())
        .map(|(name, data)| (name.to_owned(), serde_json::from_str(data).unwrap()))
        .collect()
}

pub struct ApiClient {
    pub address: SocketAddr,
    http: Client,
}

impl ApiClient {
    pub fn new(address: SocketAddr) -> Self {
        Self { address, http: Client::builder().no_proxy().timeout(LONG_TIMEOUT).build().unwrap() }
    }

    pub async fn get(&self, path: &str) -> ApiResponse {
        ApiResponse::fetch(self.create_get_request(path)).await
    }

    pub async fn post(&self, form: TestForm) -> ApiResponse {
        ApiResponse::fetch(self.create_request(form)).await
    }

    pub fn create_get_request(&self, path: &str) -> RequestBuilder {
        self.http.get(self.create_url(path))
    }

    pub fn create_empty_request(&self, path: &str) -> RequestBuilder {
        self.http.post(self.create_url(path))
    }

    pub fn create_request(&self, form: TestForm) -> RequestBuilder {
        let texts = form.texts.into_iter().map(|(name, text)| (name, Part::text(text)));
        let images = form
            .images
            .into_iter()
            .map(|(name, jpeg)| (name, Part::bytes(jpeg).file_name("a.jpg")));
        let body =
            texts.chain(images).fold(Form::new(), |body, (name, part)| body.part(name, part));
        self.create_empty_request(form.path).multipart(body)
    }

    pub fn create_stream_request(&self, form: TestForm) -> RequestBuilder {
        self.create_request(form).header("accept", "text/event-stream")
    }

    pub async fn stream_events(&self, form: TestForm) -> Vec<(String, Value)> {
        read_events(self.create_stream_request(form).send().await.unwrap()).await
    }

    pub async fn search_labels(&self, query: &[(&str, &str)]) -> Vec<String> {
        let request = self.create_get_request("/locations").query(query);
        let body = ApiResponse::fetch(request).await.expect_ok();
        let locations = body["locations"].as_array().unwrap();
        locations.iter().map(|location| location["label"].as_str().unwrap().to_owned()).collect()
    }

    /// Sends the headers of a scan, and none of its body.
    pub async fn start_upload(&self, content_length: usize) -> TcpStream {
        let head = format!(
            "POST /scan HTTP/1.1\r\nhost: test\r\ncontent-length: {content_length}\r\n\
             content-type: multipart/form-data; boundary=x\r\n\r\n"
        );
        let mut socket = TcpStream::connect(self.address).await.unwrap();
        socket.write_all(head.as_bytes()).await.unwrap();
        socket
    }

    fn create_url(&self, path: &str) -> String {
        format!("http://{}{path}", self.address)
    }
}
