import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { findSavings } from '@/engine/savings/findSavings';
import { buildProject } from '@/engine/testing/buildProject';
import { testCatalogue } from '@/engine/testing/testCatalogue';

import { useSavings } from './useSavings';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
const project = buildProject({ cooking: 'induction' });

function renderSavings({ isFocused = true } = {}) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return renderHook(useSavings, { initialProps: project });
}

describe('useSavings', () => {
  it('returns null on the first render', () => {
    expect(renderSavings().result.current).toBeNull();
  });

  it('returns the savings after the delay', () => {
    const { result } = renderSavings();

    act(() => jest.runOnlyPendingTimers());

    expect(result.current).toEqual(findSavings(project, testCatalogue));
  });

  it('does not search while the screen is unfocused', () => {
    const { result } = renderSavings({ isFocused: false });

    act(() => jest.runOnlyPendingTimers());

    expect(result.current).toBeNull();
  });

  it('withholds stale savings after an edit', () => {
    const { result, rerender } = renderSavings();
    act(() => jest.runOnlyPendingTimers());

    rerender({ ...project, systemTier: 'budget' });

    expect(result.current).toBeNull();
  });
});
