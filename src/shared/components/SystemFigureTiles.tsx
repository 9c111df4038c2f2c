import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { SelectedSystem } from '@/engine/components/selectedSystem.types';
import { layout, spacing } from '@/lib/theme';

import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { listSystemFigures } from '../utils/systemFigures';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { SystemFigureText } from './SystemFigureText';

const MIN_TILE_WIDTH = 84;

export function SystemFigureTiles({ system }: { system: SelectedSystem }): ReactElement {
  const { fontScale } = useWindowDimensions();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={layout.wrap}>
      {listSystemFigures(system).map((figure) => (
        <Card
          accessible
          key={figure.name}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <Icon name={figure.icon} />
          <View>
            <SystemFigureText figure={figure} variant={isNarrowWindow ? 'title' : 'figure'} />
            <AppText variant="caption" color="muted">
              {figure.name}
            </AppText>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: spacing.xs, padding: spacing.md, paddingRight: spacing.xs },
});
