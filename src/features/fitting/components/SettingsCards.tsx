import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DeviceSettings, SettingsSheet } from '@/engine/fitting/fitting.types';
import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { ListCard } from '@/shared/components/ListCard';
import { ListRow } from '@/shared/components/ListRow';
import { ProductImage } from '@/shared/components/ProductImage';
import { useCatalogue } from '@/shared/hooks/useCatalogue';

import { GlossaryLinks } from './GlossaryLinks';

function DeviceCard({ device }: { device: DeviceSettings }): ReactElement {
  const item = useCatalogue().itemsBySku.get(device.sku);

  return (
    <ListCard>
      <View style={styles.heading}>
        <ListRow
          title={device.title}
          subtitle={device.productName}
          // Only an inverter/charger can be another brand's, and so have no catalogue item.
          leading={<ProductImage item={item} category="inverterCharger" size={48} />}
        />
        <AppText variant="caption" color="secondary">
          {device.method}
        </AppText>
      </View>
      {device.settings.map(({ label, value, note }) => (
        <View accessible key={label} style={styles.setting}>
          <View style={layout.rowBetween}>
            <AppText color="secondary">{label}</AppText>
            <AppText variant="bodyStrong" tabular>
              {value}
            </AppText>
          </View>
          {note ? (
            <AppText variant="caption" color="muted">
              {note}
            </AppText>
          ) : null}
        </View>
      ))}
    </ListCard>
  );
}

export function SettingsCards({ sheet }: { sheet: SettingsSheet }): ReactElement {
  return (
    <>
      <Banner tone="accent" icon="battery-charging-outline" message={sheet.summary} />
      {sheet.warning ? <Banner tone="warning" message={sheet.warning} /> : null}
      {sheet.devices.map((device) => (
        <DeviceCard key={device.id} device={device} />
      ))}
      <GlossaryLinks text={sheet.devices.map(({ title }) => title).join()} />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  setting: { gap: spacing.xxs, paddingVertical: spacing.md },
});
