import { httpClient } from '@/lib/httpClient';

export async function requestAccountDeletion(): Promise<void> {
  await httpClient.post('/account/deletion');
}
