from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from starlette.datastructures import State

from inkhop_api.config import Settings
from inkhop_api.model_server.chat import ModelChatEngine
from inkhop_api.model_server.client import open_model_client
from inkhop_api.model_server.extraction import ModelExtractionEngine
from inkhop_api.model_server.transcription import ModelTranscriptionEngine
from inkhop_api.model_server.translation import ModelTranslationEngine


@asynccontextmanager
async def attach_model_engines(state: State, settings: Settings) -> AsyncIterator[None]:
    """Store in `state` the engine of each job that has a model server in `settings`."""
    async with (
        open_model_client(
            settings.model_base_url, settings.model_name, settings.model_api_key
        ) as client,
        open_model_client(
            settings.transcription_base_url,
            settings.transcription_model_name,
            settings.transcription_api_key,
        ) as transcription_client,
    ):
        if client:
            state.extraction_engine = ModelExtractionEngine(client)
            state.translation_engine = ModelTranslationEngine(client, settings.model_languages)
            state.chat_engine = ModelChatEngine(client)
        if transcription_client:
            state.transcription_engine = ModelTranscriptionEngine(transcription_client)
        yield
