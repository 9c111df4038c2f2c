import json
from pathlib import Path

import pytest

from vanloom.catalogue.pricing import calculate_vat_pence, price_line
from vanloom.catalogue.schemas import BulkTier

VECTORS = json.loads((Path(__file__).parents[1] / "pricing_vectors.json").read_text())


@pytest.mark.parametrize("vector", VECTORS["lines"], ids=lambda vector: vector["name"])
def test_prices_a_line(vector):
    bulk_tiers = [BulkTier(**tier) for tier in vector["bulkTiers"]]

    price = price_line(vector["unitPricePence"], vector["qty"], bulk_tiers)

    expected = vector["expected"]
    assert price == (expected["discountPct"], expected["discountPence"], expected["totalPence"])


@pytest.mark.parametrize("vector", VECTORS["vat"])
def test_calculates_the_vat_in_a_total(vector):
    assert calculate_vat_pence(vector["totalPence"]) == vector["expectedVatPence"]
