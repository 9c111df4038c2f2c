from typing import Literal

from vanloom.schemas import Schema


class AccessorySpecifications(Schema):
    part_type: Literal[
        "veDirectCable",
        "veDirectUsbCable",
        "rj45Cable",
        "bmsExtensionPair",
        "signalLead",
        "chargerRelay",
        "prechargeResistor",
        "busbarLink",
        "programmingInterface",
        "bluetoothDongle",
        "temperatureSensor",
        "mainsCord",
        "batteryProtect",
    ]
    length_m: float | None = None


class SolarPartSpecifications(Schema):
    part_type: Literal["pvIsolator", "roofGland", "panelMount", "mc4Pair", "mc4Splitter"]
    rated_current_a: int | None = None
    rated_voltage_v: int | None = None
    max_terminal_mm2: float | None = None


class MainsPartSpecifications(Schema):
    part_type: Literal["hookupInlet", "hookupLead", "consumerUnit", "socket"]
    rated_current_a: int
    rcd_trip_current_ma: int | None = None
    breaker_ratings_a: list[int] | None = None
    length_m: float | None = None
