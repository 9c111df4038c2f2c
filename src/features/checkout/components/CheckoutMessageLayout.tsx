import type { ReactElement, ReactNode } from 'react';

import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';

/** The Checkout screen while no step can be shown. */
export function CheckoutMessageLayout({ children }: { children: ReactNode }): ReactElement {
  return <Screen header={<ScreenHeader title="Checkout" />}>{children}</Screen>;
}
