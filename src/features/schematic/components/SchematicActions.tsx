import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { layout, spacing } from '@/lib/theme';
import { Button } from '@/shared/components/Button';

import type { PdfExport } from '../hooks/usePdfExport';

/** At 100% text size, the two buttons wrap in a narrower window. The header also exports. */
const MIN_WINDOW_WIDTH_FOR_EXPORT = 300;

export function SchematicActions({
  projectId,
  exportPdf,
  isExporting,
}: PdfExport & { projectId: string }): ReactElement {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();

  return (
    <View style={layout.wrap}>
      {width / fontScale >= MIN_WINDOW_WIDTH_FOR_EXPORT && (
        <Button
          label="Export PDF"
          variant="secondary"
          icon="document-outline"
          loading={isExporting}
          onPress={exportPdf}
          style={styles.button}
        />
      )}
      <Button
        label="Order the kit"
        onPress={() => navigation.navigate('Checkout', { projectId, kitOnly: true })}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
