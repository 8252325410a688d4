"""Repair of the simplified Chinese characters that OCR writes on other cards in Han script."""

import re
from functools import cache

from opencc import OpenCC

from inkhop_api.extraction.layout.page import Layout

HAN_PATTERN = re.compile("[一-鿿]")
JAPANESE_PATTERN = re.compile(r"[ぁ-ヺ]{2}|会社|丁目|〒|\.jp\b")
TRADITIONAL_CHINESE_PATTERN = re.compile(r"\.(?:tw|hk)\b|\+ ?(?:886|852)|[臺號樓區縣經總]")
MAINLAND_PATTERN = re.compile(r"\.cn\b|\+ ?86")

load_converter = cache(OpenCC)


def restore_han_variants(layout: Layout) -> Layout:
    """Return `layout` with "辅" as "輔" if the card is Japanese or in traditional Chinese."""
    text = layout.folded_text
    if JAPANESE_PATTERN.search(text) and "公司" not in text:
        encoding, configurations = "cp932", ["s2t", "t2jp"]
    elif TRADITIONAL_CHINESE_PATTERN.search(text) and not MAINLAND_PATTERN.search(text):
        encoding, configurations = "cp950", ["s2tw"]
    else:
        return layout

    def convert_character(match: re.Match[str]) -> str:
        """A character that the language's own encoding holds is left as it is."""
        if match[0].encode(encoding, errors="ignore"):
            return match[0]
        variant = match[0]
        for configuration in configurations:
            variant = load_converter(configuration).convert(variant)
        return variant

    return layout.convert_text(lambda text: HAN_PATTERN.sub(convert_character, text))
