import { listItems, type Catalogue, type ItemOf } from '../catalogue/catalogue';
import { findMinimum } from '../collections';
import { ROOF_POWER_DENSITY_W_PER_M2 } from '../energy/constants';
import { calculateInverterInputA } from '../energy/loads';
import { LIMITS } from '../project/limits';
import type { CustomBattery, CustomInverter, CustomPanel } from '../project/partChoice.schema';
import { roundUp } from '../rounding';
import type { Inverter } from './selectedSystem.types';

const MM_PER_M = 1000;
/** The limit of the catalogue's unheated batteries. */
const ASSUMED_MIN_CHARGE_TEMPERATURE_C = 5;

type CommonFields = Omit<ItemOf<'battery'>, 'category' | 'specifications'>;

function createCommonFields(
  sku: string,
  name: string,
  ratingValue: number,
  unit: string,
): CommonFields {
  return {
    sku,
    name,
    ratingValue,
    unit,
    manufacturer: 'Another brand',
    tiers: [],
    unitPricePence: 0,
    packQuantity: 1,
    bulkTiers: [],
    stock: 0,
    weightKg: 0,
    imageUrl: null,
    requiredSkus: [],
    unverifiedFields: [],
    kitOnly: false,
  };
}

export function createCustomBattery(ratings: CustomBattery): ItemOf<'battery'> {
  return {
    ...createCommonFields('OWNED-BATTERY', ratings.name, ratings.capacityAh, 'Ah'),
    category: 'battery',
    specifications: {
      capacityAh: ratings.capacityAh,
      designDischargeA: ratings.maxDischargeA,
      designChargeA: ratings.maxChargeA,
      designMaxParallelCount: LIMITS.batteryCount.max,
      selfHeating: ratings.selfHeating,
      minChargeTemperatureC: ASSUMED_MIN_CHARGE_TEMPERATURE_C,
      requiresExternalBms: false,
      terminalStud: ratings.terminalStud,
      terminalTorqueNm: null,
      maxBankDischargeA: null,
      maxInverterVa: null,
    },
  };
}

export function createCustomPanel(ratings: CustomPanel): ItemOf<'solarPanel'> {
  // Only the area is used, so the panel is modelled as a square at the roof's power density.
  const sideMm = Math.floor(
    Math.sqrt(ratings.ratedPowerW / ROOF_POWER_DENSITY_W_PER_M2) * MM_PER_M,
  );
  return {
    ...createCommonFields('OWNED-PANEL', ratings.name, ratings.ratedPowerW, 'W'),
    category: 'solarPanel',
    specifications: {
      ratedPowerW: ratings.ratedPowerW,
      lengthMm: sideMm,
      widthMm: sideMm,
      openCircuitVoltageV: ratings.openCircuitVoltageV,
      maxPowerVoltageV: ratings.maxPowerVoltageV,
      shortCircuitCurrentA: ratings.shortCircuitCurrentA,
      maxPowerCurrentA: ratings.ratedPowerW / ratings.maxPowerVoltageV,
    },
  };
}

/** Takes the standby power of the catalogue's unit that is nearest in continuous power. */
function estimateStandbyW(continuousPowerW: number, catalogue: Catalogue): number {
  const nearest = findMinimum(listItems(catalogue, 'inverterCharger'), ({ specifications }) => [
    Math.abs(specifications.continuousPowerW - continuousPowerW),
  ]);
  return nearest?.specifications.zeroLoadPowerW ?? 0;
}

export function createCustomInverter(ratings: CustomInverter, catalogue: Catalogue): Inverter {
  const { continuousPowerW, chargerCurrentA } = ratings;
  return {
    ...createCommonFields('OWNED-INVERTER', ratings.name, continuousPowerW, 'W'),
    category: chargerCurrentA > 0 ? 'inverterCharger' : 'inverter',
    specifications: {
      // Apparent and peak power are unknown, and are at least the continuous power.
      apparentPowerVa: continuousPowerW,
      peakPowerW: continuousPowerW,
      continuousPowerW,
      zeroLoadPowerW: estimateStandbyW(continuousPowerW, catalogue),
      chargerCurrentA,
      designCurrentA: roundUp(calculateInverterInputA(continuousPowerW)),
      designFuseA: ratings.manualFuseA ?? 0,
      manualCable: [],
      hasBuiltInSocket: false,
      requiresNeutralEarthLink: true,
      requiresInstallerReview: false,
      terminalStud: ratings.terminalStud,
      terminalTorqueNm: null,
      maxTerminalMm2: null,
      manualMinBatteryAh: null,
      transferSwitchA: null,
      dataPort: null,
    },
  };
}
