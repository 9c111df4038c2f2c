import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, radii, sizes, spacing, tones } from '@/lib/theme';

import { GLOSSARY, type GlossaryTermId } from '../utils/glossary';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** Expands in place, because iOS cannot open one sheet above another. */
export function GlossaryTerm({ term }: { term: GlossaryTermId }): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const { question, explanation } = GLOSSARY[term];

  return (
    <View>
      <PressableScale
        role="button"
        aria-label={question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.question}
      >
        <Icon name={isExpanded ? 'help-circle' : 'help-circle-outline'} size={18} color="info" />
        <AppText variant="captionStrong" color="info" style={layout.fill}>
          {question}
        </AppText>
      </PressableScale>
      {isExpanded && (
        <View style={styles.explanation}>
          <AppText variant="caption" color="info">
            {explanation}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  question: { ...layout.row, gap: spacing.xs + spacing.xxs, minHeight: sizes.touchTarget },
  explanation: {
    padding: spacing.md,
    marginBottom: spacing.md,
    borderRadius: radii.control,
    backgroundColor: tones.info.background,
  },
});
