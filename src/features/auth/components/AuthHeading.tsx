import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import type { IconName } from '@/shared/components/Icon';
import { IconTile } from '@/shared/components/IconTile';

interface AuthHeadingProps {
  icon: IconName;
  title: string;
  /** The introduction's text. */
  children: ReactNode;
}

/** Kept short, so that the field below it stays above the keyboard on a small phone. */
export function AuthHeading({ icon, title, children }: AuthHeadingProps): ReactElement {
  return (
    <View style={styles.heading}>
      <View style={layout.row}>
        <IconTile icon={icon} tone="solid" />
        <AppText role="heading" variant="heading" style={layout.fill}>
          {title}
        </AppText>
      </View>
      <AppText color="muted">{children}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.md, paddingVertical: spacing.sm },
});
