from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query
from fastapi.concurrency import run_in_threadpool

from vanloom.auth.dependencies import CurrentUserDep, TokenClaimsDep
from vanloom.auth.errors import UnauthorizedError
from vanloom.dependencies import DatabaseDep
from vanloom.errors import FieldError, NotFoundError, ValidationFailedError, describe_errors
from vanloom.projects.deletion import replace_with_tombstone
from vanloom.projects.errors import ProjectDeletedError, ProjectLimitError, VersionConflictError
from vanloom.projects.queries import (
    build_project_response,
    check_not_deleted,
    get_owned_project,
    load_project_list,
)
from vanloom.projects.saving import store_project
from vanloom.projects.schemas.sync import ProjectListResponse, ProjectRequest, ProjectResponse
from vanloom.schemas import Identifier

router = APIRouter(
    prefix="/projects", tags=["projects"], responses=describe_errors(UnauthorizedError)
)


@router.get("")
def list_projects(user: CurrentUserDep, database: DatabaseDep) -> ProjectListResponse:
    """List the user's projects, last edited first, and the ids of the deleted ones."""
    with database.begin() as session:
        return load_project_list(session, user.id)


@router.get("/{project_id}", responses=describe_errors(NotFoundError, ProjectDeletedError))
def get_project(
    project_id: Identifier, user: CurrentUserDep, database: DatabaseDep
) -> ProjectResponse:
    with database.begin() as session:
        project = get_owned_project(session, user.id, project_id)
    check_not_deleted(project)
    return build_project_response(project)


@router.put(
    "/{project_id}",
    responses=describe_errors(
        NotFoundError,
        VersionConflictError,
        ProjectDeletedError,
        ValidationFailedError,
        ProjectLimitError,
    ),
)
async def save_project(
    project_id: Identifier, body: ProjectRequest, claims: TokenClaimsDep, database: DatabaseDep
) -> ProjectResponse:
    """Create the project, or replace it if the stored version equals `baseVersion`."""
    if body.id not in (None, project_id):
        message = f"must equal the id in the path ({project_id}), got {body.id}"
        raise ValidationFailedError(FieldError(field="id", message=message))
    # A synchronous handler would take a second thread switch to validate its response.
    return await run_in_threadpool(store_project, database, claims.user_id, project_id, body)


@router.delete(
    "/{project_id}",
    status_code=HTTPStatus.NO_CONTENT,
    responses=describe_errors(NotFoundError, VersionConflictError),
)
def delete_project(
    project_id: Identifier,
    user: CurrentUserDep,
    database: DatabaseDep,
    base_version: Annotated[int | None, Query(alias="baseVersion")] = None,
) -> None:
    """Delete the project; with `baseVersion`, only if the stored version equals it."""
    with database.begin() as session:
        replace_with_tombstone(session, user.id, project_id, base_version)
