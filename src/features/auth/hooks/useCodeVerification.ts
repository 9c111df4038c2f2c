import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices } from '@/platform/ServicesContext';
import { signIn } from '@/stores/sessionActions';

import { requestCode, verifyCode } from '../services/auth.service';
import { describeAuthError, type AuthFailure } from '../utils/describeAuthError';
import { CODE_LENGTH } from '../utils/extractCode';
import { useCountdown } from './useCountdown';
import { useExitSignIn } from './useExitSignIn';

const RESEND_DELAY_SECONDS = 30;

interface CodeVerification {
  code: string;
  failure: AuthFailure | null;
  isVerifying: boolean;
  isResending: boolean;
  hasResent: boolean;
  resendDelaySeconds: number;
  /** Submits as soon as the code is complete. */
  changeCode: (code: string) => void;
  submitCode: () => void;
  resendCode: () => void;
}

export function useCodeVerification(email: string): CodeVerification {
  const services = useServices();
  const exitSignIn = useExitSignIn();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<AuthFailure | null>(null);
  const { remainingSeconds, startCountdown } = useCountdown(RESEND_DELAY_SECONDS);

  function handleError(error: Error): void {
    const nextFailure = describeAuthError(error);
    setFailure(nextFailure);
    if (['wrongCode', 'expired', 'locked'].includes(nextFailure.kind)) {
      setCode('');
    }
    if (nextFailure.waitSeconds !== undefined) {
      startCountdown(nextFailure.waitSeconds);
    }
  }

  const verification = useMutation({
    mutationFn: (completeCode: string) => verifyCode({ email, code: completeCode }),
    onMutate: () => setFailure(null),
    onError: handleError,
    onSuccess: async ({ user, accessToken }) => {
      await signIn(services, user, accessToken);
      exitSignIn();
    },
  });

  const resend = useMutation({
    mutationFn: () => requestCode({ email }),
    onMutate: () => setFailure(null),
    onError: handleError,
    onSuccess: () => {
      setCode('');
      startCountdown(RESEND_DELAY_SECONDS);
    },
  });

  function changeCode(nextCode: string): void {
    if (nextCode === code || verification.isPending) {
      return;
    }
    setCode(nextCode);
    setFailure(null);
    if (nextCode.length === CODE_LENGTH) {
      verification.mutate(nextCode);
    }
  }

  const hasWaitEnded = Boolean(failure?.waitSeconds) && remainingSeconds === 0;
  return {
    code,
    failure: hasWaitEnded ? null : failure,
    isVerifying: verification.isPending,
    isResending: resend.isPending,
    hasResent: resend.isSuccess,
    resendDelaySeconds: remainingSeconds,
    changeCode,
    submitCode: () => verification.mutate(code),
    resendCode: () => resend.mutate(),
  };
}
