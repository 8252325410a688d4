"""The choice, at start-up, between each job's model-server engine and its built-in one."""

from collections.abc import AsyncIterator, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from functools import cache

from starlette.datastructures import State

from inkhop_api.chat.builtin_engine import BuiltinChatEngine
from inkhop_api.chat.engine import ChatEngine
from inkhop_api.config import Settings
from inkhop_api.extraction.builtin_engine import BuiltinExtractionEngine
from inkhop_api.extraction.engine import ExtractionEngine
from inkhop_api.transcription.builtin_engine import BuiltinTranscriptionEngine
from inkhop_api.transcription.engine import TranscriptionEngine
from inkhop_api.translation.builtin_engine import BuiltinTranslationEngine
from inkhop_api.translation.engine import TranslationEngine

# A built-in engine holds large models and takes no settings, so a process loads each one once.
load_builtin_extraction_engine: Callable[[], ExtractionEngine] = cache(BuiltinExtractionEngine)
load_builtin_translation_engine: Callable[[], TranslationEngine] = cache(BuiltinTranslationEngine)
load_builtin_chat_engine: Callable[[], ChatEngine] = cache(BuiltinChatEngine)
load_builtin_speech_engine: Callable[[], TranscriptionEngine] = cache(BuiltinTranscriptionEngine)


@asynccontextmanager
async def attach_engines(state: State, settings: Settings) -> AsyncIterator[None]:
    """Store each job's engine in `state`, where the routes read it."""
    if not settings.model_base_url:
        state.extraction_engine = load_builtin_extraction_engine()
        state.translation_engine = load_builtin_translation_engine()
        state.chat_engine = load_builtin_chat_engine()
    if not settings.transcription_base_url:
        state.transcription_engine = load_builtin_speech_engine()

    async with AsyncExitStack() as exit_stack:
        if settings.model_base_url or settings.transcription_base_url:
            # Importing the openai package takes memory that most servers have no use for.
            from inkhop_api.model_server.engines import attach_model_engines

            await exit_stack.enter_async_context(attach_model_engines(state, settings))
        yield
