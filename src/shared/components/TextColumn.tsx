import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

const MIN_TEXT_WIDTH = 96;

/** Fills a wrapping row. A sibling that leaves it less than `MIN_TEXT_WIDTH` moves below it. */
export function TextColumn({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();

  return <View style={[styles.column, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: { flexGrow: 1, flexShrink: 1 },
});
