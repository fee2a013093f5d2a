import { screen } from '@testing-library/react-native';
import { openApp } from './app';

test('the More menu shows an administrator the management screens', async () => {
  await openApp('/more');
  expect(await screen.findByRole('button', { name: /Members/ })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /Imports/ })).toBeEnabled();
});

test('the More menu shows a manager only the reports', async () => {
  await openApp('/more', { role: 'manager', allCompanies: false });
  expect(await screen.findByText('Hourly analysis')).toBeOnTheScreen();
  expect(screen.queryByText('Members')).toBeNull();
  expect(screen.queryByText('Imports')).toBeNull();
});
