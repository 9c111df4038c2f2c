import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RESERVE_FRACTION } from '@/engine/forecast/simulateTrip';
import { HORIZON_DAY_COUNT, type TripForecast } from '@/engine/forecast/tripForecast';
import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';

import { TripChart } from './TripChart';

function describePeriod(dayCount: number): string {
  if (dayCount === 1) {
    return 'one day';
  }
  return dayCount === HORIZON_DAY_COUNT ? `${dayCount} days` : `your ${dayCount} days`;
}

export function TripCard({ forecast }: { forecast: TripForecast }): ReactElement {
  const { dayCount, stateOfCharge } = forecast;
  const lowestFraction = Math.min(...stateOfCharge);
  const lowestPct = Math.floor(lowestFraction * 100);

  return (
    <Card>
      <View style={layout.rowBetween}>
        <AppText role="heading" variant="bodyStrong">
          Battery over {describePeriod(dayCount)}
        </AppText>
        <Badge
          label={lowestFraction === 0 ? 'Runs flat' : `Lowest ${lowestPct}%`}
          tone={lowestFraction < RESERVE_FRACTION ? 'error' : 'success'}
        />
      </View>
      <TripChart
        stateOfCharge={stateOfCharge}
        dayCount={dayCount}
        label={`The battery starts full, and its lowest charge is ${lowestPct}%`}
      />
    </Card>
  );
}
