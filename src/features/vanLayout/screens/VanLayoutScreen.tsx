import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Project } from '@/engine/project/project.schema';
import { resetLayout } from '@/engine/vanLayout/layoutEdits';
import { spacing } from '@/lib/theme';
import { IconButton } from '@/shared/components/IconButton';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { updateProjectWithUndo } from '@/shared/utils/updateProjectWithUndo';

import { FloorPlanTab } from '../components/FloorPlanTab';
import { LengthsTab } from '../components/LengthsTab';

const TABS = [
  { value: 'floorPlan', label: 'Floor plan' },
  { value: 'lengths', label: 'Lengths' },
] as const;

interface VanLayoutScreenProps {
  project: Project;
  initialTab?: (typeof TABS)[number]['value'];
}

export function VanLayoutScreen({
  project,
  initialTab = 'floorPlan',
}: VanLayoutScreenProps): ReactElement {
  const [tab, setTab] = useState(initialTab);
  const resetButton = tab === 'floorPlan' && (
    <IconButton
      icon="refresh"
      label="Reset the floor plan"
      disabled={Object.keys(project.layoutPositions).length === 0}
      onPress={() => updateProjectWithUndo(project.id, resetLayout, 'Floor plan reset')}
    />
  );

  return (
    <Screen scrollable={false} header={<ScreenHeader title="Van layout" trailing={resetButton} />}>
      <View style={styles.tabs}>
        <SegmentedControl label="View" options={TABS} value={tab} onChange={setTab} />
      </View>
      {tab === 'floorPlan' ? (
        <FloorPlanTab project={project} onShowLengths={() => setTab('lengths')} />
      ) : (
        <LengthsTab project={project} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
});
