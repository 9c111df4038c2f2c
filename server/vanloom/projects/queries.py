from typing import Any

from sqlalchemy import Row, select
from sqlalchemy.orm import Session

from vanloom.errors import NotFoundError
from vanloom.projects.errors import ProjectDeletedError, VersionConflictError
from vanloom.projects.models import Project
from vanloom.projects.schemas.sync import ProjectMetadata

# Omits the uploaded plan, which is most of a row's size and which the app recomputes.
RESPONSE_COLUMNS = (
    Project.id,
    Project.user_id,
    Project.version,
    Project.updated_at,
    Project.document,
    Project.schematic_unlocked,
    Project.ordered_lines,
    Project.ordered_cables,
)


def get_owned_project(
    session: Session, user_id: str, project_id: str, *, for_update: bool = False
) -> Project:
    """Return the user's project or its tombstone. Another user's project is not found."""
    statement = select(Project).where(Project.id == project_id, Project.user_id == user_id)
    project = session.scalar(statement.with_for_update() if for_update else statement)
    if project is None:
        raise NotFoundError(f"Project {project_id} was not found")
    return project


def check_not_deleted(project: Project) -> None:
    if project.deleted_at is not None:
        raise ProjectDeletedError(f"Project {project.id} was deleted")


def load_project_list(session: Session, user_id: str) -> dict[str, Any]:
    projects = session.execute(
        select(*RESPONSE_COLUMNS, Project.deleted_at)
        .where(Project.user_id == user_id)
        .order_by(Project.updated_at.desc(), Project.id)
    ).all()
    return {
        "items": [
            build_project_response(project) for project in projects if not project.deleted_at
        ],
        "deletedIds": [project.id for project in projects if project.deleted_at],
    }


def build_project_response(project: Project | Row[Any]) -> dict[str, Any]:
    """Return a `ProjectResponse` as a dict, without validating the stored document again.

    Validation would take most of the time that a full account's list needs.
    """
    metadata = ProjectMetadata.model_validate(project, from_attributes=True)
    return {**project.document, **metadata.model_dump()}


def build_conflict_error(project: Project) -> VersionConflictError:
    return VersionConflictError(
        f"The stored version of project {project.id} is {project.version}:"
        " baseVersion must equal it, and a new version must exceed it",
        project=build_project_response(project),
    )
