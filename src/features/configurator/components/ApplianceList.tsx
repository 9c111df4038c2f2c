import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import {
  APPLIANCE_GROUP_LABELS,
  APPLIANCE_GROUPS,
  getApplianceGroup,
} from '@/engine/appliances/standardAppliances';
import type { Project } from '@/engine/project/project.schema';
import { layout, spacing } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { CardSegment } from '@/shared/components/CardSegment';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { ListSectionHeader } from '@/shared/components/ListSectionHeader';
import { ProjectSyncNotice } from '@/shared/components/ProjectSyncNotice';
import { StorageNotices } from '@/shared/components/StorageNotices';

import { useProjectSelector } from '../hooks/useProjectSelector';
import { buildApplianceSections, type GroupFilter } from '../utils/applianceSections';
import { ApplianceRow } from './ApplianceRow';
import { TierSelectors } from './TierSelectors';

const FILTER_OPTIONS: { value: GroupFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...APPLIANCE_GROUPS.map((value) => ({ value, label: APPLIANCE_GROUP_LABELS[value] })),
];

interface ApplianceListProps {
  projectId: string;
  pinnedIds: readonly string[];
  onAddAppliance: () => void;
}

function listCustomIds({ appliances }: Project): string[] {
  return appliances.map(({ id }) => id).filter((id) => getApplianceGroup(id) === 'custom');
}

/** Holds only ids. Each row subscribes to its own appliance, so an edit renders one row. */
export function ApplianceList({
  projectId,
  pinnedIds,
  onAddAppliance,
}: ApplianceListProps): ReactElement {
  const [filter, setFilter] = useState<GroupFilter>('all');
  const customIds = useProjectSelector(projectId, listCustomIds);
  const sections = buildApplianceSections({ filter, customIds: customIds ?? [], pinnedIds });
  const firstSectionKey = sections[0]?.key;
  const addButton = (
    <Button
      label="Add custom appliance"
      variant="secondary"
      icon="add"
      onPress={onAddAppliance}
      style={styles.addButton}
    />
  );

  return (
    <SectionList
      sections={sections}
      keyExtractor={(applianceId) => applianceId}
      windowSize={3}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <StorageNotices />
          <ProjectSyncNotice projectId={projectId} />
          <TierSelectors projectId={projectId} />
          <ChipGroup
            label="Appliance group"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </View>
      }
      ListEmptyComponent={
        <View style={layout.stack}>
          <Banner
            tone="accent"
            message="Something missing from our list? Add it with the watts from its label."
          />
          {addButton}
        </View>
      }
      renderSectionHeader={({ section }) => <ListSectionHeader label={section.title} />}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <ApplianceRow projectId={projectId} applianceId={item} />
        </CardSegment>
      )}
      renderSectionFooter={({ section }) => (section.key === firstSectionKey ? addButton : null)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
  addButton: { marginBottom: spacing.md },
});
