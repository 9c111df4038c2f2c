import { secondsInMinute } from 'date-fns/constants';

import { formatCount } from '@/engine/format';
import { ApiError } from '@/lib/apiError';
import type { InvalidCodeResponse, RetryLaterResponse } from '@/lib/generated/api';

export interface AuthFailure {
  kind:
    'wrongCode' | 'expired' | 'locked' | 'rateLimited' | 'invalidEmail' | 'slow' | 'unreachable';
  title: string;
  message: string;
  /** The time until a new code can be requested, where the failure decides it. */
  waitSeconds?: number;
}

const SERVER_FAILURE: AuthFailure = {
  kind: 'unreachable',
  title: 'Sign-in isn’t working right now',
  message: 'The problem is at our end. Try again shortly, or carry on as a guest.',
};

function formatWait(waitSeconds: number): string {
  return formatCount(Math.ceil(waitSeconds / secondsInMinute), 'minute');
}

export function describeAuthError(error: Error): AuthFailure {
  if (!(error instanceof ApiError)) {
    return SERVER_FAILURE;
  }
  const details: Partial<InvalidCodeResponse & RetryLaterResponse> = error.body;
  const { attemptsRemaining = 0, retryAfterSeconds: waitSeconds = 0 } = details;

  switch (error.code) {
    case 'invalid_code':
      return {
        kind: 'wrongCode',
        title: 'That code isn’t right',
        message: `You have ${formatCount(attemptsRemaining, 'try', 'tries')} left.`,
      };
    case 'code_expired':
      return {
        kind: 'expired',
        title: 'That code has expired',
        message: 'Each code works once, for 10 minutes. Send a new one to carry on.',
        waitSeconds: 0,
      };
    case 'address_locked':
      return {
        kind: 'locked',
        title: 'Too many wrong codes',
        message: `To keep your account safe, sign-in is locked for ${formatWait(waitSeconds)}. You can keep planning as a guest.`,
        waitSeconds,
      };
    case 'rate_limited':
      return {
        kind: 'rateLimited',
        title: 'Too many codes requested',
        message: `Use the latest code we sent, or ask again in ${formatWait(waitSeconds)}.`,
        waitSeconds,
      };
    case 'validation_failed':
      return {
        kind: 'invalidEmail',
        title: 'We can’t send to that address',
        message: 'Check it for typing mistakes, or use a different one.',
      };
    case 'timeout':
      return {
        kind: 'slow',
        title: 'This is taking too long',
        message: 'Your signal may be weak. Try again, or carry on as a guest.',
      };
    case 'unreachable':
      return {
        kind: 'unreachable',
        title: 'We can’t reach Vanloom',
        message: 'Check your connection and try again, or carry on as a guest.',
      };
    default:
      return SERVER_FAILURE;
  }
}
