"""What the handlers of field and text questions share."""

DATE_FIELDS = frozenset({"date", "dueDate", "start", "end", "boardingTime", "expiryDate"})
# Words for the capture itself, which do not change what a question asks for.
SUBJECT_KEYWORDS = (
    "event|concert|party|meeting|dinner|flight|plane|receipt|bill|invoice|menu|sign|label|document"
)
