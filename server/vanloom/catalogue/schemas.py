from typing import Annotated, Literal

from pydantic import Field
from typing_extensions import TypeAliasType

from vanloom.catalogue.specifications import (
    charging,
    distribution,
    installation,
    kit_materials,
    power,
)
from vanloom.schemas import Schema


class BulkTier(Schema):
    min_qty: int
    pct: float


class BaseItem(Schema):
    """Price, weight and stock are per pack of `pack_quantity` units. Prices include VAT."""

    sku: str
    name: str
    manufacturer: str
    rating_value: float
    unit: str
    tiers: list[Literal["budget", "premium", "topspec"]]
    unit_price_pence: int
    pack_quantity: int = 1
    bulk_tiers: list[BulkTier] = Field(default=[])
    stock: int
    weight_kg: float
    image_url: str | None = None
    required_skus: list[str] = Field(default=[])
    unverified_fields: list[str]
    kit_only: bool = False


class BaseKitItem(BaseItem):
    kit_only: bool = True


class BatteryItem(BaseItem):
    category: Literal["battery"]
    specifications: power.BatterySpecifications


class BmsItem(BaseItem):
    category: Literal["bms"]
    specifications: power.BmsSpecifications


class InverterItem(BaseItem):
    category: Literal["inverter"]
    specifications: power.InverterSpecifications


class InverterChargerItem(BaseItem):
    category: Literal["inverterCharger"]
    specifications: power.InverterSpecifications


class MonitorItem(BaseItem):
    category: Literal["monitor"]
    specifications: power.MonitorSpecifications


class DcdcChargerItem(BaseItem):
    category: Literal["dcdcCharger"]
    specifications: charging.DcdcChargerSpecifications


class SolarControllerItem(BaseItem):
    category: Literal["solarController"]
    specifications: charging.SolarControllerSpecifications


class SolarPanelItem(BaseItem):
    category: Literal["solarPanel"]
    specifications: charging.SolarPanelSpecifications


class MainsChargerItem(BaseItem):
    category: Literal["mainsCharger"]
    specifications: charging.MainsChargerSpecifications


class FuseItem(BaseItem):
    category: Literal["fuse"]
    specifications: distribution.FuseSpecifications


class FuseHolderItem(BaseItem):
    category: Literal["fuseHolder"]
    specifications: distribution.FuseHolderSpecifications


class DistributorItem(BaseItem):
    category: Literal["distributor"]
    specifications: distribution.DistributorSpecifications


class BusbarItem(BaseItem):
    category: Literal["busbar"]
    specifications: distribution.BusbarSpecifications


class BatterySwitchItem(BaseItem):
    category: Literal["batterySwitch"]
    specifications: distribution.BatterySwitchSpecifications


class AccessoryItem(BaseItem):
    category: Literal["accessory"]
    specifications: installation.AccessorySpecifications


class SolarPartItem(BaseItem):
    category: Literal["solarPart"]
    specifications: installation.SolarPartSpecifications


class MainsPartItem(BaseItem):
    category: Literal["mainsPart"]
    specifications: installation.MainsPartSpecifications


class CableItem(BaseKitItem):
    category: Literal["cable"]
    specifications: kit_materials.CableSpecifications


class TerminationItem(BaseKitItem):
    category: Literal["termination"]
    specifications: kit_materials.TerminationSpecifications


class HeatShrinkItem(BaseKitItem):
    category: Literal["heatShrink"]
    specifications: kit_materials.HeatShrinkSpecifications


class KitServiceItem(BaseKitItem):
    category: Literal["kitService"]
    specifications: kit_materials.KitServiceSpecifications


# TypeAliasType gives the union its own name in the OpenAPI file.
CatalogueItem = TypeAliasType(
    "CatalogueItem",
    Annotated[
        BatteryItem
        | BmsItem
        | InverterItem
        | InverterChargerItem
        | MonitorItem
        | DcdcChargerItem
        | SolarControllerItem
        | SolarPanelItem
        | MainsChargerItem
        | FuseItem
        | FuseHolderItem
        | DistributorItem
        | BusbarItem
        | BatterySwitchItem
        | AccessoryItem
        | SolarPartItem
        | MainsPartItem
        | CableItem
        | TerminationItem
        | HeatShrinkItem
        | KitServiceItem,
        Field(discriminator="category"),
    ],
)


class CatalogueResponse(Schema):
    items: list[CatalogueItem]
