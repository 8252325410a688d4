"""Every capture kind. The order has no effect on classification."""

from inkhop_api.extraction.kinds.bill.definition import BILL
from inkhop_api.extraction.kinds.boarding_pass.definition import BOARDING_PASS
from inkhop_api.extraction.kinds.booking.definition import BOOKING
from inkhop_api.extraction.kinds.business_card.definition import BUSINESS_CARD
from inkhop_api.extraction.kinds.chat_screenshot.definition import CHAT_SCREENSHOT
from inkhop_api.extraction.kinds.document.definition import DOCUMENT, WHITEBOARD
from inkhop_api.extraction.kinds.label.definition import LABEL
from inkhop_api.extraction.kinds.medicine.definition import MEDICINE
from inkhop_api.extraction.kinds.menu.definition import MENU
from inkhop_api.extraction.kinds.poster.definition import POSTER
from inkhop_api.extraction.kinds.receipt.definition import RECEIPT
from inkhop_api.extraction.kinds.schedule.definition import SCHEDULE
from inkhop_api.extraction.kinds.sign.definition import SIGN
from inkhop_api.extraction.kinds.wifi.definition import WIFI

KINDS = {
    kind.name: kind
    for kind in (
        BILL,
        BOARDING_PASS,
        BOOKING,
        BUSINESS_CARD,
        CHAT_SCREENSHOT,
        DOCUMENT,
        LABEL,
        MEDICINE,
        MENU,
        POSTER,
        RECEIPT,
        SCHEDULE,
        SIGN,
        WHITEBOARD,
        WIFI,
    )
}
