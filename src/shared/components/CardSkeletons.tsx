import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout, radii } from '@/lib/theme';

import { Card } from './Card';
import { Skeleton } from './Skeleton';

const TITLE_WIDTHS = ['70%', '50%', '60%'] as const;

/** Placeholders for a list of cards. `label` says what is loading. */
export function CardSkeletons({ label }: { label: string }): ReactElement {
  return (
    <View accessible role="progressbar" aria-label={label} style={layout.stack}>
      {TITLE_WIDTHS.map((titleWidth) => (
        <Card key={titleWidth}>
          <View style={layout.row}>
            <Skeleton width={40} height={40} radius={radii.iconButton} />
            <View style={[layout.fill, layout.stack]}>
              <Skeleton width={titleWidth} height={14} />
              <Skeleton width="35%" height={10} />
            </View>
          </View>
          <Skeleton height={32} />
        </Card>
      ))}
    </View>
  );
}
