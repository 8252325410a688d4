"""The TOML files in keywords/, as they are written."""

import tomllib
from functools import cache
from pathlib import Path

KEYWORDS_DIRECTORY = Path(__file__).parent / "keywords"


@cache
def read_lists(path: Path | str) -> dict[str, list[str]]:
    """A relative `path` is in `KEYWORDS_DIRECTORY`."""
    return tomllib.loads((KEYWORDS_DIRECTORY / path).read_text(encoding="utf-8"))


@cache
def load_keyword_lists() -> dict[str, dict[str, list[str]]]:
    """Return the phrases by "<topic>.<list name>" and language."""
    keyword_lists: dict[str, dict[str, list[str]]] = {}
    for path in sorted(KEYWORDS_DIRECTORY.glob("*/*.toml")):
        for list_name, phrases in read_lists(path).items():
            keyword_lists.setdefault(f"{path.stem}.{list_name}", {})[path.parent.name] = phrases
    return keyword_lists
