"""Validation and decoding of the uploaded JPEG."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from io import BytesIO

from PIL import ExifTags, Image, ImageOps
from PIL.JpegImagePlugin import JpegImageFile

from inkhop_api.errors import ContentTooLargeError, InvalidInputError, UnsupportedMediaTypeError

MAX_PIXEL_COUNT = 16_000_000
JPEG_SIGNATURE = b"\xff\xd8\xff"
SIDEWAYS_EXIF_ORIENTATIONS = (5, 6, 7, 8)
# The decoder passes over the whole image for each scan. An ordinary progressive JPEG has ten.
MAX_SCAN_COUNT = 40
# A marker and each length that the decoder accepts for it. Neither can occur in compressed data.
SCAN_HEADER_PATTERN = re.compile(rb"\xff\xda\x00[\x08\x0a\x0c\x0e]")
# In a lossless or arithmetic-coded JPEG, even an empty scan is slow. Cameras write neither.
SLOW_FRAME_HEADER_PATTERN = re.compile(rb"\xff[\xc3\xc9-\xcb]\x00[\x0b\x0e\x11\x14]\x08")


def decode_jpeg(jpeg_bytes: bytes, mode: str = "RGB") -> Image.Image:
    """Return `jpeg_bytes` as an image of Pillow's `mode`, with its EXIF orientation applied."""
    with _open_jpeg(jpeg_bytes) as image:
        image.draft(mode, None)
        ImageOps.exif_transpose(image, in_place=True)
        image.load()
        return image if image.mode == mode else image.convert(mode)


def measure_jpeg(jpeg_bytes: bytes) -> tuple[int, int]:
    """Return the size that `decode_jpeg` would give, and raise its errors, in less time."""
    with _open_jpeg(jpeg_bytes) as image:
        width, height = image.size
        # Decoding the luminance at 1/8 scale is enough to detect truncation.
        image.draft("L", (1, 1))
        image.load()
        orientation = image.getexif().get(ExifTags.Base.Orientation)
        return (height, width) if orientation in SIDEWAYS_EXIF_ORIENTATIONS else (width, height)


@contextmanager
def _open_jpeg(jpeg_bytes: bytes) -> Iterator[JpegImageFile]:
    """Check the header, and convert decoding errors in the `with` block into API errors."""
    if not jpeg_bytes:
        raise InvalidInputError("empty_image", "image has 0 bytes")
    if not jpeg_bytes.startswith(JPEG_SIGNATURE):
        raise UnsupportedMediaTypeError("unsupported_image_type", "image must be a JPEG")
    if SLOW_FRAME_HEADER_PATTERN.search(jpeg_bytes):
        raise UnsupportedMediaTypeError(
            "unsupported_image_type", "image must not be a lossless or arithmetic-coded JPEG"
        )
    if (scan_count := len(SCAN_HEADER_PATTERN.findall(jpeg_bytes))) > MAX_SCAN_COUNT:
        raise ContentTooLargeError(
            "image_too_large", f"image has {scan_count} scans; the limit is {MAX_SCAN_COUNT}"
        )
    try:
        image = JpegImageFile(BytesIO(jpeg_bytes))
        if (pixel_count := image.width * image.height) > MAX_PIXEL_COUNT:
            raise ContentTooLargeError(
                "image_too_large", f"image has {pixel_count} pixels; the limit is {MAX_PIXEL_COUNT}"
            )
        yield image
    except (OSError, SyntaxError, ValueError):
        raise InvalidInputError("corrupt_image", "image is truncated or corrupt") from None
