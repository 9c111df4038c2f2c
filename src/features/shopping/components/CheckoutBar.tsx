import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { formatPence } from '@/engine/format';
import { layout } from '@/lib/theme';
import { AnimatedNumber } from '@/shared/components/AnimatedNumber';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { useChangeAnnouncement } from '@/shared/hooks/useChangeAnnouncement';
import { useIsOnline } from '@/shared/hooks/useIsOnline';
import { OFFLINE_ORDERING_MESSAGE } from '@/shared/utils/offlineMessage';

interface CheckoutBarProps {
  projectId: string;
  totalPence: number;
  breakdown: ReactNode;
}

export function CheckoutBar({ projectId, totalPence, breakdown }: CheckoutBarProps): ReactElement {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [wasRefused, setWasRefused] = useState(false);
  const totalLabel = `Total ${formatPence(totalPence)}`;
  useChangeAnnouncement(totalLabel);

  function openCheckout(): void {
    setWasRefused(!isOnline);
    if (isOnline) navigation.navigate('Checkout', { projectId });
  }

  return (
    <BottomBar rounded>
      <View>
        {breakdown}
        <View accessible role="status" aria-label={totalLabel} style={layout.rowBetween}>
          <AppText variant="title">{breakdown ? 'Total' : 'Total with VAT'}</AppText>
          <AnimatedNumber variant="figure" value={totalPence} format={formatPence} />
        </View>
      </View>
      {wasRefused && !isOnline && (
        <Banner tone="warning" icon="cloud-offline-outline" message={OFFLINE_ORDERING_MESSAGE} />
      )}
      <Button label="Checkout" trailingIcon="arrow-forward" onPress={openCheckout} />
    </BottomBar>
  );
}
