import { clearInitialURL, createURL, getLinkingURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';

const SUBMITTED_URL_PATTERN = /[?&]result=submitted\b/;
/** Android reports a dismissal when the app resumes, which can precede the return link. */
const RETURN_LINK_TIMEOUT_MS = 1000;

export function getPaymentReturnUrl(): string {
  return createURL('payment-return');
}

/** True when a submitted card page launched the app, or was the last link to reach it. */
export function hasSubmittedReturnLink(): boolean {
  return SUBMITTED_URL_PATTERN.test(getLinkingURL() ?? '');
}

/** Resolves to true when the builder submitted a card. */
export async function openCardPage(paymentUrl: string): Promise<boolean> {
  // An earlier payment's return link must not count for this one.
  clearInitialURL();
  // An ephemeral session skips the iOS prompt that describes the page as a sign-in.
  const result = await openAuthSessionAsync(paymentUrl, getPaymentReturnUrl(), {
    preferEphemeralSession: true,
  });
  if (result.type === 'success') return SUBMITTED_URL_PATTERN.test(result.url);
  if (result.type !== 'dismiss') return false;

  await new Promise<void>((resolve) => setTimeout(resolve, RETURN_LINK_TIMEOUT_MS));
  return hasSubmittedReturnLink();
}
