import type { VerifyResponse } from '@/lib/generated/api';
import { buildAccessToken, TEST_USER } from '@/stores/testing/seedStores';

export const VERIFY_RESPONSE: VerifyResponse = {
  accessToken: buildAccessToken(TEST_USER.id),
  user: { ...TEST_USER, createdAt: '2027-01-04T18:12:00Z', deletionRequested: false },
};
