"""Mirrors the app's src/engine/project/partChoice.schema.ts."""

from typing import Annotated, Literal

from pydantic import Discriminator, Field

from vanloom.projects.schemas.appliance import CircuitCurrentA
from vanloom.schemas import Identifier, Name, Schema

MAX_PANEL_COUNT = 6

BatteryQty = Annotated[int, Field(ge=1, le=4)]
BatteryCurrentA = Annotated[float, Field(ge=5, le=1000)]
PanelQty = Annotated[int, Field(ge=1, le=MAX_PANEL_COUNT)]
PanelVoltageV = Annotated[float, Field(ge=5, le=100)]
TerminalStud = Literal["M6", "M8", "M10"]


class CatalogueChoice(Schema):
    source: Literal["catalogue"]
    sku: Identifier
    qty: int = Field(default=1, ge=1, le=1)
    owned_qty: int = Field(default=0, ge=0, le=MAX_PANEL_COUNT)


class CatalogueBatteryChoice(CatalogueChoice):
    qty: BatteryQty = 1


class CataloguePanelChoice(CatalogueChoice):
    qty: PanelQty = 1


class CustomPart(Schema):
    source: Literal["custom"]
    name: Name


class CustomBattery(CustomPart):
    qty: BatteryQty = 1
    capacity_ah: int = Field(ge=10, le=1000)
    max_discharge_a: BatteryCurrentA
    max_charge_a: BatteryCurrentA
    self_heating: bool = False
    terminal_stud: TerminalStud = "M8"


class CustomPanel(CustomPart):
    qty: PanelQty = 1
    rated_power_w: float = Field(ge=10, le=800)
    open_circuit_voltage_v: PanelVoltageV
    max_power_voltage_v: PanelVoltageV
    short_circuit_current_a: float = Field(ge=0.1, le=30)


class CustomInverter(CustomPart):
    continuous_power_w: float = Field(ge=100, le=5000)
    charger_current_a: CircuitCurrentA = 0
    manual_fuse_a: CircuitCurrentA | None = None
    terminal_stud: TerminalStud = "M8"


BatteryChoice = Annotated[CatalogueBatteryChoice | CustomBattery, Discriminator("source")]
PanelChoice = Annotated[CataloguePanelChoice | CustomPanel, Discriminator("source")]
InverterChoice = Annotated[CatalogueChoice | CustomInverter, Discriminator("source")]


class PartChoices(Schema):
    battery: BatteryChoice | None = None
    solar_panel: PanelChoice | None = None
    inverter: InverterChoice | None = None
    solar_controller: CatalogueChoice | None = None
    dcdc_charger: CatalogueChoice | None = None
    mains_charger: CatalogueChoice | None = None
    monitor: CatalogueChoice | None = None
