import { clamp } from '../clamp';
import { NOMINAL_VOLTAGE_V, USABLE_CAPACITY_FRACTION } from '../energy/constants';
import type { Plan } from '../plan.types';
import { removeFloatError } from '../rounding';
import { HOURS_PER_DAY } from './calendar';
import { calculateHourlyChargeWh } from './charging';
import type { TripConditions } from './conditions';
import { calculateDailyUse } from './dailyUse';

export const RESERVE_FRACTION = removeFloatError(1 - USABLE_CAPACITY_FRACTION);

interface TripSimulation {
  /** Fractions of capacity: the full battery at midnight, then the end of each hour. */
  stateOfCharge: number[];
  /** Null when the battery stays above the reserve throughout. */
  daysUntilReserve: number | null;
  /** Offered while the battery was full. */
  curtailedWh: number;
  /** Demanded while the battery was empty. */
  unservedWh: number;
}

export function simulateTrip(
  plan: Plan,
  conditions: TripConditions,
  dayCount: number,
): TripSimulation {
  const capacityWh = plan.sizing.batteryAh * NOMINAL_VOLTAGE_V;
  const reserveWh = capacityWh * RESERVE_FRACTION;
  const hourlyUseWh = calculateDailyUse(plan, conditions).totalWh / HOURS_PER_DAY;
  const hourlyChargeWh = calculateHourlyChargeWh(plan, conditions);

  const simulation: TripSimulation = {
    stateOfCharge: [1],
    daysUntilReserve: null,
    curtailedWh: 0,
    unservedWh: 0,
  };
  let storedWh = capacityWh;
  for (let hour = 0; hour < dayCount * HOURS_PER_DAY; hour += 1) {
    const balanceWh = storedWh + (hourlyChargeWh[hour % HOURS_PER_DAY] ?? 0) - hourlyUseWh;
    if (simulation.daysUntilReserve === null && balanceWh < reserveWh) {
      const hourFraction = (storedWh - reserveWh) / (storedWh - balanceWh);
      simulation.daysUntilReserve = removeFloatError((hour + hourFraction) / HOURS_PER_DAY);
    }
    simulation.curtailedWh += Math.max(0, balanceWh - capacityWh);
    simulation.unservedWh += Math.max(0, -balanceWh);
    storedWh = clamp(balanceWh, 0, capacityWh);
    simulation.stateOfCharge.push(storedWh / capacityWh);
  }
  return simulation;
}
