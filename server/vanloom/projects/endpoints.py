from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic_core import to_json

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
from vanloom.projects.route import ProjectRoute
from vanloom.projects.saving import store_project
from vanloom.projects.schemas.sync import ProjectListResponse, ProjectRequest, ProjectResponse
from vanloom.schemas import Identifier

router = APIRouter(
    prefix="/projects",
    tags=["projects"],
    route_class=ProjectRoute,
    responses=describe_errors(UnauthorizedError),
)


@router.get("", response_model=ProjectListResponse)
def list_projects(user: CurrentUserDep, database: DatabaseDep) -> Response:
    """List the user's projects, last edited first, and the ids of the deleted ones."""
    with database.begin() as session:
        project_list = load_project_list(session, user.id)
    return _encode_response(project_list)


@router.get(
    "/{project_id}",
    response_model=ProjectResponse,
    responses=describe_errors(NotFoundError, ProjectDeletedError),
)
def get_project(project_id: Identifier, user: CurrentUserDep, database: DatabaseDep) -> Response:
    with database.begin() as session:
        project = get_owned_project(session, user.id, project_id)
    check_not_deleted(project)
    return _encode_response(build_project_response(project))


@router.put(
    "/{project_id}",
    response_model=ProjectResponse,
    responses=describe_errors(
        NotFoundError,
        VersionConflictError,
        ProjectDeletedError,
        ValidationFailedError,
        ProjectLimitError,
    ),
)
def save_project(
    project_id: Identifier, body: ProjectRequest, claims: TokenClaimsDep, database: DatabaseDep
) -> Response:
    """Create the project, or replace it if the stored version equals `baseVersion`."""
    if body.id not in (None, project_id):
        message = f"must equal the id in the path ({project_id}), got {body.id}"
        raise ValidationFailedError(FieldError(field="id", message=message))
    return _encode_response(store_project(database, claims.user_id, project_id, body))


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


def _encode_response(body: object) -> Response:
    return Response(to_json(body), media_type="application/json")
