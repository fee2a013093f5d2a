import { dashboardEndpoints } from '@ffm/models';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { launchApp, openApp, passTime } from './app';
import { backend, refuse } from './backend';
import { dashboardOf } from './fakes/sales';
import { day, world } from './fakes/world';

const total = () => screen.getByTestId('dashboard-total');

async function press(element) {
  fireEvent.press(element);
  await passTime();
}

async function filterTo(company: string) {
  await press(screen.getByRole('button', { name: /^Companies:/ }));
  await press(screen.getByRole('checkbox', { name: new RegExp(company) }));
  await press(screen.getByRole('button', { name: /^Apply/ }));
}

test('shows the figures against a named baseline, by type and by company', async () => {
  await openApp();
  expect(total()).toHaveTextContent('R$ 200.00');
  expect(screen.getByTestId('dashboard-tickets')).toHaveTextContent('3');
  expect(screen.getByTestId('dashboard-average')).toHaveTextContent('R$ 66.67');
  expect(screen.getByText('+25.0%')).toBeOnTheScreen();
  expect(screen.getByText(/^vs\. \w+day, /)).toBeOnTheScreen();
  expect(screen.getByText(/^Last updated \d\d:\d\d$/)).toBeOnTheScreen();
  expect(screen.getByTestId('type-store')).toHaveTextContent(/R\$ 150\.00.*75% of the total.*\+50\.0%/);
  expect(screen.getByTestId('ranking')).toHaveTextContent(/1Company A.*2Company B/);
  expect(screen.getByTestId('movers')).toHaveTextContent(/rises.*Company A.*falls.*Company B.*-16\.7%/);
});

test('says where both sides of a comparison were cut', async () => {
  backend.on(dashboardEndpoints.get, ({ query }) => {
    const dashboard = dashboardOf(query);
    const current = { ...dashboard.baseline.current, total: '120.00' };
    return { ...dashboard, baseline: { ...dashboard.baseline, current, cut: { date: day(), hour: 14 } } };
  });
  await openApp();
  expect(screen.getByText('Up to 14:00: R$ 120.00 against R$ 160.00')).toBeOnTheScreen();
});

test('a baseline that had sold nothing by this hour is not called empty for the whole day', async () => {
  backend.on(dashboardEndpoints.get, ({ query }) => {
    const dashboard = dashboardOf(query);
    const previous = { total: '0.00', tickets: 0, averageTicket: null };
    return { ...dashboard, baseline: { ...dashboard.baseline, previous, cut: { date: day(), hour: 7 } } };
  });
  await openApp();
  expect(screen.getByText(/^No sales to compare with up to 07:00 on /)).toBeOnTheScreen();
});

test('one company is not ranked, and opens straight to its segments and payment methods', async () => {
  await openApp();
  await filterTo('Company A');
  expect(screen.queryByTestId('ranking')).toBeNull();
  await press(screen.getByText('Segments and payment methods'));
  expect(screen.getByTestId('company-total')).toHaveTextContent('R$ 150.00');
});

test('the count of units opens to the silent ones and their last sale', async () => {
  await openApp();
  await press(screen.getByText('2 of 3 units reported'));
  expect(screen.getByText('Company C')).toBeOnTheScreen();
  expect(screen.getByText(/^Last sale: \d+ \w+ \d{4}$/)).toBeOnTheScreen();
});

test('a period with no sales offers the last day that has some', async () => {
  world.sales = world.sales.filter(({ date }) => date !== day());
  await openApp();
  expect(screen.getByTestId('dashboard-average')).toHaveTextContent('—');
  await press(screen.getByRole('button', { name: /^Show the last day with sales/ }));
  expect(total()).toHaveTextContent('R$ 30.00');
});

test('a manager with no sales is told whom to ask', async () => {
  world.sales = [];
  await openApp('/', { role: 'manager' });
  expect(screen.getByText(/^Ask an administrator or a controller/)).toBeOnTheScreen();
  expect(screen.queryByText('Import sales')).toBeNull();
});

