import { describe, expect, onTestFinished, test } from 'vitest';
import { createNetwork, PASSWORD, registerUser, TestClient } from '../../test/client';
import { skipTime } from '../../test/clock';
import { useTestServer } from '../../test/server';
import { DAY_MS } from '../local-time';

const server = useTestServer();
const invite = (admin, email, role = 'manager', companyIds = []) => admin.post('/members', { email, role, companyIds });
const acceptCode = (client, token) => client.refusal('POST', '/invites/accept', { token });
const companiesOf = async (client) => (await client.get('/companies')).items.map(({ id }) => id);
const memberOf = async (admin, { email }) =>
  (await admin.get('/members')).items.find((member) => member.email === email);

describe('invites', () => {
  test('holding the address grants nothing, and the token works once, for that address', async () => {
    const { admin, b } = await createNetwork(server.url);
    const [invited, stranger] = [await registerUser(server.url), await registerUser(server.url)];
    const { inviteToken } = await invite(admin, invited.email.toUpperCase(), 'manager', [b]);
    expect((await invited.get('/me')).networks).toEqual([]);
    expect(await memberOf(admin, invited)).toMatchObject({ status: 'pending', displayName: null });
    expect(await new TestClient(server.url).post('/invites/preview', { token: inviteToken })).toEqual({
      networkName: 'Test network',
      email: invited.email,
      role: 'manager',
    });

    expect(await acceptCode(stranger, inviteToken)).toBe('invite_for_another');
    await invited.post('/invites/accept', { token: ` ${inviteToken.toLowerCase().replaceAll('-', ' ')} ` });
    expect((await invited.get('/me')).networks).toMatchObject([{ role: 'manager', allCompanies: false }]);
    expect(await companiesOf(invited)).toEqual([b]);
    expect(await acceptCode(invited, inviteToken)).toBe('invite_invalid');
    expect(await admin.refusal('POST', '/members', { email: invited.email, role: 'admin', companyIds: [] })).toBe(
      'already_member',
    );
  });

  test('an invite ends when it is replaced, renewed or withdrawn', async () => {
    const { admin } = await createNetwork(server.url);
    const user = await registerUser(server.url);
    const first = await invite(admin, user.email, 'admin');
    const second = await invite(admin, user.email);
    expect(await acceptCode(user, first.inviteToken)).toBe('invite_invalid');
    const third = await admin.post(`/members/${second.id}/invite`);
    expect(await acceptCode(user, second.inviteToken)).toBe('invite_invalid');
    await admin.delete(`/members/${third.id}`);
    expect(await acceptCode(user, third.inviteToken)).toBe('invite_invalid');
    expect(await memberOf(admin, user)).toBeUndefined();
  });

  test('an invite lasts seven days', async () => {
    const { admin } = await createNetwork(server.url);
    const { inviteToken: token } = await invite(admin, 'late@example.com');
    const visitor = new TestClient(server.url);
    skipTime(6 * DAY_MS);
    expect(await visitor.refusal('POST', '/invites/preview', { token })).toBeUndefined();
    skipTime(DAY_MS);
    expect(await visitor.refusal('POST', '/invites/preview', { token })).toBe('invite_invalid');
  });

  test.each([
    ['revoked', (admin, other) => admin.delete(`/members/${other.memberId}`)],
    ['demoted', (admin, other) => admin.patch(`/members/${other.memberId}`, { role: 'controller' })],
    ['gone', (_, other) => other.post('/networks/leave')],
    ['deleted', (_, other) => other.post('/me/deletion-request', { password: PASSWORD })],
  ])('the invites of an admin who is %s are void', async (_, end) => {
    const { admin } = await createNetwork(server.url);
    const other = await admin.addMember('admin');
    const [theirs, ours] = [await registerUser(server.url), await registerUser(server.url)];
    const invites = [await invite(other, theirs.email, 'admin'), await invite(admin, ours.email)];
    await end(admin, other);
    expect(await acceptCode(theirs, invites[0].inviteToken)).toBe('invite_invalid');
    expect(await acceptCode(ours, invites[1].inviteToken)).toBeUndefined();
  });

  test('with registration closed, only an invited address can register', async () => {
    const { admin } = await createNetwork(server.url);
    const { inviteToken } = await invite(admin, 'invited@example.com');
    const { settings } = server.services;
    settings.allowRegistration = false;
    onTestFinished(() => void (settings.allowRegistration = true));
    const visitor = new TestClient(server.url);
    const register = (email, inviteToken?) =>
      visitor.refusal('POST', '/auth/register', { email, inviteToken, password: PASSWORD, displayName: 'Manager' });
    expect((await visitor.get('/auth/options')).registrationOpen).toBe(false);
    expect(await register('invited@example.com')).toBe('registration_closed');
    expect(await register('invited@example.com', 'MADE-UP')).toBe('invite_invalid');
    expect(await register('another@example.com', inviteToken)).toBe('invite_for_another');
    expect(await register('invited@example.com', inviteToken)).toBeUndefined();
  });
});

