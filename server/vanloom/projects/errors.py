from vanloom.errors import ApiError, ErrorResponse
from vanloom.projects.schemas.sync import ProjectResponse


class VersionConflictResponse(ErrorResponse):
    project: ProjectResponse


class VersionConflictError(ApiError):
    status_code = 409
    code = "version_conflict"
    response_schema = VersionConflictResponse


class ProjectDeletedError(ApiError):
    status_code = 410
    code = "project_deleted"


class ProjectLimitError(ApiError):
    status_code = 422
    code = "project_limit_reached"
