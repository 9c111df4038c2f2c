import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DULL_WEATHER_FRACTION } from '@/engine/forecast/charging';
import { getDefaultConditions, type TripConditions } from '@/engine/forecast/conditions';
import { calculateDailyUse } from '@/engine/forecast/dailyUse';
import { describeDrivingNeed } from '@/engine/forecast/drivingNeed';
import { REGIONS } from '@/engine/forecast/regions';
import { calculateSolarYear } from '@/engine/forecast/solarYear';
import { forecastTrip } from '@/engine/forecast/tripForecast';
import type { Project } from '@/engine/project/project.schema';
import { layout } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { ListCard } from '@/shared/components/ListCard';
import { Screen } from '@/shared/components/Screen';
import { ScreenHeader } from '@/shared/components/ScreenHeader';
import { SectionLabel } from '@/shared/components/SectionLabel';
import { ToggleRow } from '@/shared/components/ToggleRow';
import { useChangeAnnouncement } from '@/shared/hooks/useChangeAnnouncement';
import { usePlan } from '@/shared/hooks/usePlan';

import { ConditionChips } from '../components/ConditionChips';
import { DailyUseCard } from '../components/DailyUseCard';
import { SolarYearCard } from '../components/SolarYearCard';
import { TripCard } from '../components/TripCard';

export function ForecastScreen({ project }: { project: Project }): ReactElement {
  const plan = usePlan(project);
  const [conditions, setConditions] = useState(() => getDefaultConditions(project));
  const forecast = forecastTrip(project, plan, conditions);
  const dailyUse = calculateDailyUse(plan, conditions);
  const drivingNeed = describeDrivingNeed(plan, conditions);
  useChangeAnnouncement(`${forecast.headline} ${forecast.detail}`);

  function changeConditions(changes: Partial<TripConditions>): void {
    setConditions({ ...conditions, ...changes });
  }

  return (
    <Screen header={<ScreenHeader title="Will it last?" />}>
      <ConditionChips conditions={conditions} onChange={changeConditions} />
      <View accessible role="status">
        <AppText variant="hero">{forecast.headline}</AppText>
        <AppText color="muted">{forecast.detail}</AppText>
      </View>
      <TripCard forecast={forecast} />
      <Card variant="highlighted" style={layout.row}>
        <IconTile icon="car-outline" tone="solid" />
        <AppText style={layout.fill}>
          <AppText variant="bodyStrong">{drivingNeed.headline}</AppText> {drivingNeed.detail}
        </AppText>
      </Card>
      <ListCard>
        <ToggleRow
          label="Dull weather"
          description={`Cloud every day: ${DULL_WEATHER_FRACTION * 100}% of the usual sun`}
          value={conditions.isDullWeather}
          onChange={(isDullWeather) => changeConditions({ isDullWeather })}
        />
        {plan.system.inverter && (
          <ToggleRow
            label="Inverter off between uses"
            description="It uses power even when idle"
            value={conditions.isInverterOffBetweenUses}
            onChange={(isInverterOffBetweenUses) => changeConditions({ isInverterOffBetweenUses })}
          />
        )}
      </ListCard>
      <SolarYearCard
        solarYear={calculateSolarYear(plan, conditions)}
        dailyUseWh={dailyUse.totalWh}
        selectedMonth={conditions.month}
      />
      <SectionLabel label="What this counts" />
      <DailyUseCard dailyUse={dailyUse} />
      <AppText variant="caption" color="muted">
        “Your system” sizes the battery for your appliances alone, with no charging, so its days
        differ from these.
      </AppText>
      <AppText variant="caption" color="muted">
        Sunshine figures are monthly averages, so real days will be better or worse. The trip starts
        with a full battery, kept warm enough to charge. {REGIONS[conditions.regionId].caveat}
      </AppText>
    </Screen>
  );
}
