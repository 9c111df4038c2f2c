import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { useCatalogueRevalidation } from '@/features/catalogue/hooks/useCatalogueRevalidation';
import { colors } from '@/lib/theme';

import { linking } from './linking';
import { RootNavigator } from './RootNavigator';

const navigationTheme: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function AppNavigation(): ReactElement {
  useCatalogueRevalidation();

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onReady={hideSplashScreen}
    >
      <RootNavigator />
    </NavigationContainer>
  );
}
