import type { ApplianceGroup } from '@/engine/appliances/standardAppliances';
import { seriesColors } from '@/lib/theme';

const [kitchen, comfort, work, leisure, custom] = seriesColors;

/** Links an appliance's row to its segment of the energy bar. */
export const GROUP_COLORS: Record<ApplianceGroup, string> = {
  kitchen,
  comfort,
  work,
  leisure,
  custom,
};
