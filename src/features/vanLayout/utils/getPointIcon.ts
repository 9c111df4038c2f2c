import type { LayoutPoint } from '@/engine/vanLayout/layoutPoints';
import type { IconName } from '@/shared/components/Icon';
import { getApplianceIcon } from '@/shared/utils/getApplianceIcon';

const FIXED_POINT_ICONS = new Map<string, IconName>([
  ['starterBattery', 'car-outline'],
  ['roofEntry', 'sunny-outline'],
  ['hookupInlet', 'log-in-outline'],
  ['sockets', 'apps-outline'],
]);

export function getPointIcon({ id, applianceId }: LayoutPoint): IconName {
  return applianceId
    ? getApplianceIcon(applianceId)
    : (FIXED_POINT_ICONS.get(id) ?? 'battery-half-outline');
}
