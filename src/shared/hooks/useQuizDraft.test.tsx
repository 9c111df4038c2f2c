import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { queryClient } from '@/lib/queryClient';
import { OTHER_USER, seedSession } from '@/stores/testing/seedStores';
import { buildQuizDraft } from '@/testing/buildQuizDraft';
import { advanceTime } from '@/testing/interactions';

import { useQuizDraft } from './useQuizDraft';

const draft = buildQuizDraft('usage');

async function readDraftAfterSignIn() {
  const { result } = renderHook(useQuizDraft, {
    wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
  });
  await advanceTime(10);
  result.current.saveValue(draft);
  act(() => seedSession(OTHER_USER));
  await advanceTime(10);
  return result.current.value;
}

it('keeps the draft of a guest who signs in', async () => {
  expect(await readDraftAfterSignIn()).toEqual(draft);
});

it('hides the draft of one account from the next', async () => {
  seedSession();

  expect(await readDraftAfterSignIn()).toBeNull();
});
