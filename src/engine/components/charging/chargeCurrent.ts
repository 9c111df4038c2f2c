import type { Diagnostic } from '../../diagnostic.types';
import { formatAmount } from '../reasonText';
import type { BatteryBank, SelectedSystem } from '../selectedSystem.types';

type Chargers = Pick<SelectedSystem, 'solar' | 'dcdcCharger' | 'mainsCharger' | 'inverter'>;

/** Sums every charger: nothing prevents the engine from running on hookup in sunshine. */
export function calculateChargeCurrentA({
  solar,
  dcdcCharger,
  mainsCharger,
  inverter,
}: Chargers): number {
  return (
    dcdcCharger.specifications.outputCurrentA +
    (solar?.controller.specifications.chargeCurrentA ?? 0) +
    (mainsCharger?.specifications.chargeCurrentA ?? 0) +
    (inverter?.specifications.chargerCurrentA ?? 0)
  );
}

export function checkChargeCurrent(bank: BatteryBank, chargeCurrentA: number): Diagnostic[] {
  if (chargeCurrentA <= bank.maxChargeA) return [];
  const limitText = formatAmount(bank.maxChargeA, 'A', 1);
  return [
    {
      code: 'chargersNeedLimit',
      severity: 'info',
      role: 'battery',
      message: `Your chargers can give ${formatAmount(chargeCurrentA, 'A', 1)} together, and the battery should take no more than ${limitText}.`,
      remedy: `Keep those that run together within ${limitText}. The settings sheet in the fitting guide shows how.`,
    },
  ];
}
