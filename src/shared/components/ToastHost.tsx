import { type ReactElement, useEffect } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { colors, radii, shadows, sizes, spacing } from '@/lib/theme';

import { hideToast, useToastStore } from '../utils/toast';
import { AppText } from './AppText';
import { PressableScale } from './PressableScale';

const MESSAGE_TIMEOUT_MS = 3500;
const ACTION_TIMEOUT_MS = 8000;

export function ToastHost(): ReactElement | null {
  const { toast, bottomOffset } = useToastStore();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;

  const { message, action } = toast;
  const bottom = (bottomOffset ?? insets.bottom + sizes.tabBar) + spacing.md;
  const content = (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.frame, { bottom }]}>
      <Animated.View role="status" entering={FadeInDown} style={styles.toast}>
        <AppText variant="captionStrong" color="inverse" style={styles.message}>
          {message}
        </AppText>
        {action && (
          <PressableScale
            role="button"
            style={styles.action}
            onPress={() => {
              hideToast();
              action.onPress();
            }}
          >
            <AppText variant="bodyStrong" color="inverseAccent">
              {action.label}
            </AppText>
          </PressableScale>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );

  // iOS presents modal screens above the root view.
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {content}
    </FullWindowOverlay>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute', left: spacing.screen, right: spacing.screen },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.button,
    borderRadius: radii.button,
    backgroundColor: colors.inverseSurface,
    ...shadows.floating,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: { justifyContent: 'center', minHeight: sizes.button, paddingHorizontal: spacing.lg },
});
