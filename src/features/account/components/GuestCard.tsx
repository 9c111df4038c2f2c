import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { SyncStatusLabel } from '@/shared/components/SyncStatusLabel';

/** `expiredEmail` is the address of a session that has expired. */
export function GuestCard({ expiredEmail }: { expiredEmail?: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <Card variant="highlighted">
      <View style={layout.row}>
        <IconTile
          icon={expiredEmail ? 'key-outline' : 'person-outline'}
          tone="solid"
          size="large"
        />
        <View style={layout.fill}>
          <AppText variant="title">
            {expiredEmail ? 'You’ve been signed out' : 'Planning as a guest'}
          </AppText>
          <SyncStatusLabel />
        </View>
      </View>
      <AppText color="secondary">
        {expiredEmail
          ? `Your builds are still here. Sign in as ${expiredEmail} to sync them again.`
          : 'If you lose this phone or remove the app, your builds go with it. Sign in to keep them safe.'}
      </AppText>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}
