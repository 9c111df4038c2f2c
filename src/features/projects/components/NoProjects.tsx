import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { CardSkeletons } from '@/shared/components/CardSkeletons';
import { EmptyState } from '@/shared/components/EmptyState';
import { useQuizDraft } from '@/shared/hooks/useQuizDraft';
import { useSyncStatus } from '@/shared/hooks/useSyncStatus';
import { retrySync } from '@/stores/projectSync';
import { useSyncStore } from '@/stores/syncStore';

export function NoProjects(): ReactElement {
  const navigation = useNavigation();
  const draft = useQuizDraft();
  const status = useSyncStatus();
  const hasDownloaded = useSyncStore((state) => state.hasDownloaded);
  const startAction = { label: 'Start a plan', onPress: () => navigation.navigate('Quiz') };

  if (status === 'downloading') return <CardSkeletons label="Loading your builds" />;
  if (!hasDownloaded && (status === 'offline' || status === 'retrying')) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        iconTone="warning"
        title="We can’t load your builds"
        message="Any builds in your account are safe. They’ll appear as soon as we can connect."
        action={status === 'retrying' ? { label: 'Try again', onPress: retrySync } : undefined}
        secondaryAction={draft.value ? undefined : startAction}
      />
    );
  }
  if (draft.value) {
    return (
      <EmptyState
        title="Nearly there"
        message="Finish the questions and your first build will appear here."
      />
    );
  }
  return (
    <EmptyState
      title="No builds yet – start a plan"
      message="Answer six questions and we’ll size your battery, solar and every cable."
      action={startAction}
    />
  );
}
