"""Caches the catalogue's response body in each process, keyed on the database's revision."""

import gzip
import hashlib
from dataclasses import dataclass
from functools import lru_cache
from threading import Lock
from uuid import UUID

from sqlalchemy import select

from vanloom.catalogue.models import CatalogueRevision
from vanloom.catalogue.queries import load_items
from vanloom.catalogue.schemas import CatalogueResponse
from vanloom.database import Database, open_autocommit_connection

# After a change, one thread renders while the others wait for its result.
_render_lock = Lock()
_select_revision = select(CatalogueRevision.revision)


@dataclass(frozen=True)
class RenderedCatalogue:
    content_hash: str
    body: bytes
    gzip_body: bytes


def get_rendered_catalogue(database: Database) -> RenderedCatalogue:
    with open_autocommit_connection(database) as connection:
        revision = connection.scalar(_select_revision)
    with _render_lock:
        return _render_catalogue(database, revision)


# The second entry serves requests that read the previous revision.
@lru_cache(maxsize=2)
def _render_catalogue(database: Database, _revision: UUID | None) -> RenderedCatalogue:
    with database.begin() as session:
        items = load_items(session)
    body = CatalogueResponse(items=items).model_dump_json().encode()
    return RenderedCatalogue(hashlib.sha256(body).hexdigest(), body, gzip.compress(body))
