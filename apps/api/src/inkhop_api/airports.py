"""The route through which a card's time zones and title follow an edited airport."""

from typing import Annotated

from pydantic import Field
from typing_extensions import TypeAliasType

from inkhop_api.errors import describe_errors
from inkhop_api.extraction.tickets.airports import load_airports
from inkhop_api.rate_limit.routing import create_limited_router
from inkhop_api.schemas import ApiModel

REQUESTS_PER_MINUTE = 60
MAX_CODE_COUNT = 10

AirportCode = TypeAliasType("AirportCode", Annotated[str, Field(pattern=r"^[A-Z]{3}$")])


class Airport(ApiModel):
    name: str
    city: str
    time_zone: str


class AirportsRequest(ApiModel):
    codes: list[AirportCode] = Field(max_length=MAX_CODE_COUNT)


class AirportsReply(ApiModel):
    airports: dict[str, Airport]


router = create_limited_router("airports", lambda _settings: REQUESTS_PER_MINUTE)


@router.post("/airports", responses=describe_errors(400, 401, 408, 413, 422, 429, 503))
def find_airports(body: AirportsRequest) -> AirportsReply:
    """Look up airports by their IATA codes. The reply leaves out an unknown code."""
    airports = {
        code: Airport(name=airport.name, city=airport.city, time_zone=airport.time_zone)
        for code in body.codes
        if (airport := load_airports().get(code))
    }
    return AirportsReply(airports=airports)
