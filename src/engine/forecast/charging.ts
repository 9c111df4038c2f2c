import { clamp } from '../clamp';
import { sumBy } from '../collections';
import { NOMINAL_VOLTAGE_V, SOLAR_YIELD_FRACTION } from '../energy/constants';
import { MINUTES_PER_HOUR } from '../format';
import type { Plan } from '../plan.types';
import { calculateChargeLimits } from '../wiring/chargeLimits';
import { calculateDaylightHours, HOURS_PER_DAY, MONTH_NAMES } from './calendar';
import type { TripConditions } from './conditions';
import { REGIONS } from './regions';

/** An assumption: the irradiation data holds monthly means only. */
export const DULL_WEATHER_FRACTION = 0.3;
const SOLAR_NOON_HOUR = 12;
const DRIVING_START_HOUR = 10;
const HOURS_OF_DAY = Array.from({ length: HOURS_PER_DAY }, (_, hour) => hour);

/** Spreads the day's yield over a half sine wave from sunrise to sunset. */
function calculateHourlySolarWh({ system: { solar } }: Plan, conditions: TripConditions): number[] {
  if (!solar) {
    return HOURS_OF_DAY.map(() => 0);
  }
  const { latitudeDeg, irradiationKwhPerM2 } = REGIONS[conditions.regionId];
  const peakSunHours = irradiationKwhPerM2[MONTH_NAMES.indexOf(conditions.month)] ?? 0;
  const weatherFraction = conditions.isDullWeather ? DULL_WEATHER_FRACTION : 1;
  const dailyWh = solar.powerW * peakSunHours * weatherFraction * SOLAR_YIELD_FRACTION;

  const daylightHours = calculateDaylightHours(latitudeDeg, conditions.month);
  const sunriseHour = SOLAR_NOON_HOUR - daylightHours / 2;
  const getCumulativeWh = (hour: number): number =>
    (dailyWh * (1 - Math.cos(Math.PI * clamp((hour - sunriseHour) / daylightHours, 0, 1)))) / 2;

  return HOURS_OF_DAY.map((hour) => getCumulativeWh(hour + 1) - getCumulativeWh(hour));
}

/** The energy that solar and driving offer in each hour of a day, at the settings sheet's limits. */
export function calculateHourlyChargeWh(plan: Plan, conditions: TripConditions): number[] {
  const bankLimitW = plan.system.bank.maxChargeA * NOMINAL_VOLTAGE_V;
  const { solarA, dcdcA } = calculateChargeLimits(plan.system);
  const solarLimitW = solarA * NOMINAL_VOLTAGE_V;
  const dcdcPowerW = dcdcA * NOMINAL_VOLTAGE_V;
  const drivingEndHour = DRIVING_START_HOUR + conditions.drivingMinutesPerDay / MINUTES_PER_HOUR;

  return calculateHourlySolarWh(plan, conditions).map((solarWh, hour) => {
    const drivingFraction = hour < DRIVING_START_HOUR ? 0 : clamp(drivingEndHour - hour, 0, 1);
    const parkedWh = Math.min(solarWh, solarLimitW);
    const drivingWh = Math.min(parkedWh + dcdcPowerW, bankLimitW);
    return parkedWh * (1 - drivingFraction) + drivingWh * drivingFraction;
  });
}

export function calculateDailyChargeWh(plan: Plan, conditions: TripConditions): number {
  return sumBy(calculateHourlyChargeWh(plan, conditions), (chargeWh) => chargeWh);
}
