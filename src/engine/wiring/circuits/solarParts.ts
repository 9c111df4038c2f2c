import type { ItemOf } from '../../catalogue/catalogue';
import type { SolarSystem } from '../../components/selectedSystem.types';
import { calculateColdVoltageV } from '../../components/solar/panelLayout';
import { formatNumber } from '../../format';
import type { Draft } from '../draft';
import { addComponent, selectPartOfType, type PartType } from '../parts';
import { PV_CURRENT_FACTOR } from '../standards';

export function addPvIsolatorComponent(
  draft: Draft,
  solar: SolarSystem,
  currentA: number,
): ItemOf<'solarPart'> {
  const coldVoltageV = calculateColdVoltageV(solar);
  const item = selectPartOfType(
    draft,
    'solarPart',
    'pvIsolator',
    ({ specifications: { ratedCurrentA, ratedVoltageV } }) =>
      (ratedCurrentA ?? 0) >= currentA && (ratedVoltageV ?? 0) >= coldVoltageV,
  );
  const { ratedCurrentA, ratedVoltageV } = item.specifications;
  addComponent(draft, {
    role: 'pvIsolator',
    item,
    qty: 1,
    title: 'Solar isolator',
    headline: `${ratedCurrentA} A`,
    reason:
      'Panels are live whenever light falls on them. This switch disconnects both of their cables.',
    rating: { required: currentA, provided: ratedCurrentA ?? 0, unit: 'A' },
    calculation: [
      {
        label: `Panels’ short-circuit current, × ${PV_CURRENT_FACTOR}`,
        value: `${formatNumber(currentA, 1)} A`,
      },
      { label: 'Panels’ voltage in a hard frost', value: `${formatNumber(coldVoltageV)} V` },
      { label: 'Switch’s rating', value: `${ratedCurrentA} A, ${ratedVoltageV} V` },
    ],
    protects: ['the solar controller and anyone working on it, by disconnecting the panels'],
  });
  return item;
}

/** Adds the parts that fix the array to the roof and bring its cables inside. */
export function addRoofComponents(draft: Draft, { panelCount, parallelCount }: SolarSystem): void {
  const addPart = (
    partType: PartType<'solarPart'>,
    qty: number,
    title: string,
    reason: string,
  ): void => {
    const item = selectPartOfType(draft, 'solarPart', partType);
    addComponent(draft, { role: 'solarPart', item, qty, title, reason });
  };
  addPart(
    'panelMount',
    panelCount,
    'Panel mounts',
    'Each set fixes one panel to the roof, with an air gap for cooling.',
  );
  addPart(
    'roofGland',
    1,
    'Roof gland',
    'Takes both solar cables through the roof and keeps the rain out.',
  );
  if (parallelCount > 1) {
    addPart(
      'mc4Splitter',
      1,
      'Solar Y connectors',
      'Join your two strings of panels into one pair of cables.',
    );
  }
}
