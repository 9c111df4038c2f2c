import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/engine/format';
import { colors, layout, radii, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { useRecordSelector } from '@/stores/projectStore';

const AVATAR_SIZE = 56;

export function ProfileCard({ email }: { email: string }): ReactElement {
  const projectCount = useRecordSelector((records) => records.length);

  return (
    <Card variant="highlighted" style={layout.row}>
      <View aria-hidden style={styles.avatar}>
        <AppText variant="figure">{email.charAt(0).toUpperCase()}</AppText>
      </View>
      <View style={styles.texts}>
        <AppText variant="label" color="accent">
          Signed in as
        </AppText>
        <AppText variant="bodyStrong">{email}</AppText>
        <AppText variant="caption" color="muted">
          {projectCount > 0 ? formatCount(projectCount, 'build') : 'No builds yet'}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accent,
  },
  texts: { flex: 1, gap: spacing.xxs },
});
