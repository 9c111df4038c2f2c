from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated, Generic, TypeVar

from fastapi import Query

from vanloom.schemas import TextConstraints

PAGE_SIZE = 25
MAX_PAGE_NUMBER = 1_000_000

RowT = TypeVar("RowT")
PageNumber = Annotated[int, Query(alias="page", ge=1, le=MAX_PAGE_NUMBER)]
SearchText = Annotated[str, TextConstraints(max_length=254)]


@dataclass(frozen=True)
class Page(Generic[RowT]):
    rows: Sequence[RowT]
    number: int
    has_next: bool


def get_page_bounds(page_number: int) -> tuple[int, int]:
    """The range has one extra row, which shows without a count that another page follows."""
    start_index = (page_number - 1) * PAGE_SIZE
    return start_index, start_index + PAGE_SIZE + 1


def build_page(rows: Sequence[RowT], page_number: int) -> Page[RowT]:
    return Page(rows[:PAGE_SIZE], page_number, has_next=len(rows) > PAGE_SIZE)
