import type { ReactElement, ReactNode } from 'react';

import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { StepHeading } from '@/shared/components/StepHeading';
import { StepProgress } from '@/shared/components/StepProgress';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { OFFLINE_ORDERING_MESSAGE } from '@/shared/utils/offlineMessage';

const STEP_NAMES = ['Delivery', 'Wiring kit', 'Pay'] as const;

interface CheckoutStepLayoutProps {
  stepName: (typeof STEP_NAMES)[number];
  title: string;
  /** A change scrolls to the top, where notices appear. */
  scrollKey?: string;
  footer: ReactNode;
  children: ReactNode;
}

export function CheckoutStepLayout({
  stepName,
  title,
  scrollKey,
  footer,
  children,
}: CheckoutStepLayoutProps): ReactElement {
  const isOnline = useIsOnline();

  return (
    <Screen
      scrollKey={scrollKey}
      header={
        <>
          <ScreenHeader title="Checkout" />
          <StepProgress stepNames={STEP_NAMES} stepIndex={STEP_NAMES.indexOf(stepName)} showNames />
        </>
      }
      footer={
        <BottomBar>
          {!isOnline && (
            <Banner tone="warning" icon="cloud-offline" message={OFFLINE_ORDERING_MESSAGE} />
          )}
          {footer}
        </BottomBar>
      }
    >
      <StepHeading title={title} />
      {children}
    </Screen>
  );
}
