import { type ReactElement, useRef } from 'react';
import { SectionList, StyleSheet } from 'react-native';

import type { Plan } from '@/engine/plan.types';
import { groupCablesByCircuit } from '@/engine/schematic/cableTable';
import type { Cable } from '@/engine/wiring/wiring.types';
import { layout, spacing } from '@/lib/theme';
import { CardSegment } from '@/shared/components/CardSegment';
import { ListSectionHeader } from '@/shared/components/ListSectionHeader';

import { type CableActions, CableRow } from './CableRow';

/** The mean of rows, section headers and empty section footers is at least this. */
const MIN_CELL_HEIGHT = 40;
const VISIBLE_CELL_COUNT = 14;
const SCROLL_EVENT_INTERVAL_MS = 16;

interface CableTableProps extends CableActions {
  plan: Plan;
  header: ReactElement;
  /** The scroll offset to restore, so that a builder resumes at the row that they opened. */
  initialOffset: number;
  onOffsetChange: (offset: number) => void;
}

export function CableTable({
  plan,
  header,
  initialOffset,
  onOffsetChange,
  ...actions
}: CableTableProps): ReactElement {
  const listRef = useRef<SectionList<Cable, { name: string }>>(null);
  const hasScrolledRef = useRef(false);

  const restoreOffset = (): void => {
    if (!hasScrolledRef.current) {
      listRef.current?.getScrollResponder()?.scrollTo({ y: initialOffset, animated: false });
    }
  };
  const sections = groupCablesByCircuit(plan).map(({ id, name, cables }) => ({
    key: id,
    name,
    data: cables,
  }));

  return (
    <SectionList
      ref={listRef}
      testID="cable-table"
      initialNumToRender={Math.ceil(initialOffset / MIN_CELL_HEIGHT) + VISIBLE_CELL_COUNT}
      onContentSizeChange={restoreOffset}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={({ nativeEvent }) => {
        hasScrolledRef.current = true;
        onOffsetChange(nativeEvent.contentOffset.y);
      }}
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
