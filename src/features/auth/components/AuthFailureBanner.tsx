import type { ReactElement } from 'react';

import { Banner } from '@/shared/components/Banner';
import type { ButtonAction } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/FieldError';
import type { IconName } from '@/shared/components/Icon';

import type { AuthFailure } from '../utils/describeAuthError';

const FAILURE_ICONS: Partial<Record<AuthFailure['kind'], IconName>> = {
  expired: 'time',
  locked: 'lock-closed',
  rateLimited: 'time',
  slow: 'hourglass',
  unreachable: 'cloud-offline',
};

interface AuthFailureBannerProps {
  failure: AuthFailure;
  action?: ButtonAction;
}

export function AuthFailureBanner({ failure, action }: AuthFailureBannerProps): ReactElement {
  const { kind, title, message } = failure;
  return kind === 'wrongCode' ? (
    <FieldError message={`${title}. ${message}`} />
  ) : (
    <Banner
      tone="error"
      icon={FAILURE_ICONS[kind]}
      title={title}
      message={message}
      action={action}
    />
  );
}
