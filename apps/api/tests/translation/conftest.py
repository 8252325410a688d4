import pytest

from inkhop_api.translation.builtin_engine import translate_request
from inkhop_api.translation.schemas import TranslateRequest


@pytest.fixture(scope="session")
def translate_line():
    """Translate `text` in one request with `other_blocks`, and return its translation."""

    def _translate_line(text, *other_blocks, target_lang="en"):
        request = TranslateRequest(blocks=[text, *other_blocks], target_lang=target_lang)
        return translate_request(request).blocks[0].target

    return _translate_line
