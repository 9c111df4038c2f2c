import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/lib/theme';
import { Button } from '@/shared/components/Button';

import type { PdfExport } from '../hooks/usePdfExport';

export function SchematicActions({
  projectId,
  exportPdf,
  isExporting,
}: PdfExport & { projectId: string }): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={layout.wrap}>
      <Button
        label="Export PDF"
        variant="secondary"
        icon="document-outline"
        loading={isExporting}
        onPress={exportPdf}
        style={styles.button}
      />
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
