import { useState, type ReactElement } from 'react';

import { AccountBenefits } from '@/shared/components/AccountBenefits';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { useSessionStore } from '@/stores/sessionStore';

import { AboutCard } from '../components/AboutCard';
import { DeletionSheet } from '../components/DeletionSheet';
import { GuestCard } from '../components/GuestCard';
import { ProfileCard } from '../components/ProfileCard';
import { SignOutSheet } from '../components/SignOutSheet';
import { SyncCard } from '../components/SyncCard';

export function AccountScreen(): ReactElement {
  const user = useSessionStore((state) => state.user);
  const expiredUser = useSessionStore((state) => state.expiredUser);
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deletion' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Screen header={<ScreenHeader title="Account" variant="large" />}>
      {user ? (
        <>
          <ProfileCard email={user.email} />
          <SectionLabel label="Sync" />
          <SyncCard />
        </>
      ) : (
        <GuestCard expiredEmail={expiredUser?.email} />
      )}
      {user || expiredUser ? (
        <>
          <SectionLabel label="Your data" />
          <ListCard>
            <ListRow
              icon="log-out-outline"
              title="Sign out"
              subtitle="Take your builds off this phone"
              onPress={() => setOpenSheet('signOut')}
            />
            {user && (
              <ListRow
                icon="trash-outline"
                title="Request data deletion"
                subtitle="Close your account for good"
                destructive
                onPress={() => setOpenSheet('deletion')}
              />
            )}
          </ListCard>
        </>
      ) : (
        <AccountBenefits />
      )}
      <SectionLabel label="About" />
      <AboutCard />
      <SignOutSheet visible={openSheet === 'signOut'} onClose={closeSheet} />
      <DeletionSheet visible={openSheet === 'deletion'} onClose={closeSheet} />
    </Screen>
  );
}
