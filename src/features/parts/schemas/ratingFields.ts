import { LIMITS, type Range } from '@/engine/project/limits';
import type {
  CustomBattery,
  CustomInverter,
  CustomPanel,
  MainRole,
} from '@/engine/project/partChoice.schema';
import type { NumberInputRule } from '@/shared/utils/numberInput.schema';

export interface RatingField extends NumberInputRule {
  name: keyof CustomBattery | keyof CustomPanel | keyof CustomInverter;
  label: string;
  hint?: string;
  isOptional?: boolean;
}

const CURRENT = { subject: 'a current', unit: 'A' };
const POWER = { subject: 'a power', unit: 'W' };
const PANEL_VOLTAGE = { subject: 'a voltage', unit: 'V', range: LIMITS.panelVoltageV };

/** The figures on another brand's label, for the roles that accept one. */
export const RATING_FIELDS: Partial<Record<MainRole, readonly RatingField[]>> = {
  battery: [
    {
      name: 'capacityAh',
      label: 'Capacity of one battery',
      hint: 'Only 12 V lithium (LiFePO4) batteries suit this plan, not lead-acid or AGM.',
      subject: 'a capacity',
      unit: 'Ah',
      range: LIMITS.batteryCapacityAh,
      integer: true,
    },
    {
      name: 'maxDischargeA',
      label: 'Continuous discharge current',
      hint: 'The limit of its built-in BMS. Not the short peak figure.',
      ...CURRENT,
      range: LIMITS.batteryCurrentA,
    },
    {
      name: 'maxChargeA',
      label: 'Maximum charge current',
      ...CURRENT,
      range: LIMITS.batteryCurrentA,
    },
  ],
  solarPanel: [
    {
      name: 'ratedPowerW',
      label: 'Power of one panel (Pmax)',
      hint: 'All four figures are on the label on the back of the panel.',
      ...POWER,
      range: LIMITS.panelPowerW,
    },
    { name: 'openCircuitVoltageV', label: 'Open-circuit voltage (Voc)', ...PANEL_VOLTAGE },
    { name: 'maxPowerVoltageV', label: 'Voltage at full power (Vmp)', ...PANEL_VOLTAGE },
    {
      name: 'shortCircuitCurrentA',
      label: 'Short-circuit current (Isc)',
      ...CURRENT,
      range: LIMITS.panelCurrentA,
    },
  ],
  inverter: [
    {
      name: 'continuousPowerW',
      label: 'Continuous power',
      hint: 'For a 12 V pure sine wave inverter. Use its watts, not its peak or VA figure.',
      ...POWER,
      range: LIMITS.inverterPowerW,
    },
    {
      name: 'chargerCurrentA',
      label: 'Built-in charger (optional)',
      hint: 'Leave it empty if it doesn’t also charge from a hookup.',
      ...CURRENT,
      range: LIMITS.circuitCurrentA,
      isOptional: true,
    },
    {
      name: 'manualFuseA',
      label: 'Fuse in its manual (optional)',
      ...CURRENT,
      range: LIMITS.circuitCurrentA,
      isOptional: true,
    },
  ],
};

export const QTY_RANGES: Partial<Record<MainRole, Range>> = {
  battery: LIMITS.batteryCount,
  solarPanel: LIMITS.panelCount,
};
