from itertools import product
from typing import get_args

import pytest

from tests.support.catalogue import get_seed_items
from tests.support.projects import build_cable
from vanloom.kits.cables import list_kit_cables
from vanloom.kits.errors import KitRefusedError
from vanloom.kits.materials import MaterialIndex
from vanloom.kits.pricing import build_kit
from vanloom.projects.models import Project
from vanloom.projects.schemas.plan import CableColour, Stud, TerminationKind

GAUGES_MM2 = (1.5, 2.5, 4, 6, 10, 16, 25, 35, 50, 70, 95, 120)
ENDS = {"fromTermination": {"kind": "lug", "stud": "M6"}, "toTermination": {"kind": "ferrule"}}
GAUGE_RANGES_MM2 = {
    "M4": (1.5, 16),
    "M5": (1.5, 35),
    "M6": (1.5, 95),
    "reducingPin": (10, 120),
    "mc4": (10, 10),
}


def is_made_in_gauge(end, gauge_mm2):
    min_mm2, max_mm2 = GAUGE_RANGES_MM2.get(end.get("stud", end["kind"]), (1.5, 120))
    return min_mm2 <= gauge_mm2 <= max_mm2


def price_kit(kit_type, *cables):
    index = MaterialIndex(get_seed_items())
    kit_cables = list_kit_cables(Project(cables=list(cables)))
    return build_kit(kit_type, [index.select_materials(cable) for cable in kit_cables])


def get_quantities(kit):
    return {material.sku: material.qty for material in kit.materials}


def get_refusal_code(*cables):
    with pytest.raises(KitRefusedError) as error:
        price_kit("raw", *cables)
    return error.value.refusal.code


def test_made_to_measure_kit_charges_for_cable_ends_sleeves_label_and_assembly():
    kit = price_kit("madeToMeasure", build_cable(lengthM=3.25, **ENDS))

    assert {material.sku: material.total_pence for material in kit.materials} == {
        "VL-CABLE-2.5-RD": 293,
        "VL-LUG-2.5-M6": 20,
        "VL-FERRULE-2.5": 5,
        "VL-SHRINK-6-RD": 20,
        "VL-LABEL": 30,
        "VL-ASSEMBLY-6": 120,
    }
    assert kit.total_pence == 488


def test_parallel_conductors_multiply_every_material():
    single = get_quantities(price_kit("madeToMeasure", build_cable()))

    double = get_quantities(price_kit("madeToMeasure", build_cable(conductorCount=2)))

    assert double == {sku: 2 * qty for sku, qty in single.items()}


def test_raw_kit_has_spares_and_no_label_or_assembly():
    kit = price_kit("raw", build_cable(lengthM=3.25, **ENDS))

    assert get_quantities(kit) == {
        "VL-CABLE-2.5-RD": 4,
        "VL-LUG-2.5-M6": 2,
        "VL-FERRULE-2.5": 2,
        "VL-SHRINK-6-RD": 3,
    }


def test_raw_kit_adds_a_tenth_to_the_fittings():
    kit = price_kit("raw", *[build_cable(**ENDS)] * 30)

    assert get_quantities(kit)["VL-LUG-2.5-M6"] == 33


def test_raw_kit_rounds_cable_up_once_per_gauge_and_colour():
    red_cable = build_cable(lengthM=1.2)

    quantities = get_quantities(
        price_kit("raw", red_cable, red_cable, red_cable | {"colour": "black"})
    )

    assert (quantities["VL-CABLE-2.5-RD"], quantities["VL-CABLE-2.5-BK"]) == (3, 2)


def test_raw_kit_adds_no_metre_for_floating_point_error():
    kit = price_kit("raw", *[build_cable(lengthM=0.1 + 0.2)] * 10)

    assert get_quantities(kit)["VL-CABLE-2.5-RD"] == 3


def test_mains_flex_has_a_ferrule_per_core_and_one_plug():
    cable = build_cable(conductorType="mains", colour=None, toTermination={"kind": "plug"})

    quantities = get_quantities(price_kit("madeToMeasure", cable))

    assert quantities.items() >= {"VL-FLEX-2.5": 3, "VL-FERRULE-2.5": 3, "VL-PLUG-13A": 1}.items()


def test_pv_run_uses_solar_cable_and_connectors():
    cable = build_cable(conductorType="pv", gaugeMm2=4, fuseA=None)

    quantities = get_quantities(price_kit("madeToMeasure", cable))

    assert quantities.items() >= {"VL-PV-CABLE-4-RD": 3, "VL-MC4": 2}.items()


def test_cable_without_optional_fields_is_red_with_flagged_m8_lugs():
    cable = {
        "fromNode": "a",
        "toNode": "b",
        "lengthM": 2,
        "currentA": 8,
        "gaugeMm2": 4,
        "fuseA": 10,
    }

    kit = price_kit("madeToMeasure", cable)

    assert get_quantities(kit).items() >= {"VL-CABLE-4-RD": 2, "VL-LUG-4-M8": 2}.items()
    assert kit.cables[0].has_default_termination


def test_gauge_between_two_sizes_gets_the_larger():
    assert price_kit("raw", build_cable(gaugeMm2=3)).cables[0].gauge_mm2 == 4


@pytest.mark.parametrize("lead", [{"supplied": True}, {"conductorType": "data", "gaugeMm2": None}])
def test_omits_a_ready_made_lead(lead):
    kit = price_kit("raw", build_cable(id="kept"), build_cable(id="lead", **lead))

    assert [cable.id for cable in kit.cables] == ["kept"]


@pytest.mark.parametrize("gauge_mm2", GAUGES_MM2)
def test_seed_has_the_exact_size_for_every_colour_and_termination(gauge_mm2):
    ends = [{"kind": kind} for kind in get_args(TerminationKind)]
    ends += [{"kind": "lug", "stud": stud} for stud in get_args(Stud)]
    ends = [end for end in ends if is_made_in_gauge(end, gauge_mm2)]
    cables = [
        build_cable(gaugeMm2=gauge_mm2, colour=colour, fromTermination=end)
        for colour, end in product(get_args(CableColour), ends)
    ]

    skus = get_quantities(price_kit("madeToMeasure", *cables))

    items = [item for item in get_seed_items() if item.sku in skus]
    assert {getattr(item.specifications, "gauge_mm2", None) for item in items} == {gauge_mm2, None}


@pytest.mark.parametrize(("conductor_count", "fuse_a"), [(1, 30), (2, 60)])
def test_accepts_a_fuse_equal_to_the_ampacity(conductor_count, fuse_a):
    kit = price_kit("raw", build_cable(gaugeMm2=2.5, conductorCount=conductor_count, fuseA=fuse_a))

    assert len(kit.cables) == 1


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"gaugeMm2": 2.5, "fuseA": 40}, "kit_fuse_too_large"),
        ({"gaugeMm2": 2.5, "fuseA": 70, "conductorCount": 2}, "kit_fuse_too_large"),
        ({"status": "noValidGauge"}, "kit_has_red_run"),
        ({"gaugeMm2": None}, "kit_has_red_run"),
        ({"gaugeMm2": 240}, "kit_material_unavailable"),
    ],
)
def test_refuses_a_kit_with_one_unsafe_cable(overrides, expected_code):
    assert get_refusal_code(build_cable(), build_cable(**overrides)) == expected_code


def test_refuses_a_kit_without_cables():
    assert get_refusal_code() == "kit_has_no_cables"
