from alembic import context
from sqlalchemy import NullPool, create_engine

from inkhop_api.config import DatabaseSettings, load_settings
from inkhop_api.database import parse_database_url
from inkhop_api.rate_limit.models import RateLimitCounter

settings = load_settings(DatabaseSettings)
database = create_engine(parse_database_url(settings.database_url), poolclass=NullPool)

with database.connect() as connection:
    context.configure(connection=connection, target_metadata=RateLimitCounter.metadata)
    with context.begin_transaction():
        context.run_migrations()
