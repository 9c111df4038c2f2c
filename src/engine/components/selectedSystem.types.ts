import type { ItemOf } from '../catalogue/catalogue';
import type { Appliance } from '../project/appliance.schema';

export type Inverter = ItemOf<'inverter' | 'inverterCharger'>;

/** Identical batteries in parallel. The ratings are those of the whole bank. */
export interface BatteryBank {
  item: ItemOf<'battery'>;
  count: number;
  capacityAh: number;
  maxDischargeA: number;
  maxChargeA: number;
}

/** `parallelCount` strings of `seriesCount` identical panels. */
export interface PanelLayout {
  panel: ItemOf<'solarPanel'>;
  seriesCount: number;
  parallelCount: number;
  panelCount: number;
  powerW: number;
}

export interface SolarSystem extends PanelLayout {
  controller: ItemOf<'solarController'>;
}

export interface Monitoring {
  /** A SmartShunt or BMV. Null when the shunt inside the BMS replaces it. */
  shunt: ItemOf<'monitor'> | null;
  gxController: ItemOf<'monitor'> | null;
  touchscreen: ItemOf<'monitor'> | null;
}

/** An enabled DC appliance. All of its units share the circuit. */
export interface DcCircuit {
  appliance: Appliance;
  currentA: number;
}

/** The main parts. Another brand's part is a synthetic item with the same specifications. */
export interface SelectedSystem {
  bank: BatteryBank;
  bms: ItemOf<'bms'> | null;
  inverter: Inverter | null;
  solar: SolarSystem | null;
  dcdcCharger: ItemOf<'dcdcCharger'>;
  /** A chosen or ordered charger can be present beside an inverter/charger. */
  mainsCharger: ItemOf<'mainsCharger'> | null;
  monitoring: Monitoring;
  dcCircuits: DcCircuit[];
  /** The larger of all loads and all chargers. */
  mainCurrentA: number;
}
