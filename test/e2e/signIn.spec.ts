import { fetchSignInCode } from '../../dev/demo/inboxClient';
import { createEmail } from '../support/email';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/fixtures';

test('signs in with a mailed code, stays signed in after a reload, and signs out', async ({
  page,
  baseURL,
}) => {
  const email = createEmail();
  await page.goto('/');
  await page.getByLabel('E-mail').fill('not an address');
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByText('Enter an address like')).toBeVisible();
  await expectAccessible(page);

  await page.getByLabel('E-mail').fill(` ${email.toUpperCase()} `);
  await page.getByRole('button', { name: 'Send code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await expect(codeField).toBeFocused();
  const code = await fetchSignInCode(baseURL, email);
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is not right')).toBeVisible();
  await codeField.fill(code);

  await expect(page.getByRole('button', { name: 'More', exact: true })).toBeVisible();
  await page.goto('/settings');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('E-mail')).toBeVisible();
  await page.reload();
  await expect(page.getByLabel('E-mail')).toBeVisible();
});

test('signs in to a demo account with one tap', async ({ page }) => {
  await page.goto('/more');
  await page.getByRole('button', { name: 'Owner' }).click();
  await expect(page.getByText('Alex Morgan')).toBeVisible();
});

test('returns to Sign in when the token is revoked', async ({ page, user, openApp }) => {
  await openApp(page, user);
  const { token } = await page.evaluate(() =>
    JSON.parse(localStorage.getItem('nowlane.credentials')),
  );
  await page.request.post('/auth/sign-out', { headers: { Authorization: `Bearer ${token}` } });
  await expect(page.getByText('Please sign in again')).toBeVisible();
});

test('lets one tab at a time own the storage', async ({ page, context, user, openApp }) => {
  await openApp(page, user);
  const secondTab = await context.newPage();
  await secondTab.goto('/');
  await secondTab.getByRole('button', { name: 'Use here' }).click();
  await expect(secondTab.getByRole('button', { name: 'More', exact: true })).toBeVisible();
  await expect(page.getByText('Open in another tab')).toBeVisible();
});

for (const [provider, name] of [
  ['Apple', 'Jordan Lee'],
  ['Google', 'Casey Kim'],
]) {
  test(`signs in with ${provider}`, async ({ page }) => {
    await page.goto('/more');
    await page.getByRole('button', { name: `Continue with ${provider}` }).click();
    await expect(page.getByText(name)).toBeVisible();
  });
}

test('shows no button for a provider that the server lacks', async ({ page }) => {
  await page.route('/auth/providers', (route) => route.fulfill({ json: ['google'] }));
  await page.goto('/');
  await expect(page.getByRole('button', { name: 'Continue with' })).toHaveText([
    'Continue with Google',
  ]);
});
