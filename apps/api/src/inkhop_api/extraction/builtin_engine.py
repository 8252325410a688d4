"""Extraction without a model server: text lines, layout, kind, then that kind's parser."""

from inkhop_api.concurrency import WorkerPool
from inkhop_api.errors import InvalidInputError
from inkhop_api.extraction.engine import ExtractionInput, RawExtraction
from inkhop_api.extraction.image import decode_jpeg
from inkhop_api.extraction.ocr.recognizer import TextRecognizer
from inkhop_api.extraction.parsing import parse_lines


class BuiltinExtractionEngine:
    def __init__(self) -> None:
        self._recognizer = TextRecognizer()
        self._worker_pool = WorkerPool(thread_count=1, max_job_count=16)

    async def extract_candidates(self, extraction_input: ExtractionInput) -> RawExtraction:
        return await self._worker_pool.run_job(lambda: self._read_image(extraction_input))

    def _read_image(self, extraction_input: ExtractionInput) -> RawExtraction:
        lines = self._recognizer.recognize_lines(decode_jpeg(extraction_input.jpeg_bytes))
        if not lines:
            raise InvalidInputError("no_text_found", "image contains no readable text")
        return parse_lines(lines, extraction_input.context, extraction_input.kind_hint)
