import type { ReactElement } from 'react';

import { formatNumber } from '@/engine/format';
import type { TextVariant } from '@/lib/theme';

import type { SystemFigure } from '../utils/systemFigures';
import { AppText } from './AppText';

interface SystemFigureTextProps {
  figure: SystemFigure;
  variant: TextVariant;
}

export function SystemFigureText({ figure, variant }: SystemFigureTextProps): ReactElement {
  if (figure.value === undefined) {
    return (
      <AppText variant={variant} color="muted">
        None
      </AppText>
    );
  }
  return (
    <AppText variant={variant}>
      {formatNumber(figure.value)}
      <AppText variant="captionStrong" color="muted">{` ${figure.unit}`}</AppText>
    </AppText>
  );
}
