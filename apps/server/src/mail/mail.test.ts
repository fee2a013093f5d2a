import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createNetwork, registerUser, TestClient } from '../../test/client';
import { TestServer } from '../../test/server';

const inbox: { to: string; message: string }[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  allowInsecureAuth: true,
  disableReverseLookup: true,
  onAuth: ({ username, password }, _, done) => done(password === 's3cret' ? null : new Error('No'), { user: username }),
  onRcptTo: ({ address }, _, done) => done(address.startsWith('bounce') ? new Error('No such mailbox') : null),
  async onData(stream, { envelope }, done) {
    const quotedPrintable = (await text(stream)).replaceAll('=\r\n', '');
    const bytes = quotedPrintable.replace(/=([0-9A-F]{2})/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));
    inbox.push({ to: envelope.rcptTo[0].address, message: Buffer.from(bytes, 'latin1').toString() });
    done();
  },
});
let server: TestServer;

beforeAll(async () => {
  smtp.listen(0, '127.0.0.1');
  await once(smtp.server, 'listening');
  server = await new TestServer({
    SMTP_URL: `smtp://ffm:s3cret@127.0.0.1:${smtp.server.address().port}`,
    MAIL_FROM: 'ffm@example.com',
    PUBLIC_URL: 'http://ffm.example.com',
    LOG_LEVEL: 'silent',
  }).start();
});
afterAll(async () => {
  await server.remove();
  await new Promise((resolve) => smtp.close(resolve));
});

const lettersTo = (email) => inbox.filter(({ to }) => to === email).map(({ message }) => message);
const forgot = (email) => new TestClient(server.url).send('POST', '/auth/forgot-password', { body: { email } });

test("an invite is mailed in the inviter's language, with a link to the public address that joins", async () => {
  const { admin } = await createNetwork(server.url);
  const member = await registerUser(server.url);
  const invite = await admin.post('/members', { email: member.email, role: 'manager', companyIds: [] });
  expect(invite).toMatchObject({ mailed: true, inviteUrl: `http://ffm.example.com/invite#${invite.inviteToken}` });
  const [letter] = lettersTo(member.email);
  expect(letter).toContain('Tester convidou você para Test network');
  expect(await member.post('/invites/accept', { token: /http\S+/.exec(letter)[0] })).toEqual({
    networkId: admin.networkId,
  });
});

test('an invite that the mail server refuses still stands, and says that it was not mailed', async () => {
  const { admin } = await createNetwork(server.url);
  const invite = await admin.post('/members', { email: 'bounce@example.com', role: 'manager', companyIds: [] });
  expect(invite).toMatchObject({ mailed: false, status: 'pending' });
});

test('a forgotten password is reset by a mailed link, and an unknown address gets the same answer', async () => {
  const user = await registerUser(server.url);
  await user.patch('/me', { locale: 'en' });
  expect([(await forgot('nobody@example.com')).status, (await forgot(user.email)).status]).toEqual([204, 204]);
  await expect.poll(() => lettersTo(user.email), { timeout: 10_000 }).toHaveLength(1);
  expect(lettersTo('nobody@example.com')).toEqual([]);

  const [letter] = lettersTo(user.email);
  expect(letter).toContain('Subject: Reset your password');
  const [, token] = /http:\/\/ffm\.example\.com\/reset-password#(\S+)/.exec(letter);
  const visitor = new TestClient(server.url);
  await visitor.post('/auth/reset-password', { token, newPassword: 'pitanga-bridge-64-moss' });
  const signedIn = await visitor.post('/auth/login', { email: user.email, password: 'pitanga-bridge-64-moss' });
  expect(signedIn.user.id).toBe(user.userId);
});

test('reset mail cannot flood an address', async () => {
  const answers = await Promise.all(Array.from({ length: 5 }, () => forgot('flooded@example.com')));
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 204, 204, 429, 429]);
});

test('nor can invites, which past the limit are only shared from the app', async () => {
  const { admin } = await createNetwork(server.url);
  const invite = () => admin.post('/members', { email: 'pestered@example.com', role: 'manager', companyIds: [] });
  for (const mailed of [true, true, true, false]) expect(await invite()).toMatchObject({ mailed, status: 'pending' });
  expect(lettersTo('pestered@example.com')).toHaveLength(3);
});
