import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { colors, radii, shadows, sizes, spacing } from '@/lib/theme';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconName } from '@/shared/components/Icon';
import { PressableScale } from '@/shared/components/PressableScale';

import type { TabParamList } from './routeTypes';

const TAB_ICONS: Record<keyof TabParamList, { selected: IconName; unselected: IconName }> = {
  Builds: { selected: 'bus', unselected: 'bus-outline' },
  Orders: { selected: 'cube', unselected: 'cube-outline' },
  Account: { selected: 'person', unselected: 'person-outline' },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  function selectTab(route: { key: string; name: string }): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const isSelected = index === state.index;
          const icons = TAB_ICONS[route.name as keyof TabParamList];
          return (
            <PressableScale
              key={route.key}
              role="tab"
              aria-label={route.name}
              aria-selected={isSelected}
              // The `tab` role maps to no iOS trait, so VoiceOver would read a plain label.
              aria-valuetext={Platform.select({
                ios: `Tab ${index + 1} of ${state.routes.length}`,
              })}
              pressedScale={0.92}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon
                  name={isSelected ? icons.selected : icons.unselected}
                  size={22}
                  color={isSelected ? 'primary' : 'muted'}
                />
              </View>
              <AppText
                variant="small"
                color={isSelected ? 'primary' : 'muted'}
                maxFontSizeMultiplier={1.4}
              >
                {route.name}
              </AppText>
            </PressableScale>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.white, ...shadows.bottomBar },
  tabs: { flexDirection: 'row', minHeight: sizes.tabBar, paddingHorizontal: spacing.screen },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xxs, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.iconButton,
    backgroundColor: colors.white,
  },
  selectedIndicator: { backgroundColor: colors.accent },
});
