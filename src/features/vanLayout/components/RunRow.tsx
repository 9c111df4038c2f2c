import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Diagnostic } from '@/engine/diagnostic.types';
import { formatLength } from '@/engine/format';
import type { Run } from '@/engine/wiring/wiring.types';
import { spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Banner } from '@/shared/components/Banner';
import { ListRow } from '@/shared/components/ListRow';

import { LengthSourceBadge } from './LengthSourceBadge';

interface RunRowProps {
  projectId: string;
  run: Run;
  errors: readonly Diagnostic[];
}

export function RunRow({ projectId, run, errors }: RunRowProps): ReactElement {
  const navigation = useNavigation();

  return (
    <>
      <ListRow
        title={run.name}
        onPress={() => navigation.navigate('CableLength', { projectId, runId: run.id })}
        trailing={
          <View style={styles.length}>
            <AppText variant="bodyStrong" tabular>
              {formatLength(run.lengthM)}
            </AppText>
            <LengthSourceBadge source={run.lengthSource} />
          </View>
        }
      />
      {errors.map(({ message, remedy }) => (
        <View key={message} style={styles.error}>
          <Banner tone="error" message={`${message} ${remedy}`} />
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  length: { alignItems: 'center', gap: spacing.xxs },
  error: { paddingBottom: spacing.md },
});
