import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/lib/theme';
import { Chip } from '@/shared/components/Chip';

import { removeAllLines, restoreRecommendedLines } from '../utils/cartActions';

export function CartActions({
  projectId,
  isEdited,
}: {
  projectId: string;
  isEdited: boolean;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <View style={styles.actions}>
      <Chip
        label="Add a part"
        icon="add"
        onPress={() => navigation.navigate('AddPart', { projectId })}
      />
      <Chip label="Remove all" icon="trash-outline" onPress={() => removeAllLines(projectId)} />
      {isEdited && (
        <Chip label="Restore" icon="refresh" onPress={() => restoreRecommendedLines(projectId)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