describe('roles and scope', () => {
  test('a change of scope holds on the next request, and is announced', async () => {
    const { admin, a, b } = await createNetwork(server.url);
    const manager = await admin.addMember('manager');
    expect(await companiesOf(manager)).toEqual([a, b]);
    const heard = [];
    server.services.events.on('event', (event) => heard.push(event));
    await admin.patch(`/members/${manager.memberId}`, { companyIds: [b, b] });
    expect(await companiesOf(manager)).toEqual([b]);
    expect(await manager.refusal('GET', `/companies/${a}`)).toBe('not_found');
    await expect.poll(() => heard).toContainEqual({ type: 'accessChanged', userIds: [manager.userId] });
  });

  test('a member whose last company is deleted has none, also after a change of role', async () => {
    const { admin, b } = await createNetwork(server.url);
    const manager = await admin.addMember('manager', [b]);
    await admin.delete(`/companies/${b}`);
    const member = await admin.patch(`/members/${manager.memberId}`, { role: 'controller' });
    expect(member).toMatchObject({ role: 'controller', allCompanies: false, companyIds: [] });
    expect(await companiesOf(manager)).toEqual([]);
  });

  test('an admin has every company, whatever the list says', async () => {
    const { admin, a, b } = await createNetwork(server.url);
    const other = await admin.addMember('admin', [b]);
    expect(await companiesOf(other)).toEqual([a, b]);
    expect(await memberOf(admin, other)).toMatchObject({ allCompanies: true, companyIds: [] });
  });

  test("another network's members and companies are not found", async () => {
    const [ours, theirs] = [await createNetwork(server.url), await createNetwork(server.url)];
    const path = `/members/${(await invite(theirs.admin, 'theirs@example.com')).id}`;
    expect(await ours.admin.refusal('PATCH', path, { role: 'admin' })).toBe('not_found');
    expect(await ours.admin.refusal('POST', `${path}/invite`)).toBe('not_found');
    expect(await ours.admin.refusal('DELETE', path)).toBe('not_found');
    const body = { email: 'ours@example.com', role: 'manager', companyIds: [theirs.a] };
    expect(await ours.admin.refusal('POST', '/members', body)).toBe('not_found');
    expect((await ours.admin.get('/members')).items).toHaveLength(1);
  });

  test('a revoked member is out at once, and comes back only with the scope of a new invite', async () => {
    const { admin, a, b } = await createNetwork(server.url);
    const manager = await admin.addMember('manager', [a]);
    await admin.delete(`/members/${manager.memberId}`);
    expect(await manager.refusal('GET', '/companies')).toBe('network_forbidden');
    expect(await admin.refusal('PATCH', `/members/${manager.memberId}`, { role: 'admin' })).toBe('not_found');
    await manager.post('/invites/accept', { token: (await invite(admin, manager.email, 'manager', [b])).inviteToken });
    expect(await companiesOf(manager)).toEqual([b]);
  });

  test('the last admin cannot leave, step down or be revoked, and a pending admin is no successor', async () => {
    const { admin } = await createNetwork(server.url);
    await invite(admin, 'successor@example.com', 'admin');
    const path = `/members/${(await memberOf(admin, admin)).id}`;
    expect(await admin.refusal('POST', '/networks/leave')).toBe('last_admin');
    expect(await admin.refusal('PATCH', path, { role: 'manager' })).toBe('last_admin');
    expect(await admin.refusal('DELETE', path)).toBe('last_admin');

    await admin.addMember('admin');
    await admin.post('/networks/leave');
    expect((await admin.get('/me')).networks).toEqual([]);
  });

  test('of two admins who leave at once, one stays', async () => {
    const { admin } = await createNetwork(server.url);
    const admins = [admin, await admin.addMember('admin')];
    const answers = await Promise.all(admins.map((one) => one.send('POST', '/networks/leave')));
    expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  });
});
