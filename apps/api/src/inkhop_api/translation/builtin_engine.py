"""Translation without a model server: a glossary of dishes and signs."""

from collections.abc import Sequence

from inkhop_api.concurrency import WorkerPool
from inkhop_api.errors import InvalidInputError
from inkhop_api.language_detection import load_language_identifier
from inkhop_api.translation.identification import SegmentedBlock, identify_language, segment_blocks
from inkhop_api.translation.languages import LANGUAGES, LANGUAGES_BY_CODE, Language
from inkhop_api.translation.phrase_index import load_phrase_index
from inkhop_api.translation.rendering import translate_block
from inkhop_api.translation.schemas import TranslatedBlock, TranslateReply, TranslateRequest

MAX_MULTILINGUAL_BLOCK_LENGTH = 100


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
    source_code = identify_language(blocks) or request.source_lang
    if source_code and source_code not in LANGUAGES_BY_CODE:
        raise InvalidInputError(
            "unsupported_language", "the language of blocks is not listed by /languages"
        )

    target = LANGUAGES_BY_CODE[request.target_lang]
    is_menu = sum(block.menu_evidence for block in blocks) > 0
    translations = [
        find_target_text(text, block, target, is_menu=is_menu)
        or translate_multilingual_block(text, target)
        for text, block in zip(request.blocks, blocks, strict=True)
    ]
    return TranslateReply(
        blocks=[
            TranslatedBlock(source=text, target=translation or text)
            for text, translation in zip(request.blocks, translations, strict=True)
        ],
        declined_indexes=[index for index, text in enumerate(translations) if text is None],
        source_lang=source_code,
        is_approximate=True,
    )


def find_target_text(
    text: str, block: SegmentedBlock, target: Language, *, is_menu: bool
) -> str | None:
    """Return the translation of `block`, its `text` if it needs none, or None to decline it."""
    is_in_target = block.language is target and identify_language([block]) == target.code
    if is_in_target or block.word_count == 0:
        return text
    return translate_block(block, target, is_menu=is_menu)


def translate_multilingual_block(text: str, target: Language) -> str | None:
    """Translate a sign that repeats its message in another language on each line."""
    if "\n" not in text or len(text) > MAX_MULTILINGUAL_BLOCK_LENGTH:
        return None
    lines = [segment_blocks([line])[0] for line in text.splitlines()]
    translations = [find_target_text(line.text, line, target, is_menu=False) for line in lines]
    meanings = {translation and translation.casefold() for translation in translations}
    return translations[0] if len(meanings) == 1 else None
