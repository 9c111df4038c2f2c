import type { SelectedSystem } from '../../components/selectedSystem.types';
import { calculateChargeLimits, type ChargeLimits } from '../chargeLimits';
import type { Draft } from '../draft';
import { addComponent, selectPartOfType, type PartType } from '../parts';

export function needsPrechargeResistor({ inverter, bms }: SelectedSystem): boolean {
  return inverter !== null && !bms?.specifications.hasPrecharge;
}

/** Without Bluetooth, only a computer can lower a controller's charge current. */
export function needsSolarUsbLead({ solar }: SelectedSystem, { solarA }: ChargeLimits): boolean {
  if (!solar) return false;
  const { hasBluetooth, chargeCurrentA } = solar.controller.specifications;
  return !hasBluetooth && solarA < chargeCurrentA;
}

/** A VE.Bus inverter/charger takes an exact charge current only through the MK3-USB interface. */
export function needsInverterInterface(
  { inverter }: SelectedSystem,
  { inverterChargerA }: ChargeLimits,
): boolean {
  return (
    inverter?.specifications.dataPort === 'veBus' &&
    inverterChargerA < inverter.specifications.chargerCurrentA
  );
}

/** Adds the parts that the first power-up and the settings sheet need. */
export function addSetupTools(draft: Draft): void {
  const { system } = draft;
  const limits = calculateChargeLimits(system);
  const addTool = (partType: PartType<'accessory'>, title: string, reason: string): void => {
    const item = selectPartOfType(draft, 'accessory', partType);
    const isIncluded = system.inverter?.requiredSkus.includes(item.sku);
    if (!isIncluded) addComponent(draft, { role: 'accessory', item, qty: 1, title, reason });
  };

  if (needsPrechargeResistor(system)) {
    addTool(
      'prechargeResistor',
      'Pre-charge resistor',
      'Charges the inverter gently before you switch the battery on, which prevents a damaging spark.',
    );
  }
  if (needsSolarUsbLead(system, limits)) {
    addTool(
      'veDirectUsbCable',
      'USB data lead',
      'Lets a computer turn your solar controller down to your battery’s charge limit, as it has no Bluetooth.',
    );
  }
  if (needsInverterInterface(system, limits)) {
    addTool(
      'programmingInterface',
      'Programming interface',
      'Lets a computer turn your inverter/charger down to your battery’s charge limit.',
    );
  }
}
