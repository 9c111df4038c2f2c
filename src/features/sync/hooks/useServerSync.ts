import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useDebouncedCallback } from 'use-debounce';

import { queryClient } from '@/lib/queryClient';
import { queryKeys } from '@/lib/queryKeys';
import { useServices } from '@/platform/ServicesContext';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { SYNC_NOTICE_DISPLAYS } from '@/shared/utils/syncNoticeDisplay';
import { showToast } from '@/shared/utils/toast';
import {
  requestFullSync,
  requestProjectSync,
  requestUpload,
  startSync,
  stopSync,
} from '@/stores/projectSync';
import type { SyncNotice } from '@/stores/records/projectRecord.schema';
import { expireSession } from '@/stores/sessionActions';
import { useSessionStore } from '@/stores/sessionStore';

import { subscribeToEvents, type ServerEvent } from '../services/events.service';
import { useRecordListener } from './useRecordListener';

const UPLOAD_DEBOUNCE_MS = 200;
const UPLOAD_MAX_WAIT_MS = 600;

function showNotice(notice: SyncNotice): void {
  showToast({ message: SYNC_NOTICE_DISPLAYS[notice].title });
}

function invalidateOrders(): void {
  void queryClient.invalidateQueries({ queryKey: queryKeys.orders });
}

function handleServerEvent(event: ServerEvent): void {
  switch (event.type) {
    case 'project':
      requestProjectSync(event.id);
      break;
    case 'order':
      invalidateOrders();
      break;
    case 'ready':
      requestFullSync();
      invalidateOrders();
      break;
  }
}

/** Syncs the signed-in user's projects, and listens for changes while online in the foreground. */
export function useServerSync(): void {
  const services = useServices();
  const ownerId = useSessionStore((state) => state.user?.id);
  const accessToken = useSessionStore((state) => state.accessToken);
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!ownerId || !accessToken) {
      return undefined;
    }
    const { reportError } = services.crashReporter;
    startSync({ ownerId, accessToken, onNotice: showNotice, reportError });
    return stopSync;
  }, [services, ownerId, accessToken]);

  useEffect(() => {
    if (!accessToken || !isOnline) {
      return undefined;
    }
    if (!isForeground) {
      // Timers stop in the background, so the debounced upload would not run.
      requestUpload();
      return undefined;
    }
    // Not left to the socket's first event, because some networks block WebSockets.
    requestFullSync();
    return subscribeToEvents({
      apiUrl: services.apiUrl,
      accessToken,
      onEvent: handleServerEvent,
      onUnauthorized: () => void expireSession(services),
    });
  }, [services, accessToken, isOnline, isForeground]);

  useRecordListener(
    useDebouncedCallback(requestUpload, UPLOAD_DEBOUNCE_MS, { maxWait: UPLOAD_MAX_WAIT_MS }),
  );
}
