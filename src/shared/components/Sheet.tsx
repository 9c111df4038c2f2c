import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeInDown, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, layout, radii, spacing } from '@/lib/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';

interface SheetProps {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** iOS only: called after the closing transition. */
  onDismiss?: () => void;
  children: ReactNode;
  /** Buttons that stay visible while `children` scroll. */
  footer?: ReactNode;
}

/** A bottom sheet without keyboard avoidance. Forms use modal screens. */
export function Sheet({
  visible,
  title,
  onClose,
  onDismiss,
  children,
  footer,
}: SheetProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    // An open keyboard would cover the sheet's buttons.
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
      onDismiss={onDismiss}
    >
      <View style={[styles.scrim, { paddingTop: insets.top + spacing.xxl }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={FadeInDown}
          onAccessibilityEscape={onClose}
          style={[styles.panel, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="figure" numberOfLines={3} style={layout.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label="Close" variant="recessed" onPress={onClose} />
          </View>
          <ScrollView
            tabIndex={0}
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
  header: { ...layout.row, padding: spacing.screen, paddingBottom: spacing.sm },
  content: { gap: spacing.md, padding: spacing.screen, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
});
