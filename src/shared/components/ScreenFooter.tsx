import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { setToastOffset } from '../utils/toast';

interface ScreenFooterProps {
  height: number;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

/** Keeps its content above the keyboard, and toasts above its content. */
export function ScreenFooter({
  height,
  onHeightChange,
  children,
}: ScreenFooterProps): ReactElement {
  const insets = useSafeAreaInsets();

  useFocusEffect(
    useCallback(() => {
      setToastOffset(height);
      return () => setToastOffset(null);
    }, [height]),
  );

  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
    >
      {children}
    </KeyboardStickyView>
  );
}
