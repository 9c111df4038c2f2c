import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { FlatList } from 'react-native';

import { layout } from '@/lib/theme';
import { CardSkeletons } from '@/shared/components/CardSkeletons';
import { EmptyState } from '@/shared/components/EmptyState';

import { useOrderList } from '../hooks/useOrderList';
import { OrderCard } from './OrderCard';
import { OrderQueryStatus } from './OrderQueryStatus';
import { ParcelIllustration } from './ParcelIllustration';
import { StaleDataBanner } from './StaleDataBanner';

export function OrderList(): ReactElement {
  const {
    data: orders,
    error,
    refetch,
    fetchNextPage,
    hasNextPage,
    isFetchingNextPage,
  } = useOrderList();
  // Not the query's `isRefetching`, which would also show the spinner for a server event.
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshOrders(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  function loadNextPage(): void {
    if (hasNextPage && !isFetchingNextPage) void fetchNextPage();
  }

  return (
    <FlatList
      data={orders}
      renderItem={({ item }) => <OrderCard order={item} />}
      refreshing={isRefreshing}
      onRefresh={refreshOrders}
      onEndReached={error ? undefined : loadNextPage}
      contentContainerStyle={layout.screenContent}
      ListHeaderComponent={orders && <StaleDataBanner error={error} onRetry={refetch} />}
      ListFooterComponent={
        isFetchingNextPage ? <CardSkeletons label="Loading older orders" /> : null
      }
      ListEmptyComponent={
        orders ? (
          <NoOrders />
        ) : (
          <OrderQueryStatus subject="your orders" error={error} onRetry={refetch} />
        )
      }
    />
  );
}

function NoOrders(): ReactElement {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration={<ParcelIllustration />}
      title="No orders yet"
      message="Order any part for a build, even one fuse, to unlock its wiring schematic."
      action={{
        label: 'Go to your builds',
        onPress: () => navigation.navigate('Tabs', { screen: 'Builds' }),
      }}
    />
  );
}
