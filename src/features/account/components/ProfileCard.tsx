import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/engine/format';
import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { useRecordSelector } from '@/stores/projectStore';

export function ProfileCard({ email }: { email: string }): ReactElement {
  const projectCount = useRecordSelector((records) => records.length);

  return (
    <Card variant="highlighted">
      <View style={layout.row}>
        <IconTile icon="person" tone="solid" size="large" />
        <View style={layout.fill}>
          <AppText variant="title">You’re signed in</AppText>
          <AppText variant="caption" color="muted">
            {projectCount > 0 ? formatCount(projectCount, 'build') : 'No builds yet'}
          </AppText>
        </View>
      </View>
      <View>
        <AppText variant="label" color="muted">
          Email
        </AppText>
        <AppText variant="bodyStrong">{email}</AppText>
      </View>
    </Card>
  );
}
