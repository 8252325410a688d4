"""Translation without a model server: phrase by phrase, from the lexicon."""

from collections.abc import Sequence

from inkhop_api.concurrency import WorkerPool
from inkhop_api.errors import InvalidInputError
from inkhop_api.language_detection import load_language_identifier
from inkhop_api.translation.identification import (
    find_main_language,
    is_unsupported_language,
    segment_blocks,
)
from inkhop_api.translation.languages import LANGUAGES, LANGUAGES_BY_CODE
from inkhop_api.translation.phrase_index import load_phrase_index
from inkhop_api.translation.rendering import translate_block
from inkhop_api.translation.schemas import TranslatedBlock, TranslateReply, TranslateRequest
from inkhop_api.translation.senses import measure_menu_evidence


class BuiltinTranslationEngine:
    def __init__(self) -> None:
        for language in LANGUAGES:
            load_phrase_index(language)
        load_language_identifier()
        # The second thread serves live frames while the first works on a large request.
        self._worker_pool = WorkerPool(thread_count=2, max_job_count=256)

    def get_target_languages(self) -> Sequence[str]:
        return list(LANGUAGES_BY_CODE)

    async def translate_blocks(self, request: TranslateRequest) -> TranslateReply:
        return await self._worker_pool.run_job(lambda: translate_request(request))


def translate_request(request: TranslateRequest) -> TranslateReply:
    if request.source_lang and request.source_lang not in LANGUAGES_BY_CODE:
        raise InvalidInputError("unsupported_language", "sourceLang is not listed by /languages")
    hint = LANGUAGES_BY_CODE[request.source_lang] if request.source_lang else None
    blocks = segment_blocks(request.blocks, hint)
    if is_unsupported_language(blocks):
        raise InvalidInputError(
            "unsupported_language", "the language of blocks is not listed by /languages"
        )

    target = LANGUAGES_BY_CODE[request.target_lang]
    is_menu = sum(map(measure_menu_evidence, blocks)) > 0
    source = find_main_language(blocks) or hint
    return TranslateReply(
        blocks=[
            TranslatedBlock(
                source=text, target=translate_block(block, target, is_menu=is_menu) or text
            )
            for text, block in zip(request.blocks, blocks, strict=True)
        ],
        source_lang=source.code if source else None,
        is_approximate=True,
    )
