"""What the handlers of field and text questions share."""

DATE_FIELDS = frozenset({"date", "start", "end", "expiryDate"})
# Words for the capture itself, which do not change what a question asks for.
SUBJECT_KEYWORDS = (
    "event|concert|party|meeting|dinner|flight|plane|receipt|menu|sign|label|document"
)
