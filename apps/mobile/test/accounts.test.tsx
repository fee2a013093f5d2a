import { authEndpoints, meEndpoints, memberEndpoints, networkEndpoints, type Member } from '@ffm/models';
import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { serverAddress } from '@/services/core/serverAddress';
import { tokenVault } from '@/services/core/tokenVault';
import { maskTypedCnpj } from '@/utils/typedCnpj';
import { fill, press } from './actions';
import { launchApp, openApp } from './app';
import { backend, refuse } from './backend';
import { PASSWORD, world } from './fakes/world';

describe('Sign-in', () => {
  test('a wrong password is explained, and the right one stores the token and opens the Dashboard', async () => {
    const app = await launchApp();
    await fill({ Email: ' Owner@Example.com', Password: 'not the password' });
    await press('Sign in');
    expect(screen.getByText('Wrong email or password')).toBeOnTheScreen();
    await fill({ Password: PASSWORD });
    await press('Sign in');
    expect([app.getPathname(), await tokenVault.read()]).toEqual(['/', expect.stringMatching(/^refresh-/)]);
  });

  test('a user of two networks picks one', async () => {
    world.networks.push({ ...world.networks[0]!, id: 'second', name: 'Second Network' });
    const app = await launchApp();
    await fill({ Email: world.user.email, Password: PASSWORD });
    await press('Sign in');
    expect(app.getPathname()).toBe('/networks');
    await press(/Second Network/);
    expect(app.getPathname()).toBe('/');
    expect(screen.getByText('Second Network')).toBeOnTheScreen();
  });

  test('a server address is kept only once it answers', async () => {
    await launchApp();
    await press('Server: ffm.example.com');
    await fill({ 'Server address': 'sales.example.com/' });
    backend.offline = true;
    await press('Connect');
    expect(screen.getByText('No server of this app answered at this address')).toBeOnTheScreen();
    expect(serverAddress()).toBe('https://ffm.example.com');

    backend.offline = false;
    await press('Connect');
    expect(screen.getByRole('button', { name: 'Server: sales.example.com' })).toBeOnTheScreen();
  });

  test('a closed server without mail offers no registration, and says who resets a password', async () => {
    backend.on(authEndpoints.options, () => ({ registrationOpen: false, mailEnabled: false }));
    await launchApp();
    expect(screen.queryByText('Create account')).toBeNull();
    await press('Forgot your password?');
    expect(screen.getByText(/Ask the person who runs it/)).toBeOnTheScreen();
  });
});

test.each([
  ['11222333000181', '11.222.333/0001-81'],
  ['12abc34501de35', '12.ABC.345/01DE-35'],
  ['11.222.', '11.222'],
  ['112223330001819', '11.222.333/0001-819'],
])('the typed CNPJ %s shows as %s', (typed, shown) => expect(maskTypedCnpj(typed)).toBe(shown));

describe('Members', () => {
  const manager: Member = {
    id: 'manager',
    email: 'manager@example.com',
    displayName: 'Manager',
    role: 'manager',
    status: 'active',
    allCompanies: false,
    companyIds: [],
    inviteExpiresAt: null,
  };
  beforeEach(() => backend.on(memberEndpoints.list, () => ({ items: [manager] })));

  test('saving a member who has no company never grants all of them unasked', async () => {
    backend.on(memberEndpoints.update, () => manager);
    await openApp('/members');
    expect(screen.getByText('No company')).toBeOnTheScreen();
    await press(/manager@example.com/);
    await press('Save');
    expect(screen.getByText('Choose at least one company')).toBeOnTheScreen();
    expect(backend.requests(memberEndpoints.update)).toEqual([]);

    fireEvent(screen.getByLabelText('All companies'), 'valueChange', true);
    await press('Save');
    expect(backend.requests(memberEndpoints.update)).toMatchObject([{ body: { role: 'manager', companyIds: [] } }]);
  });

  test("a new invite goes to the phone's share sheet, with its link and code", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    const invite = { inviteToken: 'ABCD', inviteUrl: 'https://ffm.example.com/invite#ABCD', mailed: false };
    backend.on(memberEndpoints.invite, () => ({ ...manager, ...invite, inviteExpiresAt: '2030-01-01T12:00:00Z' }));
    await openApp('/members/create');
    await fill({ Email: manager.email });
    await press(/^Companies/);
    await press(/Company B/, 'checkbox');
    await press('Apply (1)');
    await press('Create invite');
    expect(backend.requests(memberEndpoints.invite)).toMatchObject([{ body: { companyIds: ['b'] } }]);
    await press('Share');
    expect(share).toHaveBeenCalledWith({
      message: `Join Test Network: ${invite.inviteUrl}\nIn the phone app, use the code ABCD`,
    });
  });

  test.each(['/members', '/companies/create'])('a manager cannot open %s', async (path) => {
    await openApp(path, { role: 'manager' });
    expect(screen.getByText('Your role does not open this screen')).toBeOnTheScreen();
  });
});

describe('Settings', () => {
  test('a new language applies at once, and the server is told', async () => {
    backend.on(meEndpoints.update, ({ body }) => Object.assign(world.user, body));
    await openApp('/settings');
    await press(/^Language/);
    await press('Português (Brasil)', 'radio');
    expect([screen.queryByText('Configurações') !== null, world.user.locale]).toEqual([true, 'pt-BR']);
  });

  test('a wrong current password is shown beside its field, and signs nobody out', async () => {
    backend.on(authEndpoints.changePassword, () => refuse('wrong_password'));
    const app = await openApp('/settings/password');
    await fill({ 'Current password': 'guess', 'New password': 'another long phrase' });
    await press('Save');
    expect([screen.queryByText('Wrong password') !== null, app.getPathname()]).toEqual([true, '/settings/password']);
  });

  test('leaving the only network leads to the empty picker', async () => {
    backend.on(networkEndpoints.leave, () => void (world.networks = []));
    await openApp('/settings', { role: 'manager' });
    await press('Leave this network');
    await press('Leave');
    expect(await screen.findByText('Start with your network')).toBeOnTheScreen();
  });

  test('a deletion that is done at once returns to Sign-in with nothing stored', async () => {
    const now = new Date().toISOString();
    backend.on(meEndpoints.deletionEffect, () => ({ needAnotherAdmin: [], deletedWithUser: [] }));
    backend.on(meEndpoints.requestDeletion, () => ({ status: 'done', requestedAt: now, dueAt: now }));
    const app = await openApp('/settings/delete');
    await fill({ Password: PASSWORD });
    await press('Delete my data');
    expect(backend.requests(meEndpoints.requestDeletion)).toEqual([]);
    await press('Delete');
    expect([app.getPathname(), await tokenVault.read()]).toEqual(['/sign-in', undefined]);
  });

  test('the last admin is told what to do before a deletion', async () => {
    backend.on(meEndpoints.deletionEffect, () => ({ needAnotherAdmin: ['Test Network'], deletedWithUser: [] }));
    await openApp('/settings/delete');
    expect(screen.getByText(/last administrator of Test Network/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Password')).toBeNull();
  });
});
