import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Button, type ButtonAction } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';

const ICONS = { warning: 'warning', info: 'information-circle' } as const;

interface AdviceCardProps {
  tone: keyof typeof ICONS;
  title: string;
  message: string;
  action?: ButtonAction;
}

/** Shows a diagnostic that leaves the plan safe, with less emphasis than an error's banner. */
export function AdviceCard({ tone, title, message, action }: AdviceCardProps): ReactElement {
  return (
    <Card role="status">
      <View style={layout.row}>
        <IconTile icon={ICONS[tone]} tone={tone} />
        <AppText variant="bodyStrong" color={tone} style={layout.fill}>
          {title}
        </AppText>
      </View>
      <AppText variant="caption" color="secondary">
        {message}
      </AppText>
      {action && <Button {...action} variant="secondary" size="compact" />}
    </Card>
  );
}
