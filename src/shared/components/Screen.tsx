import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/lib/theme';

import { ScreenBackground } from './ScreenBackground';
import { ScreenFooter } from './ScreenFooter';

/** Space kept below a focused field, so that its error message stays visible. */
const FIELD_MESSAGE_HEIGHT = 56;

interface ScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
  /** False gives an unpadded body, for a virtualised list or a canvas. */
  scrollable?: boolean;
  /** A change remounts the scroll view at the top, as for the next step of a form. */
  scrollKey?: string | number;
  contentStyle?: StyleProp<ViewStyle>;
}

export function Screen({
  header,
  footer,
  children,
  scrollable = true,
  scrollKey,
  contentStyle,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = spacing.xl + (footer ? 0 : insets.bottom);

  return (
    <View role="main" style={layout.fill}>
      <ScreenBackground />
      <SafeAreaView edges={['top', 'left', 'right']} style={layout.fill}>
        {header}
        {scrollable ? (
          <KeyboardAwareScrollView
            key={scrollKey}
            tabIndex={0}
            bottomOffset={footerHeight + FIELD_MESSAGE_HEIGHT}
            keyboardShouldPersistTaps="handled"
            style={layout.fill}
            contentContainerStyle={[layout.screenContent, { paddingBottom }, contentStyle]}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={[layout.fill, contentStyle]}>{children}</View>
        )}
      </SafeAreaView>
      {footer ? (
        <ScreenFooter height={footerHeight} onHeightChange={setFooterHeight}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}
