import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';

export function MissingProjectScreen(): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyState
        title="This build isn’t here"
        message="It has been deleted, or it belongs to an account that isn’t signed in on this phone."
        action={{
          label: 'See your builds',
          onPress: () => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Builds' })),
        }}
      />
    </Screen>
  );
}
