import { randomUUID } from 'node:crypto';
import { signInToApp, submitEnrolment } from '../support/account';
import { checkScreen } from '../support/checkScreen';
import { expect, test } from '../support/fixtures';
import { readSignInCode } from '../support/site';

const generateEmail = () => `${randomUUID().slice(0, 8)}@example.org`;

test('a first run leads through the introduction to a pasted code', async ({ stack, openApp }) => {
  const email = generateEmail();
  const app = await openApp();
  await expect(app.getByRole('heading', { name: 'Calendula' })).toBeVisible();
  await checkScreen(app, 'welcome');
  await app.getByRole('button', { name: 'Continue with e-mail' }).click();
  await app.getByRole('button', { name: 'Next' }).waitFor();
  await checkScreen(app, 'introduction');
  await app.getByRole('button', { name: 'Next' }).click();
  await expect(app.getByText('Your care team reads it')).toBeVisible();
  await checkScreen(app, 'introduction-readers');
  await app.getByRole('button', { name: 'Next' }).click();
  await expect(app.getByText('It is not for emergencies')).toBeVisible();
  await checkScreen(app, 'introduction-emergencies');
  await app.getByRole('button', { name: 'I understand' }).click();
  await app.getByLabel('E-mail address').fill(email);
  await checkScreen(app, 'sign-in');
  await app.getByRole('button', { name: 'Send me a code' }).click();
  await app.getByRole('button', { name: 'Send a new code' }).click();
  await expect(app.getByText('We sent a new code.')).toBeVisible();
  await checkScreen(app, 'sign-in-code');

  const code = await readSignInCode(stack, email);
  await app.getByLabel('Six-digit code').fill(` ${code.slice(0, 3)} ${code.slice(3)}`);

  await expect(app.getByRole('heading', { name: 'Join your trial' })).toBeVisible();
  await checkScreen(app, 'enrolment');
});

test('sign-in explains a missing connection and a wrong code', async ({ stack, openApp }) => {
  const email = generateEmail();
  const app = await openApp(undefined, { path: '/sign-in' });
  await app.getByLabel('E-mail address').fill(email);
  await app.context().setOffline(true);
  await app.getByRole('button', { name: 'Send me a code' }).click();
  await expect(app.getByText("We can't reach Calendula.")).toBeVisible();
  await checkScreen(app, 'sign-in-offline');
  await app.context().setOffline(false);
  await app.getByRole('button', { name: 'Send me a code' }).click();

  const code = await readSignInCode(stack, email);
  await app.getByLabel('Six-digit code').fill(code === '000000' ? '111111' : '000000');

  await expect(app.getByText("That code isn't right.")).toBeVisible();
  await checkScreen(app, 'sign-in-code-wrong');
});

test('enrolment scrolls to the first field with an error', async ({ stack, openApp }) => {
  const app = await openApp(undefined, { viewport: { width: 320, height: 480 } });
  await signInToApp(app, stack, generateEmail());
  await app.getByLabel('Participant code').fill('LDN-0201');
  await app.getByLabel('Day', { exact: true }).fill('14');
  await app.getByLabel('Month').fill('3');
  await app.getByLabel('Year').fill('1961');

  await app.getByRole('button', { name: 'Ask to join' }).click();

  await expect(app.getByText('Tick this box to continue.')).toBeInViewport();
});

test('enrolment names each missing answer, and shows the privacy notice', async ({
  stack,
  openApp,
}) => {
  const app = await openApp();
  await signInToApp(app, stack, generateEmail());

  await app.getByRole('button', { name: 'Ask to join' }).click();
  await expect(app.getByRole('alert')).toHaveCount(3);
  await checkScreen(app, 'enrolment-errors');

  await app.getByRole('button', { name: 'Read the privacy notice' }).click();
  await expect(app.getByRole('heading', { name: 'Who sees it' })).toBeVisible();
  await checkScreen(app, 'enrolment-privacy');
});

test('a code that is not on the roster gets one generic message', async ({ stack, openApp }) => {
  const app = await openApp();
  await signInToApp(app, stack, generateEmail());

  await submitEnrolment(app, 'NOT-ON-ROSTER');

  await expect(app.getByText("We couldn't match that code and date of birth.")).toBeVisible();
  await checkScreen(app, 'enrolment-mismatch');
});

test('a rejected applicant sees the reason and may apply again', async ({
  stack,
  site,
  openApp,
}) => {
  const applicant = await site.createPatient({ status: 'rejected' });
  await stack.runSql(
    "UPDATE participant SET status_reason = 'Your consent form is not signed yet.' WHERE id = $1",
    [applicant.participantId],
  );
  const app = await openApp(applicant);
  await expect(app.getByText('Your consent form is not signed yet.')).toBeVisible();
  await checkScreen(app, 'rejected');

  await app.getByRole('button', { name: 'Check my details and ask again' }).click();
  await submitEnrolment(app, applicant.code);

  await expect(app.getByText('Waiting for approval')).toBeVisible();
});

for (const [status, title] of [
  ['withdrawn', 'You have left the trial'],
  ['completed', 'You have completed the trial'],
] as const) {
  test(`a ${status} participant is signed out and told so`, async ({ site, openApp }) => {
    const app = await openApp(await site.createPatient({ status }));

    await expect(app.getByText(title)).toBeVisible();
    await checkScreen(app, status);
  });
}

test('an unknown link leads back to the start', async ({ site, openApp }) => {
  const app = await openApp(await site.createPatient(), { path: '/no-such-page' });
  await expect(app.getByText("This page isn't here")).toBeVisible();
  await checkScreen(app, 'not-found');

  await app.getByRole('button', { name: 'Go to the start' }).click();

  await expect(app.getByRole('button', { name: /^Record,/ })).toBeVisible();
});
