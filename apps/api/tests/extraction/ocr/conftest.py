import pytest

from inkhop_api.extraction.ocr.recognizer import TextRecognizer


@pytest.fixture(scope="session")
def recognizer():
    return TextRecognizer()
