"""The choice, at start-up, between each job's model-server engine and its built-in one."""

from collections.abc import AsyncIterator, Callable
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass
from functools import cache, partial
from typing import Annotated, TypeVar

from fastapi import Depends, Request

from inkhop_api.chat.builtin_engine import BuiltinChatEngine
from inkhop_api.chat.engine import ChatEngine
from inkhop_api.config import Job, Settings
from inkhop_api.extraction.builtin_engine import BuiltinExtractionEngine
from inkhop_api.extraction.engine import ExtractionEngine
from inkhop_api.model_server.chat import ModelChatEngine
from inkhop_api.model_server.client import ModelClient
from inkhop_api.model_server.extraction import ModelExtractionEngine
from inkhop_api.model_server.transcription import ModelTranscriptionEngine
from inkhop_api.model_server.translation import ModelTranslationEngine
from inkhop_api.transcription.builtin_engine import BuiltinTranscriptionEngine
from inkhop_api.transcription.engine import TranscriptionEngine
from inkhop_api.translation.builtin_engine import BuiltinTranslationEngine
from inkhop_api.translation.engine import TranslationEngine

EngineT = TypeVar("EngineT")

# A built-in engine holds large models and takes no settings, so a process loads each one once.
load_builtin_extraction_engine: Callable[[], ExtractionEngine] = cache(BuiltinExtractionEngine)
load_builtin_translation_engine: Callable[[], TranslationEngine] = cache(BuiltinTranslationEngine)


@dataclass(frozen=True)
class Engines:
    extraction: ExtractionEngine
    translation: TranslationEngine
    chat: ChatEngine
    transcription: TranscriptionEngine


@asynccontextmanager
async def open_engines(settings: Settings) -> AsyncIterator[Engines]:
    async def open_engine(
        job: Job,
        create_builtin_engine: Callable[[], EngineT],
        create_model_engine: Callable[[ModelClient], EngineT],
    ) -> EngineT:
        if server := settings.get_model_server(job):
            # The openai package takes 20 MB, so only a process that uses it imports it.
            from inkhop_api.model_server.openai_client import open_model_client

            client = await exit_stack.enter_async_context(open_model_client(server))
            return create_model_engine(client)
        return create_builtin_engine()

    async with AsyncExitStack() as exit_stack:
        yield Engines(
            await open_engine("extraction", load_builtin_extraction_engine, ModelExtractionEngine),
            await open_engine(
                "translation",
                load_builtin_translation_engine,
                partial(ModelTranslationEngine, target_languages=settings.model_languages),
            ),
            await open_engine("chat", BuiltinChatEngine, ModelChatEngine),
            await open_engine(
                "transcription", BuiltinTranscriptionEngine, ModelTranscriptionEngine
            ),
        )


async def get_engines(request: Request) -> Engines:
    engines: Engines = request.app.state.engines
    return engines


EnginesDependency = Annotated[Engines, Depends(get_engines)]
