import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { getCentre, type Point } from '@/engine/schematic/geometry';
import type { NodeSymbol } from '@/engine/schematic/schematic.types';
import type { NodeKind } from '@/engine/wiring/wiring.types';
import { spacing } from '@/lib/theme';
import { Chip } from '@/shared/components/Chip';

const SHORTCUTS: [label: string, kind: NodeKind][] = [
  ['Battery', 'battery'],
  ['Solar', 'pvIsolator'],
  ['Alternator', 'dcdcCharger'],
  ['230 V', 'consumerUnit'],
  ['12 V', 'appliance'],
];

interface DiagramShortcutsProps {
  symbols: NodeSymbol[];
  onNavigate: (sheetPoint: Point) => void;
}

export function DiagramShortcuts({ symbols, onNavigate }: DiagramShortcutsProps): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {SHORTCUTS.map(([label, kind]) => {
        const symbol = symbols.find(({ node }) => node.kind === kind);
        return (
          symbol && (
            <Chip key={kind} label={label} onPress={() => onNavigate(getCentre(symbol.rect))} />
          )
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: {
    marginHorizontal: -spacing.screen,
    marginTop: -spacing.xs,
    marginBottom: -spacing.xxs,
  },
  content: { gap: spacing.xs, paddingHorizontal: spacing.screen },
});
