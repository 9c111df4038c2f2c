import { secondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';

import { Button } from '@/shared/components/Button';

interface ResendButtonProps {
  delaySeconds: number;
  isPrimary: boolean;
  isSending: boolean;
  onPress: () => void;
}

function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % secondsInMinute).padStart(2, '0');
  return `${Math.floor(totalSeconds / secondsInMinute)}:${seconds}`;
}

export function ResendButton({
  delaySeconds,
  isPrimary,
  isSending,
  onPress,
}: ResendButtonProps): ReactElement {
  const isWaiting = delaySeconds > 0;
  return (
    <Button
      label={isWaiting ? `Send a new code in ${formatCountdown(delaySeconds)}` : 'Send a new code'}
      variant={isPrimary ? 'primary' : 'secondary'}
      icon={isWaiting ? 'time-outline' : 'refresh'}
      disabled={isWaiting}
      loading={isSending}
      onPress={onPress}
    />
  );
}
