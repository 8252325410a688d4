"""Reads the lines of one photo in parallel, within a budget of work.

Work is estimated from the sizes of the networks' inputs, in CPU seconds of the machine in
docs/benchmarks.md. It is not timed, so a photo gives the same text on a slow or busy host.
"""

from collections.abc import Callable
from concurrent.futures import Executor
from functools import partial

from cv2.typing import MatLike

from inkhop_api.extraction.ocr.reading import Reading
from inkhop_api.extraction.ocr.text_box import TextBox, limit_total_length

# The work of a network's run that does not depend on the size of its input.
RUN_OVERHEAD_SECONDS = 0.0015
# For each line height of length, if a reader runs twice on the line.
MAX_SECONDS_PER_LENGTH = 0.007
# What the first readings leave to the optional ones, so that a dense page's title has its accents.
OPTIONAL_RESERVE_SECONDS = 0.2

Readings = dict[TextBox, Reading]
ReadLine = Callable[["PageReader", TextBox], Reading]


class PageReader:
    def __init__(self, pixels: MatLike, executor: Executor, *, budget_seconds: float) -> None:
        self.pixels = pixels
        self.has_skipped_text = False
        self._executor = executor
        self._budget_seconds = budget_seconds
        self._seconds_by_run: list[float] = []

    def record_work(self, seconds: float) -> None:
        """Charge one run of a network to the budget."""
        self._seconds_by_run.append(RUN_OVERHEAD_SECONDS + seconds)

    def read_boxes(
        self, read_line: ReadLine, boxes: list[TextBox], *, is_optional: bool = False
    ) -> Readings:
        """Read the prefix of `boxes` that the budget allows. An optional reading adds no text."""
        limit_seconds = self._budget_seconds - (0 if is_optional else OPTIONAL_RESERVE_SECONDS)
        readings: Readings = {}
        while unread_boxes := boxes[len(readings) :]:
            remaining_seconds = limit_seconds - sum(self._seconds_by_run)
            if remaining_seconds <= 0:
                self.has_skipped_text |= not is_optional
                break
            batch = limit_total_length(unread_boxes, remaining_seconds / MAX_SECONDS_PER_LENGTH)
            readings |= self._read_batch(read_line, batch)
        return readings

    def _read_batch(self, read_line: ReadLine, boxes: list[TextBox]) -> Readings:
        """The longest lines start first, so that the threads finish together."""
        queue = sorted(boxes, key=lambda box: box.aspect_ratio, reverse=True)
        readings = dict(
            zip(queue, self._executor.map(partial(read_line, self), queue), strict=True)
        )
        return {box: readings[box] for box in boxes}
