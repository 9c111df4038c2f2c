import { refundOrder, shipOrder, signInAsStaff } from '../support/backOffice';
import { captureWholePage } from '../support/captureWholePage';
import { API_URL } from '../support/environment';
import { prepareFullOrder } from '../support/fullOrder';
import { createPaidOrder } from '../support/orders';
import { expect, test } from '../support/test';

/** Newest first, as `/dev/mail` lists them. */
const EMAIL_NAMES = ['refunded', 'shipped', 'paid', 'sign-in-code'];

test.use({ deviceScaleFactor: 1 });

test('emails', async ({ page }) => {
  test.slow();
  const { account, request } = await prepareFullOrder(page);
  const lines = request.lines.slice(0, 4);
  const { id } = await createPaidOrder(page, account, { ...request, lines });
  await signInAsStaff(page);
  await shipOrder(page, id, 'AB 1234 5678 9GB');
  await refundOrder(page, id);

  const response = await page.request.get(`${API_URL}/dev/mail`, {
    params: { to: account.user.email },
  });
  const emails: { html: string }[] = await response.json();

  expect(emails).toHaveLength(EMAIL_NAMES.length);
  // The back office's content security policy would block the emails' inline styles.
  await page.goto('about:blank');
  for (const [index, { html }] of emails.entries()) {
    await page.setContent(html);
    await captureWholePage(page, `email-${EMAIL_NAMES[index]}`);
  }
});
