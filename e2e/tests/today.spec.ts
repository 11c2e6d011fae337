import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { signInToDemo } from '../support/site';

test('Today shows the cycle day and leads to the care team', async ({ stack, openApp }) => {
  const app = await openApp(await signInToDemo(stack, 'patient@example.org'));

  await expect(app.getByText('Cycle 2, Day 5')).toBeVisible();
  await checkScreen(app, 'today');
  await app.getByRole('button', { name: /Not a medical device/ }).click();
  await expect(app.getByRole('button', { name: /020 7946 0123/ })).toBeVisible();
  await checkScreen(app, 'contacts');
});
