from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path, Request, Response

from vanloom.catalogue.images import IMAGE_KEY_PATTERN, IMAGE_MEDIA_TYPE
from vanloom.catalogue.queries import IMAGE_PATH
from vanloom.catalogue.rendering import get_rendered_catalogue
from vanloom.catalogue.schemas import CatalogueResponse
from vanloom.dependencies import DatabaseDep
from vanloom.errors import NotFoundError, describe_errors
from vanloom.storage.dependencies import StorageDep

router = APIRouter(tags=["catalogue"])


@router.get(
    "/catalogue",
    response_model=CatalogueResponse,
    responses={304: {"description": "`If-None-Match` names the current ETag"}},
)
def get_catalogue(request: Request, database: DatabaseDep) -> Response:
    """List every item on sale, with its current price and stock."""
    catalogue = get_rendered_catalogue(database)
    headers = {
        # Weak, because the plain and compressed bodies share it.
        "ETag": f'W/"{catalogue.content_hash}"',
        "Cache-Control": "no-cache",
        "Vary": "Accept-Encoding",
    }
    if catalogue.content_hash in request.headers.get("If-None-Match", ""):
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)
    body = catalogue.body
    if "gzip" in request.headers.get("Accept-Encoding", ""):
        body = catalogue.gzip_body
        headers["Content-Encoding"] = "gzip"
    return Response(body, headers=headers, media_type="application/json")


@router.get(
    IMAGE_PATH,
    response_class=Response,
    responses={200: {"content": {IMAGE_MEDIA_TYPE: {}}}, **describe_errors(NotFoundError)},
)
def get_product_image(
    image_key: Annotated[str, Path(pattern=IMAGE_KEY_PATTERN)], storage: StorageDep
) -> Response:
    """Serve a product photo. The key is a hash of the content, so clients cache it for good."""
    content = storage.read_file(image_key)
    if content is None:
        raise NotFoundError(f"Image {image_key} was not found")
    headers = {"Cache-Control": "public, max-age=31536000, immutable"}
    return Response(content, headers=headers, media_type=IMAGE_MEDIA_TYPE)
