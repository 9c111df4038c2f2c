import type { CodeRequest, VerifyRequest, VerifyResponse } from '@/lib/generated/api';
import { httpClient } from '@/lib/httpClient';

export async function requestCode(body: CodeRequest): Promise<void> {
  await httpClient.post('/auth/code', body);
}

export async function verifyCode(body: VerifyRequest): Promise<VerifyResponse> {
  const { data } = await httpClient.post<VerifyResponse>('/auth/verify', body);
  return data;
}
