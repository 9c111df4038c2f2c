"""Selects the project's cables that a kit contains."""

import hashlib
from dataclasses import dataclass

from pydantic import TypeAdapter
from pydantic_core import to_json

from vanloom.catalogue.specifications.kit_materials import CableColour, CableType
from vanloom.kits.errors import KitRefusedError
from vanloom.kits.schemas import KitCable
from vanloom.projects.models import Project
from vanloom.projects.schemas.plan import Cable, ConductorType, Termination
from vanloom.projects.schemas.sync import OrderedCable

LENGTH_DECIMAL_PLACES = 2


@dataclass(frozen=True)
class CableDefaults:
    cable_type: CableType
    colour: CableColour | None
    termination: Termination


_LUG = Termination(kind="lug", stud="M8")
_FERRULE = Termination(kind="ferrule")
DEFAULTS_BY_CONDUCTOR: dict[ConductorType, CableDefaults] = {
    "positive": CableDefaults(CableType.SINGLE_CORE, CableColour.RED, _LUG),
    "negative": CableDefaults(CableType.SINGLE_CORE, CableColour.BLACK, _LUG),
    "bond": CableDefaults(CableType.SINGLE_CORE, CableColour.GREEN_YELLOW, _LUG),
    "data": CableDefaults(CableType.SINGLE_CORE, CableColour.RED, _FERRULE),
    "pv": CableDefaults(CableType.PV, CableColour.BLACK, Termination(kind="mc4")),
    "mains": CableDefaults(CableType.THREE_CORE_FLEX, None, _FERRULE),
}

_cables_adapter = TypeAdapter(list[Cable])


def list_kit_cables(project: Project) -> list[KitCable]:
    """List every cable except the ready-made leads."""
    kit_cables = []
    for number, cable in enumerate(_cables_adapter.validate_python(project.cables), start=1):
        if _is_red_run(cable):
            raise KitRefusedError(
                "kit_has_red_run",
                f"No cable is safe for the run from {cable.from_name or cable.from_node} to "
                f"{cable.to_name or cable.to_node}. Shorten the run or reduce its load.",
            )
        if cable.gauge_mm2 is not None and not cable.supplied:
            kit_cables.append(_build_kit_cable(cable, cable.gauge_mm2, number))
    if not kit_cables:
        raise KitRefusedError("kit_has_no_cables", "This build has no cables to put in a kit.")
    return kit_cables


def omit_ordered_cables(cables: list[KitCable], project: Project) -> list[KitCable]:
    ordered_by_id = {record["id"]: OrderedCable(**record) for record in project.ordered_cables}
    new_cables = [cable for cable in cables if not _is_covered(cable, ordered_by_id.get(cable.id))]
    if not new_cables:
        raise KitRefusedError(
            "kit_already_ordered", "You have already ordered every cable in this build."
        )
    return new_cables


def compute_cables_fingerprint(project: Project) -> str:
    """Identify the set of lengths that the builder confirms."""
    lengths = sorted((cable["id"], cable["lengthM"]) for cable in project.cables)
    return hashlib.sha256(to_json(lengths)).hexdigest()


def _is_red_run(cable: Cable) -> bool:
    is_ready_made = cable.supplied or cable.conductor_type == "data"
    return cable.status == "noValidGauge" or (cable.gauge_mm2 is None and not is_ready_made)


def _is_covered(cable: KitCable, ordered_cable: OrderedCable | None) -> bool:
    return (
        ordered_cable is not None
        and (ordered_cable.gauge_mm2 or 0) >= cable.gauge_mm2
        and ordered_cable.conductor_count >= cable.conductor_count
        and ordered_cable.length_m >= cable.length_m
        and ordered_cable.from_termination in (None, cable.from_termination)
        and ordered_cable.to_termination in (None, cable.to_termination)
    )


def _build_kit_cable(cable: Cable, gauge_mm2: float, number: int) -> KitCable:
    defaults = DEFAULTS_BY_CONDUCTOR[cable.conductor_type]
    is_flex = defaults.cable_type is CableType.THREE_CORE_FLEX
    return KitCable(
        id=cable.id or f"{cable.from_node}:{cable.to_node}:{cable.conductor_type}",
        label=cable.label or f"W{number}",
        from_name=cable.from_name or cable.from_node,
        to_name=cable.to_name or cable.to_node,
        cable_type=defaults.cable_type,
        colour=None if is_flex else cable.colour or defaults.colour,
        gauge_mm2=gauge_mm2,
        conductor_count=cable.conductor_count,
        length_m=round(cable.length_m, LENGTH_DECIMAL_PLACES),
        fuse_a=cable.fuse_a,
        from_termination=_complete_termination(cable.from_termination or defaults.termination),
        to_termination=_complete_termination(cable.to_termination or defaults.termination),
        has_default_termination=not all(
            end and end == _complete_termination(end)
            for end in (cable.from_termination, cable.to_termination)
        ),
    )


def _complete_termination(termination: Termination) -> Termination:
    return _LUG if termination.kind == "lug" and termination.stud is None else termination
