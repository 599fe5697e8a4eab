use std::time::Duration;

use axum::body::HttpBody;
use axum::extract::multipart::{Field, MultipartError};
use axum::extract::{FromRequest, Multipart, Request};
use axum::http::StatusCode;
use garde::Validate;
use serde::de::DeserializeOwned;
use serde_json::Value;

use crate::error::ApiError;
use crate::photo::{self, Photo};

/// Three images and the text fields.
pub const MAX_BODY_BYTES: usize = 3 * photo::MAX_BYTES + 1024 * 1024;
const MAX_UTF8_BYTES_PER_CHAR: usize = 4;

/// The name and limits of a multipart field.
#[derive(Clone, Copy)]
pub struct FieldSpec {
    name: &'static str,
    max_count: usize,
    /// `None` for an image.
    max_chars: Option<usize>,
}

impl FieldSpec {
    pub const fn text(name: &'static str, max_chars: usize) -> Self {
        Self { name, max_count: 1, max_chars: Some(max_chars) }
    }

    pub const fn images(name: &'static str, max_count: usize) -> Self {
        Self { name, max_count, max_chars: None }
    }

    pub fn create_error(self, reason: impl std::fmt::Display) -> ApiError {
        ApiError::InvalidRequest(format!("field `{}` {reason}", self.name))
    }

    pub fn require<T>(self, value: Option<T>) -> Result<T, ApiError> {
        value.ok_or_else(|| self.create_error("is required"))
    }

    fn get_max_bytes(self) -> usize {
        self.max_chars.map_or(photo::MAX_BYTES, |max_chars| max_chars * MAX_UTF8_BYTES_PER_CHAR)
    }

    fn create_size_error(self) -> ApiError {
        match self.max_chars {
            Some(max_chars) => self.create_error(format!("exceeds {max_chars} characters")),
            None => {
                let (name, max_bytes) = (self.name, photo::MAX_BYTES);
                ApiError::PayloadTooLarge(format!("field `{name}` exceeds {max_bytes} bytes"))
            }
        }
    }
}

/// A multipart body in memory. Reading stops at the first field that breaks its limits.
pub struct Form {
    fields: Vec<(&'static str, Vec<u8>)>,
}

impl Form {
    pub async fn read(
        request: Request,
        specs: &[FieldSpec],
        upload_timeout: Duration,
    ) -> Result<Self, ApiError> {
        let reading = tokio::time::timeout(upload_timeout, Self::read_fields(request, specs));
        reading.await.map_err(|_| ApiError::UploadTimeout)?
    }

    async fn read_fields(request: Request, specs: &[FieldSpec]) -> Result<Self, ApiError> {
        let declared_bytes = usize::try_from(request.body().size_hint().lower()).ok();
        let declared_bytes = declared_bytes
            .filter(|&byte_count| byte_count <= MAX_BODY_BYTES)
            .ok_or_else(create_body_size_error)?;
        let mut multipart = Multipart::from_request(request, &()).await.map_err(|_| {
            ApiError::InvalidRequest("Content-Type must be multipart/form-data".to_owned())
        })?;

        let mut fields = Vec::new();
        while let Some(field) = multipart.next_field().await? {
            let name = field.name().unwrap_or_default();
            let spec = *specs
                .iter()
                .find(|spec| spec.name == name)
                .ok_or_else(|| ApiError::InvalidRequest(format!("field `{name}` is unknown")))?;
            if fields.iter().filter(|(name, _)| *name == spec.name).count() == spec.max_count {
                return Err(spec.create_error(format!("exceeds a count of {}", spec.max_count)));
            }
            fields.push((spec.name, read_field(field, spec, declared_bytes).await?));
        }
        Ok(Self { fields })
    }

    /// Returns the trimmed text, or `None` if the field is absent or blank.
    pub fn take_text(&mut self, spec: FieldSpec) -> Result<Option<String>, ApiError> {
        let Some(bytes) = self.take_values(spec).pop() else {
            return Ok(None);
        };
        let text = String::from_utf8(bytes).map_err(|_| spec.create_error("is not UTF-8"))?;
        // Form encoders send each line break as CRLF.
        let text = text.trim().replace("\r\n", "\n");
        if spec.max_chars.is_some_and(|max_chars| text.chars().count() > max_chars) {
            return Err(spec.create_size_error());
        }
        Ok(Some(text).filter(|text| !text.is_empty()))
    }

    /// Returns `None` if the field is absent, blank or `null`.
    pub fn take_json<T>(&mut self, spec: FieldSpec) -> Result<Option<T>, ApiError>
    where
        T: DeserializeOwned + Validate<Context = ()>,
    {
        let Some(text) = self.take_text(spec)? else {
            return Ok(None);
        };
        let create_error =
            |cause: String| spec.create_error(format!("is invalid: {}", cause.trim()));
        let json: Value =
            serde_json::from_str(&text).map_err(|error| create_error(error.to_string()))?;
        let value: Option<T> = serde_path_to_error::deserialize(json)
            .map_err(|error| create_error(error.to_string()))?;
        value.validate().map_err(|report| create_error(report.to_string()))?;
        Ok(value)
    }

    pub async fn take_photos(&mut self, spec: FieldSpec) -> Result<Vec<Photo>, ApiError> {
        let mut photos = Vec::new();
        for jpeg in self.take_values(spec) {
            photos.push(Photo::from_jpeg(jpeg.into()).await?);
        }
        Ok(photos)
    }

    fn take_values(&mut self, spec: FieldSpec) -> Vec<Vec<u8>> {
        let fields = self.fields.extract_if(.., |(name, _)| *name == spec.name);
        fields.map(|(_, value)| value).collect()
    }
}

async fn read_field(
    mut field: Field<'_>,
    spec: FieldSpec,
    declared_body_bytes: usize,
) -> Result<Vec<u8>, ApiError> {
    let max_bytes = spec.get_max_bytes();
    let mut value = Vec::with_capacity(declared_body_bytes.min(max_bytes));
    while let Some(chunk) = field.chunk().await? {
        if value.len() + chunk.len() > max_bytes {
            return Err(spec.create_size_error());
        }
        value.extend_from_slice(&chunk);
    }
    Ok(value)
}

fn create_body_size_error() -> ApiError {
    ApiError::PayloadTooLarge(format!("the request body exceeds {MAX_BODY_BYTES} bytes"))
}

impl From<MultipartError> for ApiError {
    fn from(error: MultipartError) -> Self {
        match error.status() {
            StatusCode::PAYLOAD_TOO_LARGE => create_body_size_error(),
            _ => Self::InvalidRequest(format!("invalid multipart body: {}", error.body_text())),
        }
    }
}
