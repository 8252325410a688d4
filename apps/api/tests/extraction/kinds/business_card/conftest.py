import pytest


@pytest.fixture
def read_card(extract_text):
    return lambda text: extract_text(text, "businessCard")["fields"]
