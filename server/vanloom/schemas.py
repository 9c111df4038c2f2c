"""The base class and field types of every request and response body."""

from collections.abc import Iterator
from dataclasses import dataclass
from typing import Annotated

from annotated_types import GroupedMetadata
from pydantic import AfterValidator, BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel


class Schema(BaseModel):
    """snake_case in Python, camelCase in JSON. Unknown fields are dropped."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        allow_inf_nan=False,
        json_schema_serialization_defaults_required=True,
        use_attribute_docstrings=True,
    )


def _reject_nul(value: str) -> str:
    if "\0" in value:
        raise ValueError("must not contain NUL characters")
    return value


@dataclass(frozen=True, kw_only=True)
class TextConstraints(GroupedMetadata):
    """Trimmed text that PostgreSQL can store: no NUL characters and no lone surrogates."""

    min_length: int = 0
    max_length: int

    def __iter__(self) -> Iterator[object]:
        # Pydantic rejects lone surrogates in every constrained string.
        yield from StringConstraints(
            strip_whitespace=True, min_length=self.min_length, max_length=self.max_length
        )
        yield AfterValidator(_reject_nul)


Identifier = Annotated[str, TextConstraints(min_length=1, max_length=64)]
Name = Annotated[str, TextConstraints(min_length=1, max_length=60)]
