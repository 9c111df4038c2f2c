import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DailyUse } from '@/engine/forecast/dailyUse';
import { formatNumber } from '@/engine/format';
import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { Divider } from '@/shared/components/Divider';

function formatEnergy(energyWh: number): string {
  return energyWh > 0 && energyWh < 1 ? 'Under 1 Wh' : `${formatNumber(energyWh)} Wh`;
}

export function DailyUseCard({ dailyUse }: { dailyUse: DailyUse }): ReactElement {
  const rows = [
    { label: 'Appliances', energyWh: dailyUse.appliancesWh },
    { label: 'Inverter on standby', energyWh: dailyUse.inverterStandbyWh },
    { label: 'Battery monitor', energyWh: dailyUse.monitorWh },
  ];

  return (
    <Card>
      {rows.map(({ label, energyWh }) => (
        <View key={label} style={layout.rowBetween}>
          <AppText color="secondary">{label}</AppText>
          <AppText color="secondary" tabular>
            {formatEnergy(energyWh)}
          </AppText>
        </View>
      ))}
      <Divider />
      <View style={layout.rowBetween}>
        <AppText variant="bodyStrong">Each day</AppText>
        <AppText variant="bodyStrong" tabular>
          {formatEnergy(dailyUse.totalWh)}
        </AppText>
      </View>
    </Card>
  );
}
