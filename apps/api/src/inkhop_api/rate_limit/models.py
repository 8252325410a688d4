from datetime import datetime

from sqlalchemy import DateTime
from sqlalchemy.orm import Mapped, mapped_column

from inkhop_api.database import Base


class RateLimitCounter(Base):
    __tablename__ = "rate_limit_counters"

    # An HMAC of the route group and the install id or client address.
    key: Mapped[bytes] = mapped_column(primary_key=True)
    request_count: Mapped[int]
    expires_at: Mapped[datetime] = mapped_column(DateTime(timezone=True))
