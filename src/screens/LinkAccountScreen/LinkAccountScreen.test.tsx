import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../test/fakeServer';
import { replyWithError } from '../../../test/fakeServer/reply';
import { EMAIL } from '../../../test/support/account';
import {
  enterCode,
  linkThroughScreens,
  pressButton,
  renderSettings,
  submitEmail,
} from '../../../test/support/accountScreens';

let server: FakeServer;
beforeEach(async () => {
  server = new FakeServer();
  await renderSettings(server);
});

const readCode = () => server.signIn.readCode(EMAIL);
const findAlert = (name: string | RegExp) => screen.findByRole('alert', { name });

test('links with an address and a code as people type and paste them', async () => {
  await submitEmail(' Ann@Example.com ');
  await enterCode(() => readCode().replace(/^.../, ' $& '));
  expect(await screen.findByText('No backup yet')).toBeVisible();
});

test('an incomplete address says what to type', async () => {
  await submitEmail('ann@example');
  expect(await findAlert('Enter an email address, like name@example.com')).toBeVisible();
});

test.each([
  [replyWithError(429, 'rate_limited', { 'retry-after': '700' }), /Try again in 12 minutes/],
  [replyWithError(429, 'rate_limited', { 'retry-after': '80000' }), /Try again in 23 hours/],
  [replyWithError(503, 'mail_unavailable'), /The email couldn’t be sent/],
])('a refused request %# shows its message and keeps the address', async (reply, message) => {
  server.intercept = () => reply;
  await submitEmail();
  expect(await findAlert(message)).toBeVisible();
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test.each([
  [replyWithError(400, 'wrong_code'), /That code isn’t right/],
  [replyWithError(429, 'too_many_attempts'), /Too many wrong tries/],
])('a refused code %# shows its message', async (reply, message) => {
  server.intercept = (route, handle) => (route === 'POST /auth/verify' ? reply : handle());
  await submitEmail();
  await enterCode(readCode);
  expect(await findAlert(message)).toBeVisible();
});

test('an incomplete code is not sent', async () => {
  await submitEmail();
  await enterCode(() => '123');
  await pressButton('Verify code');
  expect(await findAlert('Enter all 6 digits')).toBeVisible();
});

test('Resend code replaces an expired code', async () => {
  await submitEmail();
  await enterCode(() => {
    server.signIn.expireCodes();
    return '123456';
  });
  await findAlert(/That code has expired/);
  await pressButton('Resend code');
  await findAlert('We sent a new code');
  await enterCode(readCode);
  expect(await screen.findByText('No backup yet')).toBeVisible();
});

test('Change address returns to the typed address', async () => {
  await submitEmail();
  await pressButton('Change address');
  expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
});

test('a failed search for a backup can be retried', async () => {
  server.intercept = (route, handle) =>
    route === 'GET /backup/metadata' ? replyWithError(503, 'database_unavailable') : handle();
  await linkThroughScreens(server);
  await findAlert(/The service isn’t available/);
  server.intercept = null;
  await pressButton('Retry');
  expect(await screen.findByText('No backup yet')).toBeVisible();
});
