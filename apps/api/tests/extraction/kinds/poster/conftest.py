import pytest


@pytest.fixture
def read_poster(extract_text):
    return lambda text, **options: extract_text(text, "poster", **options)["fields"]
