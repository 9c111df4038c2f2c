from sqlalchemy.orm import Session

from vanloom.database import get_utc_now
from vanloom.events.publisher import publish_event
from vanloom.projects.queries import build_conflict_error, get_owned_project


def replace_with_tombstone(
    session: Session, user_id: str, project_id: str, base_version: int | None
) -> None:
    """Erase the content and keep the id, so that a stale device cannot restore the project."""
    project = get_owned_project(session, user_id, project_id, for_update=True)
    if project.deleted_at is not None:
        return
    if base_version is not None and base_version != project.version:
        raise build_conflict_error(project)
    project.deleted_at = get_utc_now()
    project.document = {}
    project.sizing = None
    project.cables = []
    project.cart_lines = []
    publish_event(session, user_id, "project", project_id)
