"""The search of an image for barcodes, within a budget of CPU time."""

import math
import time
from collections.abc import Iterator
from itertools import product

import zxingcpp
from PIL.Image import Image

ALL_FORMATS = "QRCode,PDF417,Aztec,DataMatrix"
# The search for this format alone takes a seventh of the time.
QR_FORMAT = "QRCode"
SEARCH_CPU_BUDGET_SECONDS = 0.5
MAX_CPU_SECONDS_PER_PIXEL = 1e-7
# One search cannot be interrupted, and on noise its time grows faster than the area. A tile holds
# a whole photo from the app. A code that is wider than the overlap is found in the reduced image.
TILE_SIDE = 1600
TILE_OVERLAP = 400


def estimate_search_seconds(image: Image) -> float:
    """Return about the most CPU time that `find_barcode_payloads` takes."""
    return min(MAX_CPU_SECONDS_PER_PIXEL * image.width * image.height, SEARCH_CPU_BUDGET_SECONDS)


def find_barcode_payloads(image: Image, format_names: str = ALL_FORMATS) -> Iterator[str]:
    formats = zxingcpp.barcode_formats_from_str(format_names)
    deadline = time.thread_time() + SEARCH_CPU_BUDGET_SECONDS
    for view in _generate_views(image.convert("L")):
        barcodes = zxingcpp.read_barcodes(view, formats, text_mode=zxingcpp.TextMode.Plain)
        yield from (barcode.text for barcode in barcodes)
        if time.thread_time() >= deadline:
            return


def _generate_views(image: Image) -> Iterator[Image]:
    """Yield `image` reduced to fit a tile, then its tiles at full resolution, for small codes."""
    reduction_factor = math.ceil(max(image.size) / TILE_SIDE)
    yield image.reduce(reduction_factor)
    if reduction_factor == 1:
        return
    offsets = (
        range(0, max(side - TILE_OVERLAP, 1), TILE_SIDE - TILE_OVERLAP) for side in image.size
    )
    for left, top in product(*offsets):
        right, bottom = min(left + TILE_SIDE, image.width), min(top + TILE_SIDE, image.height)
        yield image.crop((left, top, right, bottom))
