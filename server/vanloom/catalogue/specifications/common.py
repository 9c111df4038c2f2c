from enum import StrEnum

from vanloom.schemas import Schema


class Stud(StrEnum):
    M4 = "M4"
    M5 = "M5"
    M6 = "M6"
    M8 = "M8"
    M10 = "M10"
    M12 = "M12"


class DataPort(StrEnum):
    """The port through which a GX controller reads a device."""

    VE_DIRECT = "veDirect"
    VE_BUS = "veBus"
    VE_CAN = "veCan"


class CableRequirement(Schema):
    """The minimum DC cable for one-way lengths up to `max_length_m`."""

    max_length_m: float
    cross_section_mm2: float
    conductor_count: int
