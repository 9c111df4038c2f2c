"""Creates and updates projects with optimistic concurrency."""

from typing import Any

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from vanloom.accounts.users import lock_active_user
from vanloom.events.publisher import publish_event
from vanloom.projects.errors import ProjectLimitError
from vanloom.projects.models import Project
from vanloom.projects.queries import (
    build_conflict_error,
    build_project_response,
    check_not_deleted,
    get_owned_project,
)
from vanloom.projects.schemas.document import ProjectDocument
from vanloom.projects.schemas.sync import ProjectRequest, ProjectResponse

MAX_PROJECT_COUNT = 200


def store_project(
    session: Session, user_id: str, project_id: str, request: ProjectRequest
) -> ProjectResponse:
    lock_active_user(session, user_id)
    values = _build_column_values(request)
    project = session.scalar(
        insert(Project)
        .values(id=project_id, user_id=user_id, **values)
        .on_conflict_do_nothing()
        .returning(Project)
    )
    if project is not None:
        _check_project_count(session, user_id)
    else:
        project = get_owned_project(session, user_id, project_id, for_update=True)
        check_not_deleted(project)
        if request.mutation_id is not None and request.mutation_id == project.mutation_id:
            return build_project_response(project)
        if request.version <= project.version or request.base_version not in (
            None,
            project.version,
        ):
            raise build_conflict_error(project)
        for name, value in values.items():
            setattr(project, name, value)
    publish_event(session, user_id, "project", project_id)
    return build_project_response(project)


def _build_column_values(request: ProjectRequest) -> dict[str, Any]:
    return {
        "version": request.version,
        "mutation_id": request.mutation_id,
        "updated_at": request.updated_at,
        "document": {name: getattr(request, name) for name in ProjectDocument.model_fields},
        "sizing": request.sizing,
        "cables": request.cables,
        "cart_lines": request.cart_lines,
    }


def _check_project_count(session: Session, user_id: str) -> None:
    project_count = session.execute(
        select(func.count()).where(Project.user_id == user_id, Project.deleted_at.is_(None))
    ).scalar_one()
    if project_count > MAX_PROJECT_COUNT:
        raise ProjectLimitError(f"An account holds at most {MAX_PROJECT_COUNT} projects")
