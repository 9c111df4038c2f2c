import { jwtDecode } from 'jwt-decode';

/** Reads only the subject and the expiry. The server verifies the signature. */
export function isTokenCurrent(accessToken: string, userId: string): boolean {
  try {
    const { sub, exp = 0 } = jwtDecode(accessToken);
    return sub === userId && exp * 1000 > Date.now();
  } catch {
    return false;
  }
}
