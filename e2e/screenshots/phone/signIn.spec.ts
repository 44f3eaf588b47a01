import { expect, saveScreenshot, test } from '../../support/fixtures';
import { enterLastCode, getButton, openPhone, setOffline, submitEmail } from '../../support/phone';

test('sign-in', async ({ page, organization, devServer }) => {
  const { email } = organization.technicians[0].user;
  const codeInput = page.getByRole('textbox', { name: 'Code' });

  async function captureText(text: string | RegExp, name: string) {
    await expect(page.getByText(text)).toBeInViewport();
    await saveScreenshot(page, `sign-in-${name}`);
  }

  await openPhone(page);
  await captureText('signed and sealed', 'email');

  await submitEmail(page, 'technician@');
  await captureText('Enter a valid email address', 'email-invalid');

  await setOffline(page, true);
  await submitEmail(page, email);
  await captureText("Can't reach server, try again", 'unreachable');

  await setOffline(page, false);
  await submitEmail(page, email);
  await codeInput.fill('482');
  await captureText('Check your email', 'code');

  const isZeroCode = (await devServer.getLastCode(email)) === '000000';
  await codeInput.fill(isZeroCode ? '111111' : '000000');
  await captureText(/wrong or has expired/, 'code-wrong');

  await codeInput.clear();
  await enterLastCode(page, email);
  await expect(getButton(page, 'Scan a machine').first()).toBeVisible();
  await page.evaluate(() => localStorage.setItem('vendseal.dev.token', 'revoked'));
  await page.reload();
  await captureText('Sign in again to sync', 'session-expired');

  await getButton(page, /Sign in again to sync/).click();
  await captureText('Your work is safe on this phone', 'again');
});