test('a type card opens the breakdown, whose chip can be removed, and a company opens its charts', async () => {
  await openApp();
  await press(screen.getByTestId('type-drive_thru'));
  expect(screen.queryByText('Company A')).toBeNull();
  await press(screen.getByRole('button', { name: 'Remove Drive-thru' }));
  await press(screen.getByText('Company A'));
  expect(screen.getByTestId('company-total')).toHaveTextContent('R$ 150.00');
  expect(screen.getByTestId('by-payment')).toHaveTextContent(/PixR\$ 100\.0066\.7%CashR\$ 50\.0033\.3%/);
  expect(within(screen.getByTestId('by-segment')).getByText('Food')).toBeOnTheScreen();
});

test('refreshes every 30 s, but only while it is in front', async () => {
  await openApp();
  world.sales[0].total = '110.00';
  await passTime(30_000);
  expect(total()).toHaveTextContent('R$ 210.00');

  await press(screen.getByLabelText('More'));
  const asked = backend.requests(dashboardEndpoints.get).length;
  await passTime(90_000);
  expect(backend.requests(dashboardEndpoints.get)).toHaveLength(asked);
});

test("the old filter's figures stay only veiled, and go if the new ones fail", async () => {
  await openApp();
  backend.on(dashboardEndpoints.get, async () => {
    await new Promise((resolve) => setTimeout(resolve, 1000));
    return refuse('internal');
  });
  await press(screen.getByRole('radio', { name: 'Yesterday' }));
  expect(screen.queryByTestId('dashboard-total')).toBeNull();
  expect(screen.getByTestId('outdated', { includeHiddenElements: true })).toHaveTextContent(/R\$ 200\.00/);
  expect(screen.queryByText(/^Last updated/)).toBeNull();

  await passTime(5000);
  expect(screen.getByText('Could not load — retry')).toBeOnTheScreen();
  expect(screen.queryByTestId('dashboard-total', { includeHiddenElements: true })).toBeNull();

  backend.on(dashboardEndpoints.get, ({ query }) => dashboardOf(query));
  await press(screen.getByRole('button', { name: 'Try again' }));
  expect(total()).toHaveTextContent('R$ 30.00');
});

test('a refresh that fails says so over the figures it keeps', async () => {
  await openApp();
  backend.on(dashboardEndpoints.get, () => refuse('internal'));
  await passTime(35_000);
  expect(screen.getByText('Could not load — retry')).toBeOnTheScreen();
  expect(total()).toHaveTextContent('R$ 200.00');
});

test('the filter survives a relaunch, and loses a company that is no longer allowed', async () => {
  await openApp();
  await filterTo('Company B');
  await launchApp();
  expect(total()).toHaveTextContent('R$ 50.00');

  world.companies = world.companies.filter(({ id }) => id !== 'b');
  await passTime(31_000);
  await passTime();
  expect(screen.getByText('All companies')).toBeOnTheScreen();
  expect(total()).toHaveTextContent('R$ 150.00');
});

test('tells the server when the period is the month, whose dates may be those of "7 days"', async () => {
  await openApp();
  const presetSent = () => backend.requests(dashboardEndpoints.get).pop()?.query.preset;
  await press(screen.getByRole('radio', { name: '7 days' }));
  expect(presetSent()).toBeUndefined();
  await press(screen.getByRole('radio', { name: 'Month' }));
  expect(presetSent()).toBe('month');
});

test('"today" moves on at midnight', async () => {
  await openApp();
  jest.setSystemTime(Date.now() + 86_400_000);
  await passTime(16_000);
  expect(backend.requests(dashboardEndpoints.get).pop()?.query).toMatchObject({ from: day(), to: day() });
  expect(total()).toHaveTextContent('R$ 0.00');
});
