import {
  APPLIANCE_GROUP_LABELS,
  APPLIANCE_GROUPS,
  type ApplianceGroup,
  getApplianceGroup,
} from '@/engine/appliances/standardAppliances';
import type { Appliance } from '@/engine/project/appliance.schema';

export type GroupFilter = ApplianceGroup | 'all';

/** A snapshot taken when a filter is chosen, so that a toggled row does not move. */
export interface ListArrangement {
  filter: GroupFilter;
  pinnedIds: ReadonlySet<string>;
}

export interface ApplianceSection {
  key: string;
  title: string;
  data: Appliance[];
}

export function createArrangement(
  appliances: readonly Appliance[],
  filter: GroupFilter,
): ListArrangement {
  const enabledIds = appliances.filter(({ enabled }) => enabled).map(({ id }) => id);
  return { filter, pinnedIds: new Set(enabledIds) };
}

/** Lists custom appliances (newest first) and pinned ones, then the remainder by group. */
export function buildApplianceSections(
  appliances: readonly Appliance[],
  { filter, pinnedIds }: ListArrangement,
): ApplianceSection[] {
  const matching = appliances.filter(
    ({ id }) => filter === 'all' || getApplianceGroup(id) === filter,
  );
  const custom = matching.filter((appliance) => appliance.custom).reverse();
  const standard = matching.filter((appliance) => !appliance.custom);
  const pinned = standard.filter(({ id }) => pinnedIds.has(id));
  const unpinned = standard.filter(({ id }) => !pinnedIds.has(id));

  return [
    { key: 'pinned', title: 'Your list', data: [...custom, ...pinned] },
    ...APPLIANCE_GROUPS.map((group) => ({
      key: group,
      title: APPLIANCE_GROUP_LABELS[group],
      data: unpinned.filter(({ id }) => getApplianceGroup(id) === group),
    })),
  ].filter(({ data }) => data.length > 0);
}
