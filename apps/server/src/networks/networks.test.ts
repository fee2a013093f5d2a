import { expect, test } from 'vitest';
import { registerUser } from '../../test/client';
import { useTestServer } from '../../test/server';

const server = useTestServer();

test('the creator administers a new network, which has its zone and a chart of accounts', async () => {
  const user = await registerUser(server.url);
  await user.post('/networks', { name: 'Rede Sul', holdingCnpj: '' });
  expect((await user.get('/accounts')).items.length).toBeGreaterThan(10);
  await user.post('/networks', { name: 'Rede Norte', holdingCnpj: '11.222.333/0001-81', timeZone: 'america/manaus' });

  const grant = { role: 'admin', allCompanies: true };
  expect((await user.get('/me')).networks).toMatchObject([
    {
      ...grant,
      name: 'Rede Norte',
      holdingCnpj: '11222333000181',
      timeZone: 'America/Manaus',
      utcOffsets: [{ minutes: -240 }],
    },
    { ...grant, name: 'Rede Sul', holdingCnpj: null, timeZone: 'America/Sao_Paulo' },
  ]);
  expect((await user.send('GET', '/companies')).body.code).toBe('network_required');
});

test.each([
  [{ name: '  ' }, 'bad_request'],
  [{ name: 'Rede', holdingCnpj: '11222333000180' }, 'bad_request'],
  [{ name: 'Rede', timeZone: 'America/Atlantis' }, 'unknown_time_zone'],
])('refuses %j', async (body, code) => {
  const user = await registerUser(server.url);
  expect((await user.send('POST', '/networks', { body })).body.code).toBe(code);
  expect((await user.get('/me')).networks).toEqual([]);
});
