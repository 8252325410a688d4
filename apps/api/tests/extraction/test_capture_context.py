"""The phone's clock and locale, as POST /extract receives them."""

import json
from datetime import datetime

import pytest

from inkhop_api.extraction.router import resolve_capture_time

TEXTS_BY_KIND = {
    "receipt": ["Corner Shop", "03/04", "Tea 9.80", "TOTAL $9.80"],
    "poster": ["Craft fair", "31 Dec 9pm-2am"],
    "chatScreenshot": ["Dinner tomorrow at 7pm?"],
    "businessCard": ["Nia Okafor", "Tel 202 555 0142", "nia@okafor.example"],
}


@pytest.fixture
def post_extract(client, read_sample):
    def _post_extract(kind, **form):
        lines = [
            {"text": text, "boundingBox": {"x": 0, "y": index / 10, "width": 0.8, "height": 0.05}}
            for index, text in enumerate(TEXTS_BY_KIND[kind])
        ]
        data = {"kindHint": kind, "textLines": json.dumps(lines), **form}
        return client.post("/extract", files={"image": read_sample("sign.jpg")}, data=data)

    return _post_extract


@pytest.mark.parametrize("year", [1, 1970, 9999])
def test_a_time_from_an_unset_clock_is_replaced_by_the_current_time(year):
    start_time = datetime.now()

    assert start_time <= resolve_capture_time(datetime(year, 1, 1)) <= datetime.now()


def test_the_time_of_an_old_photo_is_kept():
    assert resolve_capture_time(datetime(2009, 5, 14)) == datetime(2009, 5, 14)


@pytest.mark.parametrize("kind", TEXTS_BY_KIND)
@pytest.mark.parametrize("captured_at", ["0001-01-01T00:00:00", "9999-12-31T23:59:59"])
def test_an_extreme_capture_time_does_not_fail_the_extraction(post_extract, kind, captured_at):
    assert post_extract(kind, capturedAt=captured_at).status_code == 200


@pytest.mark.parametrize("kind", TEXTS_BY_KIND)
@pytest.mark.parametrize("locale", ["zz-ZZ", "und", "EN_us", "es-419", "zh-Hant-TW-u-ca-roc"])
def test_an_unusual_locale_does_not_fail_the_extraction(post_extract, kind, locale):
    assert post_extract(kind, locale=locale).status_code == 200


@pytest.mark.parametrize(
    "form",
    [
        {"capturedAt": "2027-02-30T00:00:00"},
        {"capturedAt": "2027-01-09T12:00:00Z"},
        {"locale": "../en"},
    ],
)
def test_a_malformed_value_is_rejected(post_extract, form):
    assert post_extract("poster", **form).json()["code"] == "invalid_request"
