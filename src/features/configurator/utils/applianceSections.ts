import {
  APPLIANCE_GROUP_LABELS,
  APPLIANCE_GROUPS,
  type ApplianceGroup,
  getApplianceGroup,
  STANDARD_APPLIANCES,
} from '@/engine/appliances/standardAppliances';

export type GroupFilter = ApplianceGroup | 'all';

interface SectionOptions {
  filter: GroupFilter;
  /** Oldest first. */
  customIds: readonly string[];
  /** Standard appliances to list at the top. */
  pinnedIds: readonly string[];
}

interface ApplianceSection {
  key: string;
  title: string;
  /** Appliance ids. */
  data: string[];
}

/** Lists custom appliances (newest first) and pinned ones, then the remainder by group. */
export function buildApplianceSections({
  filter,
  customIds,
  pinnedIds,
}: SectionOptions): ApplianceSection[] {
  const ids = [...[...customIds].reverse(), ...STANDARD_APPLIANCES.map(({ id }) => id)].filter(
    (id) => filter === 'all' || getApplianceGroup(id) === filter,
  );
  const topIds = new Set([...customIds, ...pinnedIds]);

  return [
    { key: 'top', title: 'Your list', data: ids.filter((id) => topIds.has(id)) },
    ...APPLIANCE_GROUPS.map((group) => ({
      key: group,
      title: APPLIANCE_GROUP_LABELS[group],
      data: ids.filter((id) => !topIds.has(id) && getApplianceGroup(id) === group),
    })),
  ].filter(({ data }) => data.length > 0);
}
