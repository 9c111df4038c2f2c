import pytest
from pydantic import ValidationError

from tests.support.orders import build_address
from vanloom.orders.address import Address


@pytest.mark.parametrize(
    "postcode", ["M1 1AE", "B33 8TH", "W1A 0AX", "CR2 6XH", "DN55 1PT", "EC1A 1BB", "GIR 0AA"]
)
def test_normalises_every_postcode_format(postcode):
    typed_postcode = f" {postcode.lower().replace(' ', '')} "

    assert Address(**build_address(postcode=typed_postcode)).postcode == postcode


@pytest.mark.parametrize("postcode", ["90210", "BS1", "BS1 4R", "BS1 4RNN", "D02 X285", "B٣ 4RN"])
def test_refuses_a_postcode_outside_the_uk_formats(postcode):
    with pytest.raises(ValidationError, match="UK postcode"):
        Address(**build_address(postcode=postcode))


@pytest.mark.parametrize("country", ["gb", "UK", "United Kingdom", "Scotland"])
def test_normalises_the_country(country):
    assert Address(**build_address(country=country)).country == "GB"


def test_refuses_another_country():
    with pytest.raises(ValidationError, match="UK only"):
        Address(**build_address(country="France"))


def test_keeps_each_field_on_one_line():
    address = Address(**build_address(line1="Flat 2\r\n12 Harbour Road"))

    assert address.line1 == "Flat 2 12 Harbour Road"


@pytest.mark.parametrize("line1", [" \n ", "\x1f", "a\0b", "a" * 101])
def test_refuses_an_unusable_first_line(line1):
    with pytest.raises(ValidationError, match="line1"):
        Address(**build_address(line1=line1))
