import type { ReactElement } from 'react';
import { SectionList, StyleSheet, View } from 'react-native';

import type { Plan } from '@/engine/plan.types';
import { groupCablesByCircuit } from '@/engine/schematic/cableTable';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { CardSegment } from '@/shared/components/CardSegment';

import { COLUMN_WIDTHS, useHasColumns } from '../hooks/useHasColumns';
import { type CableActions, CableRow } from './CableRow';

const COLUMNS = [
  { name: 'Gauge', width: COLUMN_WIDTHS.gauge },
  { name: 'Fuse', width: COLUMN_WIDTHS.fuse },
  { name: 'Length', width: COLUMN_WIDTHS.length + spacing.sm },
];

function CircuitHeader({ name }: { name: string }): ReactElement {
  const hasColumns = useHasColumns();

  return (
    <View style={styles.header}>
      <AppText role="heading" variant="label" color="muted" style={layout.fill}>
        {name}
      </AppText>
      {hasColumns &&
        COLUMNS.map((column) => (
          <AppText
            key={column.name}
            aria-hidden
            variant="label"
            color="muted"
            align="right"
            style={{ width: column.width }}
          >
            {column.name}
          </AppText>
        ))}
    </View>
  );
}

export function CableTable({ plan, ...actions }: CableActions & { plan: Plan }): ReactElement {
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
      renderSectionHeader={({ section }) => <CircuitHeader name={section.name} />}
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
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingTop: spacing.lg,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
  },
});
