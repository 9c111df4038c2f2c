import Constants from 'expo-constants';
import type { ReactElement } from 'react';

import { AppText } from '@/shared/components/AppText';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Logo } from '@/shared/components/Logo';

export function AboutCard(): ReactElement {
  return (
    <ListCard>
      <ListRow
        icon="shield-checkmark-outline"
        title="About our figures"
        subtitle="They’re estimates from your answers, not an electrician’s sign-off. Follow each maker’s manual, and have all 230 V work tested by a qualified electrician."
      />
      <ListRow
        leading={<Logo size={40} showName={false} />}
        title="Vanloom"
        trailing={
          <AppText variant="caption" color="muted">
            Version {Constants.expoConfig?.version}
          </AppText>
        }
      />
    </ListCard>
  );
}
