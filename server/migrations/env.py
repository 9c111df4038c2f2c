from importlib import import_module

from alembic import context

from vanloom.database import Base, create_database_engine
from vanloom.settings import DatabaseSettings, load_settings

# Importing the application registers every model with `Base.metadata`.
import_module("vanloom.app")

database_url = (
    context.config.attributes.get("database_url") or load_settings(DatabaseSettings).database_url
)
engine = create_database_engine(database_url)
with engine.begin() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        # Celery's development broker creates its own tables.
        include_name=lambda name, _type, _parents: not str(name).startswith("kombu_"),
    )
    context.run_migrations()
engine.dispose()
