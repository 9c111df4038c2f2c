from fastapi import APIRouter, Depends, Request, Response

from vanloom.backoffice.catalogue.search import LOW_STOCK_THRESHOLD, ItemFilter, search_items
from vanloom.backoffice.paging import PageNumber, SearchText, build_page, get_page_bounds
from vanloom.backoffice.rendering import render_page
from vanloom.backoffice.staff import get_current_staff
from vanloom.catalogue.queries import load_items
from vanloom.dependencies import DatabaseDep

router = APIRouter(prefix="/catalogue", dependencies=[Depends(get_current_staff)])


@router.get("")
def show_catalogue(
    request: Request,
    database: DatabaseDep,
    search: SearchText = "",
    category: SearchText = "",
    show: ItemFilter = "all",
    page_number: PageNumber = 1,
) -> Response:
    with database.begin() as session:
        items = load_items(session)
    matching_items = search_items(items, search, category, show)
    context = {
        "page": build_page(matching_items[slice(*get_page_bounds(page_number))], page_number),
        "match_count": len(matching_items),
        "categories": sorted({item.category for item in items}),
        "low_stock_threshold": LOW_STOCK_THRESHOLD,
        "search": search,
        "category": category,
        "show": show,
    }
    return render_page(request, "catalogue/list.html", context)
