"""Extraction without a model server: from the phone's text lines if they suffice, else by OCR."""

import time
from concurrent.futures import ThreadPoolExecutor
from dataclasses import replace

from inkhop_api.concurrency import WorkerPool
from inkhop_api.errors import InvalidInputError
from inkhop_api.extraction.barcodes.reader import read_barcode_extraction
from inkhop_api.extraction.barcodes.search import estimate_search_seconds
from inkhop_api.extraction.engine import ExtractionInput, RawExtraction
from inkhop_api.extraction.fast_path import PhoneExtraction, parse_text_lines
from inkhop_api.extraction.image import decode_jpeg
from inkhop_api.extraction.ocr.recognizer import TextRecognizer
from inkhop_api.extraction.parsing import parse_lines, parse_with_barcode, preload_parser_data

# A request may take 5 CPU seconds. This is what remains beside finding the lines and parsing them.
CPU_BUDGET_SECONDS = 3.4


class BuiltinExtractionEngine:
    def __init__(self) -> None:
        self._recognizer = TextRecognizer()
        self._ocr_pool = WorkerPool(thread_count=1, max_job_count=16)
        # A separate pool keeps the requests that need no OCR from queueing behind it.
        self._parsing_pool = WorkerPool(thread_count=2, max_job_count=64)
        # The barcode search uses the core that the OCR's sequential steps leave idle.
        self._barcode_executor = ThreadPoolExecutor(1)
        preload_parser_data()

    async def extract_field_values(self, extraction_input: ExtractionInput) -> RawExtraction:
        phone_result, spent_seconds = None, 0.0
        if extraction_input.text_lines:
            phone_result, spent_seconds = await self._parsing_pool.run_job(
                lambda: _parse_and_time_text_lines(extraction_input)
            )
        if phone_result and phone_result.is_sufficient:
            return phone_result.extraction

        extraction = await self._ocr_pool.run_job(
            lambda: self._read_image(extraction_input, spent_seconds)
        )
        if phone_result:
            return phone_result.reconcile_with(extraction)
        if extraction is None:
            raise InvalidInputError("no_text_found", "image contains no readable text")
        return extraction

    def _read_image(
        self, extraction_input: ExtractionInput, spent_seconds: float
    ) -> RawExtraction | None:
        context, kind_hint = extraction_input.context, extraction_input.kind_hint
        start_time = time.thread_time()
        image = decode_jpeg(extraction_input.jpeg_bytes)
        spent_seconds += time.thread_time() - start_time
        ocr_budget_seconds = CPU_BUDGET_SECONDS - estimate_search_seconds(image) - spent_seconds
        barcode_search = self._barcode_executor.submit(read_barcode_extraction, image, context)
        text = self._recognizer.recognize_text(image, budget_seconds=ocr_budget_seconds)
        if barcode := barcode_search.result():
            extraction = parse_with_barcode(text.lines, barcode, context, kind_hint)
        elif text.lines:
            extraction = parse_lines(text.lines, context, kind_hint)
        elif text.problem:
            extraction = RawExtraction(kind_hint or "document", {}, "", None)
        else:
            return None
        return replace(extraction, reading_problem=text.problem)


def _parse_and_time_text_lines(
    extraction_input: ExtractionInput,
) -> tuple[PhoneExtraction | None, float]:
    start_time = time.thread_time()
    return parse_text_lines(extraction_input), time.thread_time() - start_time
