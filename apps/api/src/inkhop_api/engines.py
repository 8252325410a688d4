"""The choice, at start-up, between each job's model-server engine and its built-in one."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from functools import cache

from starlette.datastructures import State

from inkhop_api.chat.builtin_engine import BuiltinChatEngine
from inkhop_api.chat.engine import ChatEngine
from inkhop_api.config import Settings
from inkhop_api.extraction.builtin_engine import BuiltinExtractionEngine
from inkhop_api.extraction.engine import ExtractionEngine
from inkhop_api.model_server.chat import ModelChatEngine
from inkhop_api.model_server.client import ModelClient, open_model_client
from inkhop_api.model_server.extraction import ModelExtractionEngine
from inkhop_api.model_server.transcription import ModelTranscriptionEngine
from inkhop_api.model_server.translation import ModelTranslationEngine
from inkhop_api.transcription.builtin_engine import BuiltinTranscriptionEngine
from inkhop_api.transcription.engine import TranscriptionEngine
from inkhop_api.translation.builtin_engine import BuiltinTranslationEngine
from inkhop_api.translation.engine import TranslationEngine

# A built-in engine holds large models and takes no settings, so a process loads each one once.
load_builtin_extraction_engine = cache(BuiltinExtractionEngine)
load_builtin_translation_engine = cache(BuiltinTranslationEngine)
load_builtin_chat_engine = cache(BuiltinChatEngine)
load_builtin_transcription_engine = cache(BuiltinTranscriptionEngine)


def select_extraction_engine(client: ModelClient | None) -> ExtractionEngine:
    return ModelExtractionEngine(client) if client else load_builtin_extraction_engine()


def select_translation_engine(client: ModelClient | None, settings: Settings) -> TranslationEngine:
    if client:
        return ModelTranslationEngine(client, settings.model_languages)
    return load_builtin_translation_engine()


def select_chat_engine(client: ModelClient | None) -> ChatEngine:
    return ModelChatEngine(client) if client else load_builtin_chat_engine()


def select_transcription_engine(client: ModelClient | None) -> TranscriptionEngine:
    return ModelTranscriptionEngine(client) if client else load_builtin_transcription_engine()


@asynccontextmanager
async def attach_engines(state: State, settings: Settings) -> AsyncIterator[None]:
    """Store each job's engine in `state`, where the routes read it."""
    async with (
        open_model_client(
            settings.model_base_url, settings.model_name, settings.model_api_key
        ) as model_client,
        open_model_client(
            settings.transcription_base_url,
            settings.transcription_model_name,
            settings.transcription_api_key,
        ) as transcription_client,
    ):
        state.extraction_engine = select_extraction_engine(model_client)
        state.translation_engine = select_translation_engine(model_client, settings)
        state.chat_engine = select_chat_engine(model_client)
        state.transcription_engine = select_transcription_engine(transcription_client)
        yield
