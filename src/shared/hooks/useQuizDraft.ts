import { createStorageKey } from '@/lib/storageKeys';

import { type QuizDraft, quizDraftSchema } from '../utils/quizDraft.schema';
import { type StoredValue, useStoredValue } from './useStoredValue';

export const QUIZ_DRAFT_KEY = createStorageKey('quizDraft');

/** The unfinished quiz, which survives a restart. */
export function useQuizDraft(): StoredValue<QuizDraft> {
  return useStoredValue(QUIZ_DRAFT_KEY, quizDraftSchema);
}
