"""The image shows a total of 23.40, so a reply tells whether the server ran its own OCR."""

import json
from io import BytesIO

import pytest
from PIL import Image

CONSISTENT_RECEIPT = "Tea       3.00\nScone     4.50\nTOTAL     7.50"


@pytest.fixture
def post_text_lines(client, read_sample, build_lines):
    def _post_text_lines(text, *, confidence=None, image=None, **form):
        text_lines = [
            {"text": line.text, "boundingBox": line.region.model_dump(), "confidence": confidence}
            for line in build_lines(text)
        ]
        return client.post(
            "/extract",
            files={"image": image or read_sample("receipt.jpg")},
            data={"textLines": json.dumps(text_lines), **form},
        ).json()

    return _post_text_lines


@pytest.fixture
def blank_jpeg():
    buffer = BytesIO()
    Image.new("RGB", (400, 400), "white").save(buffer, "JPEG")
    return buffer.getvalue()


def test_consistent_text_lines_are_used_instead_of_ocr(post_text_lines):
    assert post_text_lines(CONSISTENT_RECEIPT)["fields"]["total"] == "7.50"


def test_ocr_runs_if_the_text_lines_have_a_low_confidence(post_text_lines):
    assert post_text_lines(CONSISTENT_RECEIPT, confidence=0.3)["fields"]["total"] == "23.40"


def test_ocr_runs_if_the_arithmetic_of_the_text_lines_fails(post_text_lines):
    reply = post_text_lines(CONSISTENT_RECEIPT.replace("7.50", "1.50"))

    assert reply["fields"]["total"] == "23.40"


def test_ocr_runs_if_the_text_lines_leave_the_main_field_empty(post_text_lines):
    assert post_text_lines("Corner Bistro", kindHint="receipt")["fields"]["total"] == "23.40"


def test_uncertain_text_lines_are_kept_if_ocr_finds_no_text(post_text_lines, blank_jpeg):
    reply = post_text_lines(CONSISTENT_RECEIPT, confidence=0.3, image=blank_jpeg)

    assert reply["fields"]["total"] == "7.50"


def test_text_lines_are_kept_if_ocr_reads_much_less_text(post_text_lines):
    reply = post_text_lines("\n".join(["이용해 주셔서 감사합니다"] * 40), kindHint="receipt")

    assert reply["sourceLang"] == "ko"


def test_a_truncated_image_is_refused_despite_its_text_lines(post_text_lines, read_sample):
    reply = post_text_lines(CONSISTENT_RECEIPT, image=read_sample("receipt.jpg")[:20_000])

    assert reply["code"] == "corrupt_image"


def test_blank_text_lines_on_a_blank_image_are_refused(client, blank_jpeg):
    line = {"text": " ", "boundingBox": {"x": 0, "y": 0, "width": 1, "height": 0.1}}

    response = client.post(
        "/extract", files={"image": blank_jpeg}, data={"textLines": json.dumps([line])}
    )

    assert (response.status_code, response.json()["code"]) == (422, "no_text_found")


@pytest.fixture
def post_router_password(post_text_lines, read_sample):
    """The sticker's password is "lago-sole-48"."""
    return lambda password: post_text_lines(
        f"Wi-Fi name: CasaLimone_5G\nPassword: {password}", image=read_sample("router-sticker.jpg")
    )


def test_a_password_that_the_ocr_confirms_is_certain(post_router_password):
    assert "password" not in post_router_password("lago-sole-48")["uncertainFields"]


def test_a_password_that_the_phone_read_differently_is_flagged_with_both_readings(
    post_router_password,
):
    reply = post_router_password("logo-sole-48")

    assert reply["fields"]["password"] == "lago-sole-48"
    assert reply["alternatives"]["password"][0] == "logo-sole-48"
    assert "password" in reply["uncertainFields"]


def test_the_reply_holds_the_lines_that_the_fields_were_read_from(post_text_lines):
    text_lines = post_text_lines(CONSISTENT_RECEIPT)["textLines"]

    assert [line["text"] for line in text_lines] == [
        "Tea",
        "3.00",
        "Scone",
        "4.50",
        "TOTAL",
        "7.50",
    ]
