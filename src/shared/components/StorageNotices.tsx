import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { formatCount } from '@/engine/format';
import { recordStore, saveProjects } from '@/stores/projectStore';
import { useSessionStore } from '@/stores/sessionStore';

import { Banner } from './Banner';

/** Banners for the conditions that put builds at risk. Renders nothing when there is none. */
export function StorageNotices(): ReactElement {
  const navigation = useNavigation();
  const hasSaveError = useStore(recordStore, (state) => state.saveError !== null);
  const unreadableCount = useStore(recordStore, (state) => state.unreadableCount);
  const isSessionExpired = useSessionStore((state) => state.expiredUser !== null);

  return (
    <>
      {hasSaveError && (
        <Banner
          tone="error"
          title="Your latest changes aren’t saved"
          message="This phone may be out of space. Keep Vanloom open, free some up and we’ll try again."
          action={{ label: 'Try again', onPress: saveProjects }}
        />
      )}
      {unreadableCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(unreadableCount, 'saved build')} couldn’t be opened`}
          message="Nothing has been erased. Check for an app update. Builds that were backed up come back from your account."
          onDismiss={() => recordStore.setState({ unreadableCount: 0 })}
        />
      )}
      {isSessionExpired && (
        <Banner
          tone="info"
          icon="key-outline"
          title="You’ve been signed out"
          message="Your builds are still here. Sign in again to keep them backed up."
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
    </>
  );
}
