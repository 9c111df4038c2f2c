import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { layout, spacing } from '@/lib/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconTile, type IconTileTone } from './IconTile';
import { PressableScale } from './PressableScale';
import { TextColumn } from './TextColumn';

interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconTone?: IconTileTone;
  /** An element in the icon's position, such as a product image. */
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
  destructive?: boolean;
  showChevron?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconTone,
  leading,
  trailing,
  onPress,
  destructive = false,
  showChevron = true,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon ? <IconTile icon={icon} tone={destructive ? 'error' : iconTone} /> : leading}
      <View style={styles.body}>
        <TextColumn>
          <AppText variant="bodyStrong" color={destructive ? 'error' : 'primary'}>
            {title}
          </AppText>
          {subtitle ? (
            <AppText variant="caption" color="muted">
              {subtitle}
            </AppText>
          ) : null}
        </TextColumn>
        {trailing}
      </View>
    </>
  );

  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <PressableScale role="button" onPress={() => onPress()} style={styles.row}>
      {content}
      {showChevron && <Icon name="chevron-forward" size={16} color="muted" />}
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, minHeight: 60, paddingVertical: spacing.sm + spacing.xxs },
  body: { ...layout.rowBetween, flex: 1, columnGap: spacing.sm, rowGap: spacing.xs },
});
