from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageOps

from inkhop_api.errors import InvalidInputError
from inkhop_api.extraction.image import decode_jpeg, measure_jpeg

HEIC_HEADER = b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"
START_OF_SCAN = b"\xff\xda"
BASELINE_FRAME = b"\xff\xc0"
ARITHMETIC_FRAME = b"\xff\xc9"
CARD_FIELDS = {
    "name": "Maya Lindqvist",
    "company": "Fernhill Studio",
    "title": "Creative Director",
    "phones": ["+1 415-555-0142"],
    "phoneDetails": [],
    "emails": ["maya.lind@example.com"],
    "website": "fernhill.example.com",
    "address": "18 Alder Lane, Oakland",
}


@pytest.fixture
def card_photo(read_sample):
    return Image.open(BytesIO(read_sample("business-card.jpg")))


def encode_jpeg(image, exif_orientation=1):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = exif_orientation
    output = BytesIO()
    image.save(output, "JPEG", quality=80, exif=exif)
    return output.getvalue()


def post_image(client, jpeg_bytes):
    return client.post("/extract", files={"image": ("photo.jpg", jpeg_bytes, "image/jpeg")})


def get_error(response):
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(("exif_orientation", "degrees"), [(0, 0), (3, 180), (6, 90), (8, 270)])
def test_exif_orientation_gives_the_upright_fields(client, card_photo, exif_orientation, degrees):
    jpeg_bytes = encode_jpeg(card_photo.rotate(degrees, expand=True), exif_orientation)

    assert post_image(client, jpeg_bytes).json()["fields"] == CARD_FIELDS


@pytest.mark.parametrize("degrees", [90, 180, 270])
def test_a_card_photographed_turned_gives_the_upright_fields(client, card_photo, degrees):
    jpeg_bytes = encode_jpeg(card_photo.rotate(degrees, expand=True))

    assert post_image(client, jpeg_bytes).json()["fields"] == CARD_FIELDS


def test_inverted_colors_give_the_same_fields(client, card_photo):
    jpeg_bytes = encode_jpeg(ImageOps.invert(card_photo))

    assert post_image(client, jpeg_bytes).json()["fields"] == CARD_FIELDS


@pytest.mark.parametrize("mode", ["L", "CMYK"])
def test_other_color_modes_give_the_same_fields(client, card_photo, mode):
    jpeg_bytes = encode_jpeg(card_photo.convert(mode))

    assert post_image(client, jpeg_bytes).json()["fields"] == CARD_FIELDS


def test_a_photo_just_under_the_pixel_limit_gives_the_same_fields(client, card_photo):
    jpeg_bytes = encode_jpeg(card_photo.resize((3450, 4600)))

    assert post_image(client, jpeg_bytes).json()["fields"] == CARD_FIELDS


def test_heic_bytes_sent_as_jpeg_are_rejected(client):
    assert get_error(post_image(client, HEIC_HEADER)) == (415, "unsupported_image_type")


def test_an_empty_file_is_rejected(client):
    assert get_error(post_image(client, b"")) == (422, "empty_image")


@pytest.mark.parametrize("byte_count", [3, 100, 20_000])
def test_a_truncated_file_is_rejected(client, read_sample, byte_count):
    jpeg_bytes = read_sample("receipt.jpg")[:byte_count]

    assert get_error(post_image(client, jpeg_bytes)) == (422, "corrupt_image")


def test_too_many_pixels_are_rejected_from_the_header_alone(client):
    header = encode_jpeg(Image.new("L", (4001, 4000)))[:1000]

    assert get_error(post_image(client, header)) == (413, "image_too_large")


def test_a_progressive_file_is_decoded():
    output = BytesIO()
    Image.new("CMYK", (64, 48)).save(output, "JPEG", progressive=True)

    assert decode_jpeg(output.getvalue()).size == (64, 48)


def test_too_many_scans_are_rejected(client):
    jpeg_bytes = encode_jpeg(Image.new("L", (64, 48)))
    scan = jpeg_bytes[jpeg_bytes.index(START_OF_SCAN) : -2]

    response = post_image(client, jpeg_bytes.replace(scan, scan * 41))

    assert get_error(response) == (413, "image_too_large")


def test_arithmetic_coding_is_rejected(client):
    jpeg_bytes = encode_jpeg(Image.new("L", (64, 48))).replace(BASELINE_FRAME, ARITHMETIC_FRAME)

    assert get_error(post_image(client, jpeg_bytes)) == (415, "unsupported_image_type")


@pytest.mark.parametrize("size", [(800, 600), (1, 1), (1, 10_000), (65_000, 1)])
def test_a_blank_image_of_any_shape_has_no_text(client, size):
    jpeg_bytes = encode_jpeg(Image.new("RGB", size, "white"))

    assert get_error(post_image(client, jpeg_bytes)) == (422, "no_text_found")


def test_a_photo_of_objects_has_no_text(client, card_photo):
    cup_on_table = card_photo.crop((0, 0, 1200, 450))

    assert get_error(post_image(client, encode_jpeg(cup_on_table))) == (422, "no_text_found")


@pytest.mark.parametrize("exif_orientation", range(9))
def test_the_measured_size_is_the_decoded_size(exif_orientation):
    jpeg_bytes = encode_jpeg(Image.new("RGB", (64, 48)), exif_orientation)

    assert measure_jpeg(jpeg_bytes) == decode_jpeg(jpeg_bytes).size


def test_measuring_a_truncated_file_fails(read_sample):
    with pytest.raises(InvalidInputError, match="truncated"):
        measure_jpeg(read_sample("receipt.jpg")[:20_000])
