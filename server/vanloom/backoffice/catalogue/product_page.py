from typing import Annotated

from fastapi import APIRouter, Depends, Form, Request, Response, UploadFile

from vanloom.audit.models import AuditEntry
from vanloom.audit.queries import load_history
from vanloom.backoffice.catalogue.form import (
    TIER_ROW_COUNT,
    InvalidFormError,
    ProductForm,
    build_product_form,
    parse_product_form,
    rebase_product_form,
)
from vanloom.backoffice.rendering import redirect_to, render_form
from vanloom.backoffice.staff import StaffDep, get_current_staff
from vanloom.catalogue.editing import EditConflictError, edit_product, set_product_image
from vanloom.catalogue.images import InvalidImageError, store_image
from vanloom.catalogue.models import Product
from vanloom.catalogue.queries import load_items
from vanloom.catalogue.schemas import CatalogueItem
from vanloom.database import Database
from vanloom.dependencies import DatabaseDep
from vanloom.errors import NotFoundError
from vanloom.middleware.body_limit import MAX_UPLOAD_MB
from vanloom.schemas import Identifier
from vanloom.storage.dependencies import StorageDep
from vanloom.storage.file_storage import StorageUnavailableError

router = APIRouter(prefix="/catalogue/{sku}", dependencies=[Depends(get_current_staff)])


def get_item(sku: Identifier, database: DatabaseDep) -> CatalogueItem:
    with database.begin() as session:
        items = load_items(session, Product.sku == sku)
    if not items:
        raise NotFoundError(f"Product {sku} was not found")
    return items[0]


ItemDep = Annotated[CatalogueItem, Depends(get_item)]


@router.get("")
def show_product(request: Request, item: ItemDep, database: DatabaseDep) -> Response:
    return _render_product(request, database, item, {})


@router.post("")
def save_product(
    request: Request,
    item: ItemDep,
    form: Annotated[ProductForm, Form()],
    staff: StaffDep,
    database: DatabaseDep,
) -> Response:
    try:
        edit = parse_product_form(form)
    except InvalidFormError as error:
        return _render_product(request, database, item, error.errors, form)
    try:
        with database.begin() as session:
            edit_product(session, item.sku, edit, staff.id)
    except EditConflictError as error:
        rebased_form = rebase_product_form(form, edit, item)
        return _render_product(request, database, item, {"conflict": str(error)}, rebased_form)
    return redirect_to(f"/catalogue/{item.sku}?notice=saved")


@router.post("/photo")
def upload_photo(
    request: Request,
    item: ItemDep,
    photo: UploadFile,
    staff: StaffDep,
    database: DatabaseDep,
    storage: StorageDep,
) -> Response:
    try:
        image_key = store_image(storage, photo.file.read())
    except (InvalidImageError, StorageUnavailableError) as error:
        return _render_product(request, database, item, {"photo": f"{error.detail}."})
    with database.begin() as session:
        set_product_image(session, item.sku, image_key, staff.id)
    return redirect_to(f"/catalogue/{item.sku}?notice=saved")


@router.post("/photo/remove")
def remove_photo(item: ItemDep, staff: StaffDep, database: DatabaseDep) -> Response:
    with database.begin() as session:
        set_product_image(session, item.sku, None, staff.id)
    return redirect_to(f"/catalogue/{item.sku}?notice=saved")


def _render_product(
    request: Request,
    database: Database,
    item: CatalogueItem,
    errors: dict[str, str],
    form: ProductForm | None = None,
) -> Response:
    with database.begin() as session:
        history = load_history(session, AuditEntry.sku == item.sku)
    context = {
        "item": item,
        "form": form or build_product_form(item),
        "history": history,
        "tier_row_count": TIER_ROW_COUNT,
        "max_upload_mb": MAX_UPLOAD_MB,
    }
    return render_form(request, "catalogue/product.html", context, errors)
