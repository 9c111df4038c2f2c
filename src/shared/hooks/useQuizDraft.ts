import { createStorageKey, createUserStorageKey } from '@/lib/storageKeys';
import { selectOwnerId, useSessionStore } from '@/stores/sessionStore';

import { type QuizDraft, quizDraftSchema } from '../utils/quizDraft.schema';
import { type StoredValue, useStoredValue } from './useStoredValue';

const DRAFT_NAME = 'quizDraft';

/** The key of a draft that a guest started. */
export const QUIZ_DRAFT_KEY = createStorageKey(DRAFT_NAME);

/** The unfinished quiz, which survives a restart. A guest's draft stays open after sign-in. */
export function useQuizDraft(): StoredValue<QuizDraft> {
  const ownerId = useSessionStore(selectOwnerId);
  const ownerKey = ownerId ? createUserStorageKey(ownerId, DRAFT_NAME) : QUIZ_DRAFT_KEY;
  const guestDraft = useStoredValue(QUIZ_DRAFT_KEY, quizDraftSchema);
  const ownerDraft = useStoredValue(ownerKey, quizDraftSchema);
  return guestDraft.isLoading || guestDraft.value ? guestDraft : ownerDraft;
}
