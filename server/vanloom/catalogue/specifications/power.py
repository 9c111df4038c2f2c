"""Batteries, inverters and monitors. The engine sizes with the `design_*` fields."""

from typing import Literal

from vanloom.catalogue.specifications.common import CableRequirement, DataPort, Stud
from vanloom.schemas import Schema


class BatterySpecifications(Schema):
    capacity_ah: int
    design_discharge_a: float
    design_charge_a: float
    design_max_parallel_count: int
    max_bank_discharge_a: float | None = None
    max_inverter_va: int | None = None
    self_heating: bool
    min_charge_temperature_c: float
    requires_external_bms: bool
    terminal_stud: Stud
    terminal_torque_nm: float | None = None


class BmsSpecifications(Schema):
    continuous_current_a: int
    has_shunt: bool
    has_precharge: bool
    terminal_stud: Stud
    data_port: DataPort | None = None


class InverterSpecifications(Schema):
    apparent_power_va: int
    continuous_power_w: int
    peak_power_w: int
    zero_load_power_w: float
    charger_current_a: int
    transfer_switch_a: int | None = None
    design_current_a: float
    design_fuse_a: int
    manual_cable: list[CableRequirement]
    manual_min_battery_ah: int | None = None
    has_built_in_socket: bool = False
    requires_neutral_earth_link: bool = False
    requires_installer_review: bool = False
    terminal_stud: Stud | None = None
    max_terminal_mm2: float | None = None
    terminal_torque_nm: float | None = None
    data_port: DataPort | None = None


class MonitorSpecifications(Schema):
    device_type: Literal["shunt", "shuntWithDisplay", "controller", "touchscreen"]
    monitor_tier: Literal["shunt", "compact", "touchscreen"]
    idle_power_w: float
    shunt_current_a: int | None = None
    terminal_stud: Stud | None = None
    ve_direct_port_count: int | None = None
    supplied_fuse_a: float | None = None
    display_lead_length_m: float | None = None
    data_port: DataPort | None = None
