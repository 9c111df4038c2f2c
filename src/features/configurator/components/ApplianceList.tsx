import { type ReactElement, useState } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import { listAppliances } from '@/engine/appliances/applianceEdits';
import { APPLIANCE_GROUP_LABELS, APPLIANCE_GROUPS } from '@/engine/appliances/standardAppliances';
import type { Project } from '@/engine/project/project.schema';
import { layout, spacing } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { ProjectSyncNotice } from '@/shared/components/ProjectSyncNotice';
import { ListSectionHeader } from '@/shared/components/ListSectionHeader';
import { StorageNotices } from '@/shared/components/StorageNotices';

import {
  buildApplianceSections,
  createArrangement,
  type GroupFilter,
} from '../utils/applianceSections';
import { ApplianceRow } from './ApplianceRow';
import { TierSelectors } from './TierSelectors';

const FILTER_OPTIONS: { value: GroupFilter; label: string }[] = [
  { value: 'all', label: 'All' },
  ...APPLIANCE_GROUPS.map((value) => ({ value, label: APPLIANCE_GROUP_LABELS[value] })),
];

interface ApplianceListProps {
  project: Project;
  onAddAppliance: () => void;
}

export function ApplianceList({ project, onAddAppliance }: ApplianceListProps): ReactElement {
  const projectId = project.id;
  const [arrangement, setArrangement] = useState(() =>
    createArrangement(project.appliances, 'all'),
  );
  const sections = buildApplianceSections(listAppliances(project), arrangement);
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
      windowSize={5}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <StorageNotices />
          <ProjectSyncNotice projectId={projectId} />
          <TierSelectors project={project} />
          <ChipGroup
            label="Appliance group"
            options={FILTER_OPTIONS}
            value={arrangement.filter}
            onChange={(filter) => setArrangement(createArrangement(project.appliances, filter))}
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
        <ApplianceRow
          projectId={projectId}
          appliance={item}
          isFirst={index === 0}
          isLast={index === section.data.length - 1}
        />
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
