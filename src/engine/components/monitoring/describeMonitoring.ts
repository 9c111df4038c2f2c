import type { ItemOf } from '../../catalogue/catalogue';
import { MAIN_ROLE_LABELS, MONITOR_TIER_LABELS } from '../../project/labels';
import { roundUp } from '../../rounding';
import type { SelectedComponent } from '../component.types';
import { formatAmount, formatRequirement } from '../reasonText';
import type { Monitoring } from '../selectedSystem.types';
import { getShuntA } from './monitorDevices';

function describeShunt(shunt: ItemOf<'monitor'>, mainCurrentA: number): SelectedComponent {
  const { deviceType, monitorTier } = shunt.specifications;
  const currentText = formatRequirement(mainCurrentA, 'A');
  const displayText =
    deviceType === 'shuntWithDisplay' ? 'on its own display and your phone' : 'on your phone';
  return {
    role: 'monitor',
    item: shunt,
    qty: 1,
    title: MAIN_ROLE_LABELS.monitor,
    headline: MONITOR_TIER_LABELS[monitorTier],
    reason: `Counts what goes in and out of the battery, up to ${currentText} in your van, and shows what is left ${displayText}.`,
    rating: { required: roundUp(mainCurrentA), provided: getShuntA(shunt), unit: 'A' },
    calculation: [
      { label: 'All loads or all chargers at once', value: currentText },
      { label: 'This shunt carries', value: formatAmount(getShuntA(shunt), 'A') },
    ],
  };
}

/** The device that the builder reads has the `monitor` role. */
export function describeMonitoring(
  { shunt, gxController, touchscreen }: Monitoring,
  mainCurrentA: number,
): SelectedComponent[] {
  if (!gxController || !touchscreen) return shunt ? [describeShunt(shunt, mainCurrentA)] : [];
  const components: SelectedComponent[] = [
    {
      role: 'monitor',
      item: touchscreen,
      qty: 1,
      title: MAIN_ROLE_LABELS.monitor,
      headline: MONITOR_TIER_LABELS.touchscreen,
      reason: 'Shows your battery, charging and use together on one screen on the wall.',
    },
    {
      role: 'gxController',
      item: gxController,
      qty: 1,
      title: 'Touchscreen controller',
      reason: 'Collects the readings from each device, and drives the touchscreen.',
    },
  ];
  if (shunt) {
    const headline = formatAmount(getShuntA(shunt), 'A');
    components.push({
      ...describeShunt(shunt, mainCurrentA),
      role: 'shunt',
      title: 'Shunt',
      headline,
    });
  }
  return components;
}
