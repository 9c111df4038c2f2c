import type { PlanComponent } from './components/component.types';
import type { SelectedSystem } from './components/selectedSystem.types';
import type { Diagnostic } from './diagnostic.types';
import type { Energy } from './energy/dailyEnergy';
import type { Wiring } from './wiring/wiring.types';

export interface Sizing {
  /** Unrounded. */
  dailyWh: number;
  /** The capacity of the plan's bank. */
  batteryAh: number;
  /** The requirement after the roof's cap. The array's rating is `system.solar.powerW`. */
  solarW: number;
  /** The output of the plan's DC-DC charger. */
  dcdcA: number;
  /** The requirement, not the rating of the plan's inverter. */
  inverterW: number;
}

export interface Plan extends Omit<Wiring, 'components'> {
  sizing: Sizing;
  energy: Energy;
  system: SelectedSystem;
  solarArray: { seriesCount: number; parallelCount: number } | null;
  /** The main parts, then the supporting ones. */
  components: PlanComponent[];
  /** Errors, then warnings, then notes. */
  diagnostics: Diagnostic[];
  /** Catalogue parts only: excludes cable and other brands' parts. */
  totalWeightKg: number;
}
