import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@/engine/format';
import type { Project } from '@/engine/project/project.schema';
import { colors, layout, radii, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';
import { SelectionMark } from '@/shared/components/SelectionMark';
import { usePlan } from '@/shared/hooks/usePlan';

interface LengthConfirmationProps {
  project: Project;
  isConfirmed: boolean;
  onChange: (isConfirmed: boolean) => void;
}

export function LengthConfirmation({
  project,
  isConfirmed,
  onChange,
}: LengthConfirmationProps): ReactElement {
  const navigation = useNavigation();
  const { runs } = usePlan(project);
  const estimateCount = runs.filter(({ lengthSource }) => lengthSource !== 'measured').length;

  return (
    <>
      <PressableScale
        role="button"
        onPress={() =>
          navigation.navigate('VanLayout', { projectId: project.id, initialTab: 'lengths' })
        }
        style={styles.reviewLink}
      >
        <Icon name="resize-outline" color={estimateCount > 0 ? 'warning' : 'success'} />
        <View style={layout.fill}>
          <AppText variant="captionStrong">
            {estimateCount > 0
              ? formatCount(estimateCount, 'length is an estimate.', 'lengths are estimates.')
              : 'Every length is measured.'}
          </AppText>
          <AppText variant="caption" color="secondary">
            Check them before we cut.
          </AppText>
        </View>
        <AppText variant="captionStrong">Review</AppText>
        <Icon name="chevron-forward" size={16} />
      </PressableScale>
      <PressableScale
        role="checkbox"
        aria-checked={isConfirmed}
        onPress={() => onChange(!isConfirmed)}
        style={styles.checkbox}
      >
        <SelectionMark selected={isConfirmed} shape="checkbox" />
        <AppText variant="captionStrong" style={layout.fill}>
          I’ve checked these lengths
        </AppText>
      </PressableScale>
    </>
  );
}

const styles = StyleSheet.create({
  reviewLink: {
    ...layout.row,
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.iconButton,
    backgroundColor: colors.white,
  },
  checkbox: { ...layout.row, minHeight: sizes.touchTarget },
});
