"""The keyword files as they are written, for lists whose language or order matters."""

import tomllib
from functools import cache
from pathlib import Path


@cache
def load_phrases_by_language(topic: str) -> dict[str, dict[str, list[str]]]:
    """Return the lists of `<language>/<topic>.toml` by language and list name."""
    return {
        path.parent.name: tomllib.loads(path.read_text(encoding="utf-8"))
        for path in sorted(Path(__file__).parent.glob(f"*/{topic}.toml"))
    }
