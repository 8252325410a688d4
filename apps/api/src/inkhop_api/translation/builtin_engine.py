"""Translation without a model server: phrase look-ups in the lexicon."""

import csv
from collections.abc import Sequence
from pathlib import Path

from inkhop_api.translation.schemas import TranslatedBlock, TranslateReply, TranslateRequest

LANGUAGES = ("en", "es", "fr", "de", "it", "pt", "nl", "ja", "zh")


class BuiltinTranslationEngine:
    def __init__(self) -> None:
        self._rows_by_phrase = {
            phrase.casefold(): row
            for path in (Path(__file__).parent / "data").glob("*.csv")
            for row in csv.DictReader(path.read_text("utf-8").splitlines(), delimiter="|")
            for phrase in row.values()
        }

    def get_target_languages(self) -> Sequence[str]:
        return LANGUAGES

    async def translate_blocks(self, request: TranslateRequest) -> TranslateReply:
        blocks = []
        for source in request.blocks:
            row = self._rows_by_phrase.get(source.casefold(), {})
            target = row.get(request.target_lang, source)
            blocks.append(TranslatedBlock(source=source, target=target))
        return TranslateReply(blocks=blocks, source_lang=request.source_lang, is_approximate=True)
