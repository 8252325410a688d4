import base64
from io import BytesIO

import numpy as np
import pytest
import zxingcpp
from PIL import ExifTags, Image

RECEIPT_CLASSIFICATION = {"recognizedText": "TOTALE 23,40", "sourceLang": "it", "kind": "receipt"}
RECEIPT_FIELDS = {
    "merchant": "Caffè Lumina",
    "date": "2027-01-09",
    "total": "23.40",
    "currency": "EUR",
    "tax": None,
    "category": "food",
    "items": [{"name": "Espresso", "amount": "2.40"}],
}
EMPTY_CARD_FIELDS = dict.fromkeys(["name", "company", "title", "website", "address"]) | {
    "phones": [],
    "phoneDetails": [],
    "emails": [],
}


def encode_jpeg(image, **options):
    buffer = BytesIO()
    image.save(buffer, "JPEG", **options)
    return buffer.getvalue()


@pytest.fixture
def post_extract(model_client, model_stub):
    def _post_extract(fields, *, classification=RECEIPT_CLASSIFICATION, image=None, form=None):
        model_stub.queue_completion(classification)
        model_stub.queue_completion({"uncertainFields": []} | fields)
        image = image or encode_jpeg(Image.new("RGB", (60, 40)))
        return model_client.post("/extract", files={"image": image}, data=form).json()

    return _post_extract


def test_the_reply_holds_the_kind_fields_and_text_from_the_model(post_extract):
    reply = post_extract(RECEIPT_FIELDS)

    assert reply["fields"] == RECEIPT_FIELDS
    assert {key: reply[key] for key in RECEIPT_CLASSIFICATION} == RECEIPT_CLASSIFICATION


def test_the_server_ranks_the_actions(post_extract):
    assert post_extract(RECEIPT_FIELDS)["suggestedActions"][0]["type"] == "logExpense"


def test_an_invalid_value_is_dropped_and_the_others_are_kept(post_extract):
    reply = post_extract(RECEIPT_FIELDS | {"total": "-12.90", "date": "last Friday"})

    assert reply["fields"] == RECEIPT_FIELDS | {"total": None, "date": None}


def test_only_fields_with_a_value_are_reported_as_uncertain(post_extract):
    reply = post_extract(RECEIPT_FIELDS | {"uncertainFields": ["date", "tax", "unknown"]})

    assert reply["uncertainFields"] == ["date"]


def test_the_kind_hint_outranks_the_model(post_extract):
    reply = post_extract({"title": "Agenda", "body": None}, form={"kindHint": "document"})

    assert (reply["kind"], reply["fields"]["title"]) == ("document", "Agenda")


def test_values_are_normalized(post_extract):
    fields = EMPTY_CARD_FIELDS | {"phones": ["(202) 555.0142", None]}

    reply = post_extract(fields, form={"kindHint": "businessCard"})

    assert reply["fields"]["phones"] == ["202 555-0142"]


def test_a_barcode_outranks_the_model(post_extract):
    barcode = zxingcpp.create_barcode("MECARD:N:Okafor,Nia;;", zxingcpp.BarcodeFormat.QRCode)
    image = encode_jpeg(Image.fromarray(np.array(barcode.to_image(scale=8))))

    reply = post_extract(EMPTY_CARD_FIELDS | {"name": "Mia Okafor"}, image=image)

    assert (reply["kind"], reply["fields"]["name"]) == ("businessCard", "Nia Okafor")


def test_the_fields_of_another_kind_are_invalid(post_extract):
    assert post_extract(EMPTY_CARD_FIELDS)["code"] == "invalid_model_reply"


def test_a_photo_without_text_is_rejected(post_extract):
    classification = {"recognizedText": "", "sourceLang": None, "kind": "other"}

    assert post_extract({}, classification=classification)["code"] == "no_text_found"


def test_a_corrupt_image_does_not_reach_the_model(post_extract, model_stub):
    assert post_extract({}, image=b"\xff\xd8\xff\xe0")["code"] == "corrupt_image"
    assert model_stub.requests == []


def test_the_model_gets_the_text_and_the_capture_context_as_data(post_extract, model_stub):
    form = {"capturedAt": "2027-01-09T12:00:00", "locale": "de-DE", "homeCurrency": "CHF"}

    post_extract(RECEIPT_FIELDS, form=form)

    expected_data = form | {"kind": "receipt", "recognizedText": "TOTALE 23,40"}
    assert model_stub.requests[1].user_data == expected_data


def test_the_model_gets_an_upright_downscaled_photo_without_metadata(post_extract, model_stub):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    post_extract(RECEIPT_FIELDS, image=encode_jpeg(Image.new("RGB", (3200, 100)), exif=exif))

    data_uri = model_stub.requests[0].user_parts[1]["image_url"]["url"]
    image = Image.open(BytesIO(base64.b64decode(data_uri.removeprefix("data:image/jpeg;base64,"))))
    assert (image.size, dict(image.getexif())) == ((50, 1600), {})
