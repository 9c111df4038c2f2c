import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';

import { linking } from './linking';

jest.mock('expo-linking', () => ({ createURL: () => 'vanloom:///' }));

function resolvePath(path: string) {
  const state = getStateFromPath(path, linking.config);
  return state && findFocusedRoute(state);
}

it('puts the tabs beneath a linked screen', () => {
  const state = getStateFromPath('builds/van-1/schematic', linking.config);

  expect(state?.routes.map(({ name }) => name)).toEqual(['Tabs', 'Schematic']);
});

it('leaves navigation alone when the card page redirects to the app', () => {
  expect(resolvePath('payment-return?result=submitted')).toBeUndefined();
});

it('ignores a path with a malformed escape', () => {
  expect(resolvePath('builds/%E0%A4%A')).toBeUndefined();
});

it('falls back to the floor plan for an unknown initialTab', () => {
  expect(resolvePath('builds/van-1/layout?initialTab=roof')?.params).toEqual({
    projectId: 'van-1',
    initialTab: 'floorPlan',
  });
});

it('parses kitOnly=false as false', () => {
  expect(resolvePath('builds/van-1/checkout?kitOnly=false')?.params).toEqual({
    projectId: 'van-1',
    kitOnly: false,
  });
});
