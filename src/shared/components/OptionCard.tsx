import { selectionAsync } from 'expo-haptics';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '@/lib/theme';

import { AppText } from './AppText';
import { Card } from './Card';
import { HighlightFill } from './HighlightFill';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { PressableScale } from './PressableScale';
import { SelectionMark } from './SelectionMark';

const BORDER_WIDTH = 2;
const PADDING = spacing.lg - BORDER_WIDTH;

interface OptionCardProps {
  title: string;
  selected: boolean;
  onPress: () => void;
  description?: string;
  icon?: IconName;
  /** An element in the icon's position, such as a product image. */
  leading?: ReactNode;
  /** Text beside the title, such as a price. */
  value?: string;
  /** Non-interactive elements below the description. */
  badges?: ReactNode;
  disabled?: boolean;
  /** Content below the radio control, which may hold its own buttons. */
  children?: ReactNode;
}

/** One choice of a `radiogroup`. */
export function OptionCard({
  title,
  selected,
  onPress,
  description,
  icon,
  leading,
  value,
  badges,
  disabled = false,
  children,
}: OptionCardProps): ReactElement {
  const graphic = icon ? <IconTile icon={icon} tone={selected ? 'solid' : 'accent'} /> : leading;

  function selectOption(): void {
    void selectionAsync();
    onPress();
  }

  return (
    <Card style={[styles.card, selected && styles.selected, disabled && styles.disabled]}>
      {selected && <HighlightFill borderRadius={radii.card - BORDER_WIDTH} />}
      <PressableScale
        role="radio"
        aria-checked={selected}
        disabled={disabled}
        onPress={selectOption}
        style={[styles.control, !graphic && styles.topAligned]}
      >
        {graphic ?? <SelectionMark selected={selected} />}
        <View style={styles.texts}>
          <View style={layout.rowBetween}>
            <AppText variant="bodyStrong" color={disabled ? 'muted' : 'primary'}>
              {title}
            </AppText>
            {value ? <AppText variant="bodyStrong">{value}</AppText> : null}
          </View>
          {description ? (
            <AppText variant="caption" color="muted">
              {description}
            </AppText>
          ) : null}
          {badges ? <View style={styles.badges}>{badges}</View> : null}
        </View>
        {graphic ? <SelectionMark selected={selected} /> : null}
      </PressableScale>
      {children ? <View style={styles.details}>{children}</View> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, borderWidth: BORDER_WIDTH, borderColor: colors.card },
  selected: { borderColor: colors.accent },
  disabled: { borderColor: colors.border, backgroundColor: colors.background },
  control: { ...layout.row, padding: PADDING },
  topAligned: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: spacing.xxs },
  badges: { ...layout.wrap, gap: spacing.xs, paddingTop: spacing.xs },
  details: { gap: spacing.sm, paddingHorizontal: PADDING, paddingBottom: PADDING },
});
