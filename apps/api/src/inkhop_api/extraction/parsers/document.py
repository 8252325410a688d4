from inkhop_api.extraction.engine import Candidate, CaptureContext, FieldCandidates
from inkhop_api.extraction.layout import Layout

BASE_SCORE = 0.4


def score_document(layout: Layout, context: CaptureContext) -> float:
    return BASE_SCORE


def parse_document(layout: Layout, context: CaptureContext) -> FieldCandidates:
    title_line = max(layout.lines, key=lambda line: line.height)
    body_rows = [row.text for row in layout.rows if row.lines != [title_line]]
    return {
        "title": Candidate(title_line.text, title_line.region),
        "body": Candidate("\n".join(body_rows)),
    }
