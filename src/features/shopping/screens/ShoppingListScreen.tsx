import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Project } from '@/engine/project/project.schema';
import { layout, spacing } from '@/lib/theme';
import { Banner } from '@/shared/components/Banner';
import { PlanErrorBanner } from '@/shared/components/PlanErrorBanner';
import { PriceBreakdown } from '@/shared/components/PriceBreakdown';
import { ProjectSyncNotice } from '@/shared/components/ProjectSyncNotice';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { ShareTextButton } from '@/shared/components/ShareTextButton';
import { StorageNotices } from '@/shared/components/StorageNotices';
import { useCart } from '@/shared/hooks/useCart';
import { usePlan } from '@/shared/hooks/usePlan';

import { CartActions } from '../components/CartActions';
import { CartList } from '../components/CartList';
import { CheckoutBar } from '../components/CheckoutBar';
import { EmptyCart } from '../components/EmptyCart';
import { formatSharedCart } from '../utils/cartText';

/** In a shorter window the breakdown follows the list, so that the bar does not cover it. */
const MIN_HEIGHT_FOR_FIXED_BREAKDOWN = 640;

export function ShoppingListScreen({ project }: { project: Project }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const projectId = project.id;
  const cart = useCart(project);
  const plan = usePlan(project);
  const hasLines = cart.lines.length > 0;
  const isBreakdownFixed = height / fontScale >= MIN_HEIGHT_FOR_FIXED_BREAKDOWN;
  const breakdown = <PriceBreakdown discountPence={cart.discountPence} vatPence={cart.vatPence} />;

  const listHeader = (
    <View style={styles.header}>
      <StorageNotices />
      <ProjectSyncNotice projectId={projectId} />
      <PlanErrorBanner projectId={projectId} plan={plan} />
      {hasLines ? (
        <CartActions projectId={projectId} isEdited={cart.isEdited} />
      ) : (
        <EmptyCart project={project} cart={cart} />
      )}
    </View>
  );
  const listFooter = (
    <View style={layout.stack}>
      {hasLines && !isBreakdownFixed && breakdown}
      <Banner
        tone="info"
        icon="git-network-outline"
        message="Cable, lugs and heat-shrink come in a wiring kit, which you can add when you order."
      />
    </View>
  );
  const shareButton = (
    <ShareTextButton
      label="Share shopping list"
      title={project.name}
      createMessage={() => formatSharedCart(project.name, cart)}
    />
  );

  return (
    <Screen
      scrollable={false}
      header={<ScreenHeader title="Shopping list" trailing={shareButton} />}
      footer={
        hasLines && (
          <CheckoutBar
            projectId={projectId}
            totalPence={cart.totalPence}
            breakdown={isBreakdownFixed && breakdown}
          />
        )
      }
    >
      <CartList projectId={projectId} cart={cart} header={listHeader} footer={listFooter} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.xs },
});
