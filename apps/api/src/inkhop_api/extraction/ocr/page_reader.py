"""Reads the lines of one photo in parallel, within a budget of CPU time."""

import time
from collections.abc import Callable, Sequence
from concurrent.futures import Executor
from functools import partial

from cv2.typing import MatLike

from inkhop_api.extraction.ocr.reading import Reading
from inkhop_api.extraction.ocr.text_box import TextBox

Readings = dict[TextBox, Reading]
ReadLine = Callable[[MatLike, TextBox], Reading]


class PageReader:
    def __init__(self, pixels: MatLike, executor: Executor, *, cpu_budget_seconds: float) -> None:
        self.pixels = pixels
        self.has_skipped_text = False
        self._executor = executor
        self._cpu_budget_seconds = cpu_budget_seconds
        self._cpu_seconds_by_line: list[float] = []

    def read_boxes(
        self, read_line: ReadLine, boxes: Sequence[TextBox], *, is_optional: bool = False
    ) -> Readings:
        """Read `boxes` in order until the budget is spent. An optional reading adds no text."""
        results = self._executor.map(partial(self._read_within_budget, read_line), boxes)
        readings = {box: reading for box, reading in zip(boxes, results, strict=True) if reading}
        if len(readings) < len(boxes) and not is_optional:
            self.has_skipped_text = True
        return readings

    def _read_within_budget(self, read_line: ReadLine, box: TextBox) -> Reading | None:
        if sum(self._cpu_seconds_by_line) >= self._cpu_budget_seconds:
            return None
        # Unlike the process's time or the clock's, a thread's time excludes other requests.
        start_time = time.thread_time()
        reading = read_line(self.pixels, box)
        self._cpu_seconds_by_line.append(time.thread_time() - start_time)
        return reading
