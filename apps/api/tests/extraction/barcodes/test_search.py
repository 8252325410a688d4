import pytest
import zxingcpp
from PIL import Image

from inkhop_api.extraction.barcodes.search import find_barcode_payloads

PAYLOAD = "MECARD:N:Sample,Ada;TEL:5550142;;"


def draw_small_code(position):
    code = zxingcpp.create_barcode(PAYLOAD, zxingcpp.BarcodeFormat.QRCode)
    photo = Image.new("L", (4000, 3000), "white")
    photo.paste(Image.fromarray(code.to_image(scale=2)), position)
    return photo


@pytest.mark.parametrize("position", [(0, 0), (1570, 1570), (3920, 2920)])
def test_a_small_code_is_found_anywhere_in_a_large_photo(position):
    assert PAYLOAD in find_barcode_payloads(draw_small_code(position))


def test_the_search_stops_when_its_cpu_budget_is_spent(monkeypatch):
    monkeypatch.setattr("inkhop_api.extraction.barcodes.search.SEARCH_CPU_BUDGET_SECONDS", 0)

    assert list(find_barcode_payloads(draw_small_code((3920, 2920)))) == []
