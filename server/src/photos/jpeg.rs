use std::io::Cursor;

use zune_jpeg::JpegDecoder;
use zune_jpeg::zune_core::options::DecoderOptions;

use crate::error::{ApiError, ApiResult, ErrorCode};

const MAX_SIDE_PIXELS: u16 = 1600;

/// Returns the width and height. It decodes every pixel in strict mode, because the headers of a
/// truncated file are valid and a lenient decoder fills in the missing part.
pub fn validate_jpeg(bytes: &[u8]) -> ApiResult<(u16, u16)> {
    let create_error = |message: &str| {
        ApiError::new(ErrorCode::InvalidPhoto, message.to_owned()).with_field("file")
    };
    let options = DecoderOptions::default()
        .set_strict_mode(true)
        .set_max_width(u16::MAX.into())
        .set_max_height(u16::MAX.into());
    let mut decoder = JpegDecoder::new_with_options(Cursor::new(bytes), options);
    let header = decoder.decode_headers().ok().and_then(|()| decoder.info());
    let (width, height) = header
        .map(|header| (header.width, header.height))
        .ok_or_else(|| create_error("The file is not a JPEG image."))?;

    if width.max(height) > MAX_SIDE_PIXELS {
        return Err(create_error(&format!(
            "The photo is {width} × {height} px and the limit is {MAX_SIDE_PIXELS} px a side."
        )));
    }
    decoder
        .decode()
        .map_err(|_| create_error("The JPEG image is truncated or corrupt."))?;
    Ok((width, height))
}
