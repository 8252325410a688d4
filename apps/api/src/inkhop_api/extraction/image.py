"""Validation and decoding of the uploaded JPEG."""

from io import BytesIO

from PIL import Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from inkhop_api.errors import ContentTooLargeError, InvalidInputError, UnsupportedMediaTypeError

MAX_PIXEL_COUNT = 16_000_000
JPEG_SIGNATURE = b"\xff\xd8\xff"


def decode_jpeg(jpeg_bytes: bytes) -> Image.Image:
    """Return `jpeg_bytes` as an RGB image with its EXIF orientation applied."""
    if not jpeg_bytes:
        raise InvalidInputError("empty_image", "image has 0 bytes")
    if not jpeg_bytes.startswith(JPEG_SIGNATURE):
        raise UnsupportedMediaTypeError("unsupported_image_type", "image must be a JPEG")
    try:
        image = JpegImageFile(BytesIO(jpeg_bytes))
        if (pixel_count := image.width * image.height) > MAX_PIXEL_COUNT:
            raise ContentTooLargeError(
                "image_too_large", f"image has {pixel_count} pixels; the limit is {MAX_PIXEL_COUNT}"
            )
        ImageOps.exif_transpose(image, in_place=True)
        return image.convert("RGB")
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError("corrupt_image", "image is truncated or corrupt") from None
