from vanloom.catalogue.specifications.common import CableRequirement, DataPort
from vanloom.schemas import Schema


class DcdcChargerSpecifications(Schema):
    output_current_a: int
    max_input_current_a: int
    isolated: bool
    current_adjustable: bool
    design_fuse_a: int
    manual_fuse_max_a: int
    manual_cable: list[CableRequirement]
    max_terminal_mm2: float
    terminal_torque_nm: float | None = None
    data_port: DataPort | None = None


class SolarControllerSpecifications(Schema):
    charge_current_a: int
    max_pv_voltage_v: float
    max_pv_short_circuit_a: float
    nominal_pv_power_w: int
    has_bluetooth: bool
    design_fuse_a: int
    manual_fuse_max_a: int
    max_terminal_mm2: float
    data_port: DataPort | None = None


class SolarPanelSpecifications(Schema):
    rated_power_w: int
    length_mm: int
    width_mm: int
    open_circuit_voltage_v: float
    max_power_voltage_v: float
    short_circuit_current_a: float
    max_power_current_a: float


class MainsChargerSpecifications(Schema):
    charge_current_a: int
    design_fuse_a: int
    design_cable: CableRequirement
    has_remote_terminal: bool = False
    max_terminal_mm2: float
    data_port: DataPort | None = None
