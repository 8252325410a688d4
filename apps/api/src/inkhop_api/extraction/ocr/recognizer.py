from PIL.Image import Image
from rapidocr import RapidOCR

from inkhop_api.extraction.line import Line
from inkhop_api.extraction.schemas import BoundingBox


class TextRecognizer:
    def __init__(self) -> None:
        self._ocr = RapidOCR(params={"Global.log_level": "error"})

    def recognize_lines(self, image: Image) -> list[Line]:
        output = self._ocr(image)
        if output.txts is None:
            return []
        lines = []
        for corners, text, confidence in zip(output.boxes, output.txts, output.scores, strict=True):
            (left, top), (right, bottom) = (
                corners.min(axis=0).tolist(),
                corners.max(axis=0).tolist(),
            )
            region = BoundingBox(
                x=left / image.width,
                y=top / image.height,
                width=(right - left) / image.width,
                height=(bottom - top) / image.height,
            )
            lines.append(Line(text, left, top, right, bottom, region, confidence))
        return lines
