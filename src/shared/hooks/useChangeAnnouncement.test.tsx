import { NavigationContext } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import type { ContextType } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useChangeAnnouncement } from './useChangeAnnouncement';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibility);

function renderMessages(messages: string[], { isFocused = true } = {}) {
  const navigation = { isFocused: () => isFocused } as ContextType<typeof NavigationContext>;
  const { rerender } = renderHook(useChangeAnnouncement, {
    initialProps: messages[0]!,
    wrapper: ({ children }) => <NavigationContext value={navigation}>{children}</NavigationContext>,
  });
  messages.forEach((message) => rerender(message));
  jest.runAllTimers();
}

beforeEach(() => {
  announceMock.mockClear();
});

it('does not announce the initial message', () => {
  renderMessages(['1 m']);

  expect(announceMock).not.toHaveBeenCalled();
});

it('announces only the last message of a burst', () => {
  renderMessages(['1 m', '2 m', '3 m']);

  expect(announceMock.mock.calls).toEqual([['3 m']]);
});

it('announces nothing from an unfocused screen', () => {
  renderMessages(['1 m', '2 m'], { isFocused: false });

  expect(announceMock).not.toHaveBeenCalled();
});
