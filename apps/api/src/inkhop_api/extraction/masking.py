"""The removal of parts of a text, such as its dates, in a way that keeps every offset valid."""

from collections.abc import Iterable

MASK = "\0"


def mask_spans(text: str, spans: Iterable[tuple[int, int]]) -> str:
    """Return `text` with `MASK` from the start to the end of each of `spans`."""
    for start, end in spans:
        text = text[:start] + MASK * (end - start) + text[end:]
    return text
