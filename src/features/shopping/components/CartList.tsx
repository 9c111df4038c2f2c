import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';

import type { Cart } from '@/engine/pricing/cart.types';
import { layout, radii, spacing, tones } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { CardSegment } from '@/shared/components/CardSegment';
import { Icon } from '@/shared/components/Icon';
import { ListSectionHeader } from '@/shared/components/ListSectionHeader';

import { changeLineQuantity } from '../utils/cartActions';
import { buildCartSections, type CartEntry } from '../utils/cartSections';
import { CartEntryRow } from './CartEntryRow';

/** The spring counts as finished once the row is off screen, so that removal follows promptly. */
const SWIPE_CONFIG = {
  swipeToOpenPercent: 30,
  tension: 120,
  friction: 14,
  restSpeedThreshold: 2000,
  restDisplacementThreshold: spacing.screen,
};

interface CartListProps {
  projectId: string;
  cart: Cart;
  header: ReactElement;
  footer: ReactElement;
}

function renderRemovalBackground(): ReactElement {
  return (
    <View aria-hidden style={styles.removal}>
      <Icon name="trash-outline" color="error" />
      <AppText variant="bodyStrong" color="error">
        Remove
      </AppText>
    </View>
  );
}

export function CartList({ projectId, cart, header, footer }: CartListProps): ReactElement {
  const { width } = useWindowDimensions();

  // A row unlocks scrolling only when its spring ends, so it must not unmount any earlier.
  function removeSwipedLine(sku: string): void {
    const line = cart.lines.find((candidate) => candidate.sku === sku);
    if (line) changeLineQuantity(projectId, line, 0);
  }

  return (
    <SwipeListView<CartEntry>
      useSectionList
      sections={buildCartSections(cart)}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => <ListSectionHeader label={section.title} />}
      renderItem={({ item }) => (
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          <CartEntryRow projectId={projectId} entry={item} />
        </CardSegment>
      )}
      renderHiddenItem={renderRemovalBackground}
      disableRightSwipe
      disableHiddenLayoutCalculation
      closeOnRowPress={false}
      closeOnScroll={false}
      closeOnRowOpen={false}
      directionalDistanceChangeThreshold={spacing.sm}
      rightOpenValue={-width}
      onRowDidOpen={removeSwipedLine}
      {...SWIPE_CONFIG}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  removal: {
    ...layout.row,
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    margin: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.button,
    backgroundColor: tones.error.background,
  },
});
