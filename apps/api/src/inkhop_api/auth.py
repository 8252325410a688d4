"""Identification of an app installation by its X-Install-Id header."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import APIKeyHeader

from inkhop_api.errors import UnauthorizedError

install_id_header = APIKeyHeader(name="X-Install-Id", scheme_name="InstallId", auto_error=False)


async def get_install_id(header_value: Annotated[str | None, Depends(install_id_header)]) -> UUID:
    try:
        return UUID(header_value or "")
    except ValueError:
        raise UnauthorizedError("invalid_install_id", "X-Install-Id must be a UUID") from None


InstallId = Annotated[UUID, Depends(get_install_id)]
