import type { ReactElement } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { Plan } from '@/engine/plan.types';
import { groupCablesByCircuit } from '@/engine/schematic/cableTable';
import { layout, spacing } from '@/lib/theme';
import { CardSegment } from '@/shared/components/CardSegment';
import { ListSectionHeader } from '@/shared/components/ListSectionHeader';

import { type CableActions, CableRow } from './CableRow';

interface CableTableProps extends CableActions {
  plan: Plan;
  header: ReactElement;
}

export function CableTable({ plan, header, ...actions }: CableTableProps): ReactElement {
  const sections = groupCablesByCircuit(plan).map(({ id, name, cables }) => ({
    key: id,
    name,
    data: cables,
  }));

  return (
    <SectionList
      testID="cable-table"
      sections={sections}
      stickySectionHeadersEnabled={false}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      renderSectionHeader={({ section }) => <ListSectionHeader label={section.name} />}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          <CableRow cable={item} {...actions} />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...layout.screenContent, gap: 0, paddingTop: 0 },
  header: { paddingBottom: spacing.md },
});
