import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

import { formatCount, formatPence } from '@/engine/format';
import type { Project } from '@/engine/project/project.schema';
import type { OrderRequest, QuoteResponse } from '@/lib/generated/api';
import { AddressCard } from '@/shared/components/AddressCard';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';
import { OrderSummaryCard } from '@/shared/components/OrderSummaryCard';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { usePlan } from '@/shared/hooks/usePlan';

import type { OrderPlacement } from '../hooks/usePlaceOrder';
import { findKit } from '../utils/kitChoice';
import { CheckoutStepLayout } from './CheckoutStepLayout';

interface ReviewStepProps {
  project: Project;
  quote: QuoteResponse;
  request: OrderRequest;
  placement: OrderPlacement;
  isRepricing: boolean;
  notices: ReactNode;
  onEditAddress: () => void;
}

export function ReviewStep({
  project,
  quote,
  request,
  placement,
  isRepricing,
  notices,
  onEditAddress,
}: ReviewStepProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { diagnostics } = usePlan(project);
  const errorCount = diagnostics.filter(({ severity }) => severity === 'error').length;
  const { kitOption = 'none' } = request;
  const kitCableCount = findKit(quote, kitOption)?.cableCount ?? 0;

  return (
    <CheckoutStepLayout
      stepName="Pay"
      title="Check your order"
      scrollKey={placement.notice?.title}
      footer={
        <Button
          label={placement.isPaying ? 'Taking payment' : `Pay ${formatPence(quote.totalPence)}`}
          icon="lock-closed"
          loading={placement.isPaying || isRepricing}
          disabled={!isOnline || quote.shortages.length > 0}
          onPress={() => placement.placeOrder(request)}
        />
      }
    >
      {notices}
      {errorCount > 0 && !placement.isPaying && (
        <Banner
          tone="error"
          message={`Your system has ${formatCount(errorCount, 'problem')} to fix before you build. Fixing may change these parts.`}
          onPress={() => navigation.navigate('Results', { projectId: project.id })}
        />
      )}
      <AddressCard
        address={request.address}
        onEdit={placement.isPaying ? undefined : onEditAddress}
      />
      <OrderSummaryCard summary={{ ...quote, kitOption, kitCableCount }} totalLabel="Total" />
      <AppText variant="caption" color="muted" align="center">
        You’ll enter your card on a secure payment page. Vanloom never sees its number.
      </AppText>
    </CheckoutStepLayout>
  );
}
