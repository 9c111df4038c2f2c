"""Creates and updates projects with optimistic concurrency."""

from typing import Any

from sqlalchemy import bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanloom.accounts.models import User
from vanloom.accounts.users import lock_active_user
from vanloom.database import Database, open_autocommit_connection
from vanloom.events.publisher import CHANNEL, encode_notification, publish_event
from vanloom.projects.errors import ProjectLimitError
from vanloom.projects.models import Project
from vanloom.projects.queries import (
    RESPONSE_COLUMNS,
    build_conflict_error,
    build_project_response,
    check_not_deleted,
    get_owned_project,
)
from vanloom.projects.schemas.document import ProjectDocument
from vanloom.projects.schemas.sync import ProjectRequest

MAX_PROJECT_COUNT = 200
PLAN_FIELDS = ("sizing", "cables", "cart_lines")

# Every autosave runs this, so one statement checks the account and version, writes and notifies.
_UPDATE_PROJECT = (
    update(Project)
    .where(
        Project.id == bindparam("project_id"),
        Project.user_id == bindparam("owner_id"),
        Project.version == func.coalesce(bindparam("base_version"), Project.version),
        Project.version < bindparam("new_version"),
        Project.deleted_at.is_(None),
        User.id == Project.user_id,
        ~User.deletion_requested,
    )
    .returning(*RESPONSE_COLUMNS, func.pg_notify(CHANNEL, bindparam("notification")))
)


def store_project(
    database: Database, user_id: str, project_id: str, request: ProjectRequest
) -> dict[str, Any]:
    if project := _update_project(database, user_id, project_id, request):
        return project
    with database.begin() as session:
        if project := _insert_project(session, user_id, project_id, request):
            return project
        return _acknowledge_retry_or_raise(session, user_id, project_id, request.mutation_id)


def _update_project(
    database: Database, user_id: str, project_id: str, request: ProjectRequest
) -> dict[str, Any] | None:
    parameters = {
        "project_id": project_id,
        "owner_id": user_id,
        "base_version": request.base_version,
        "new_version": request.version,
        "notification": encode_notification(user_id, "project", project_id),
        **_build_column_values(request),
    }
    with open_autocommit_connection(database) as connection:
        row = connection.execute(_UPDATE_PROJECT, parameters).first()
    return build_project_response(row) if row else None


def _insert_project(
    session: Session, user_id: str, project_id: str, request: ProjectRequest
) -> dict[str, Any] | None:
    lock_active_user(session, user_id)
    row = session.execute(
        insert(Project)
        .values(id=project_id, user_id=user_id, **_build_column_values(request))
        .on_conflict_do_nothing()
        .returning(*RESPONSE_COLUMNS)
    ).first()
    if row is None:
        return None
    _check_project_count(session, user_id)
    publish_event(session, user_id, "project", project_id)
    return build_project_response(row)


def _acknowledge_retry_or_raise(
    session: Session, user_id: str, project_id: str, mutation_id: str | None
) -> dict[str, Any]:
    project = get_owned_project(session, user_id, project_id)
    check_not_deleted(project)
    if mutation_id is None or mutation_id != project.mutation_id:
        raise build_conflict_error(project)
    return build_project_response(project)


def _build_column_values(request: ProjectRequest) -> dict[str, Any]:
    """The database engine's `json_serializer` encodes the Pydantic models, with camelCase keys."""
    return {
        "version": request.version,
        "mutation_id": request.mutation_id,
        "updated_at": request.updated_at,
        "document": {
            field.alias: getattr(request, name)
            for name, field in ProjectDocument.model_fields.items()
        },
        # Responses omit the plan, so a client that writes one back must not erase it.
        **{
            name: getattr(request, name) for name in PLAN_FIELDS if name in request.model_fields_set
        },
    }


def _check_project_count(session: Session, user_id: str) -> None:
    project_count = session.execute(
        select(func.count()).where(Project.user_id == user_id, Project.deleted_at.is_(None))
    ).scalar_one()
    if project_count > MAX_PROJECT_COUNT:
        raise ProjectLimitError(f"An account holds at most {MAX_PROJECT_COUNT} projects")
