from enum import StrEnum

from vanloom.catalogue.specifications.common import Stud
from vanloom.schemas import Schema


class FuseFamily(StrEnum):
    BLADE = "blade"
    MIDI = "midi"
    MEGA = "mega"
    MRBF = "mrbf"
    CLASS_T = "classT"


class FuseSpecifications(Schema):
    fuse_family: FuseFamily
    rated_current_a: int
    rated_voltage_v: int
    interrupt_rating_a: int
    max_continuous_load_at_20c_a: float | None = None
    terminal_stud: Stud | None = None


class FuseHolderSpecifications(Schema):
    """On a fuse box, `terminal_stud` takes the feed and `circuit_stud` each circuit."""

    fuse_family: FuseFamily
    fuse_position_count: int
    min_fuse_a: int | None = None
    max_fuse_a: int
    continuous_current_a: int | None = None
    terminal_stud: Stud | None = None
    circuit_stud: Stud | None = None


class DistributorSpecifications(Schema):
    continuous_current_a: int
    fuse_position_count: int
    fuse_family: FuseFamily | None = None
    min_fuse_a: int | None = None
    max_fuse_a: int | None = None
    terminal_stud: Stud
    terminal_torque_nm: float | None = None
    branch_stud: Stud | None = None
    branch_torque_nm: float | None = None


class BusbarSpecifications(Schema):
    """One pole: a system has two busbars."""

    continuous_current_a: int
    stud_count: int
    terminal_stud: Stud


class BatterySwitchSpecifications(Schema):
    continuous_current_a: int
    terminal_stud: Stud
