import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { findStandardAppliance } from '@/engine/appliances/standardAppliances';
import { calculateApplianceWh } from '@/engine/energy/dailyEnergy';
import { formatNumber } from '@/engine/format';
import { layout } from '@/lib/theme';
import { AnimatedNumber } from '@/shared/components/AnimatedNumber';
import { AppText } from '@/shared/components/AppText';
import { Card } from '@/shared/components/Card';
import { IconTile } from '@/shared/components/IconTile';
import { getApplianceIcon } from '@/shared/utils/getApplianceIcon';

import {
  type ApplianceFormInput,
  type ApplianceFormOutput,
  applianceFormSchema,
} from '../schemas/applianceForm.schema';

const energyFieldsSchema = applianceFormSchema.pick({
  watts: true,
  qty: true,
  hoursPerDay: true,
  kind: true,
  hookupOnly: true,
});

interface EnergyPreviewProps {
  applianceId: string;
  control: Control<ApplianceFormInput, unknown, ApplianceFormOutput>;
}

/** The daily energy of the figures typed so far. */
export function EnergyPreview({ applianceId, control }: EnergyPreviewProps): ReactElement {
  const fields = energyFieldsSchema.safeParse(useWatch({ control })).data;
  const dailyWh = fields && !fields.hookupOnly ? calculateApplianceWh(fields) : 0;
  const hint = findStandardAppliance(applianceId)?.hint;

  return (
    <Card variant="highlighted">
      <View style={layout.row}>
        <IconTile icon={getApplianceIcon(applianceId)} tone="solid" size="large" />
        <View style={layout.fill}>
          <AnimatedNumber
            variant="heading"
            value={dailyWh}
            format={(value) => `${formatNumber(value)} Wh`}
          />
          <AppText variant="caption" color="secondary">
            {fields ? 'from your battery each day' : 'Fill in the power and time below'}
          </AppText>
        </View>
      </View>
      {hint ? (
        <AppText variant="caption" color="secondary">
          {hint}
        </AppText>
      ) : null}
    </Card>
  );
}
