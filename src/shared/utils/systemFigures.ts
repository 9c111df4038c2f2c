import type { SelectedSystem } from '@/engine/components/selectedSystem.types';

import type { IconName } from '../components/Icon';

export interface SystemFigure {
  name: string;
  icon: IconName;
  /** Undefined when the system has no such part. */
  value: number | undefined;
  unit: string;
}

/** Returns the ratings of the selected battery bank, solar array and inverter. */
export function listSystemFigures({ bank, solar, inverter }: SelectedSystem): SystemFigure[] {
  return [
    { name: 'Battery', icon: 'battery-half-outline', value: bank.capacityAh, unit: 'Ah' },
    { name: 'Solar', icon: 'sunny-outline', value: solar?.powerW, unit: 'W' },
    {
      name: 'Inverter',
      icon: 'flash-outline',
      value: inverter?.specifications.continuousPowerW,
      unit: 'W',
    },
  ];
}
