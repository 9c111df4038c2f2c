import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Project } from '@/engine/project/project.schema';
import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { CardSegment } from '@/shared/components/CardSegment';
import { ListSectionHeader } from '@/shared/components/ListSectionHeader';
import { Meter } from '@/shared/components/Meter';
import { usePlan } from '@/shared/hooks/usePlan';

import { listRunErrors } from '../utils/listRunErrors';
import { MeasuringGuide } from './MeasuringGuide';
import { RunRow } from './RunRow';

export function LengthsTab({ project }: { project: Project }): ReactElement {
  const insets = useSafeAreaInsets();
  const { runs, circuits, diagnostics } = usePlan(project);
  const measuredCount = runs.filter(({ lengthSource }) => lengthSource === 'measured').length;
  const sections = circuits
    .map(({ id, name }) => ({
      key: id,
      name,
      data: runs.filter(({ circuitId }) => circuitId === id),
    }))
    .filter(({ data }) => data.length > 0);

  return (
    <SectionList
      sections={sections}
      windowSize={5}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.xl }]}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText variant="figure">
            {measuredCount} of {runs.length} measured
          </AppText>
          <Meter label="Lengths measured" fraction={measuredCount / runs.length} />
          <MeasuringGuide />
        </View>
      }
      renderSectionHeader={({ section }) => <ListSectionHeader label={section.name} />}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <RunRow projectId={project.id} run={item} errors={listRunErrors(diagnostics, item.id)} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen },
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
