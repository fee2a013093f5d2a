import { deliveryEndpoints, productEndpoints, salesReportEndpoints } from '@ffm/models';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { press } from './actions';
import { openApp, passTime } from './app';
import { backend, refuse } from './backend';

const figures = (total: string) => ({
  total,
  tickets: total === '0.00' ? 0 : 1,
  averageTicket: total === '0.00' ? null : total,
});

describe('hourly analysis', () => {
  const slots = Array.from({ length: 24 }, (_, hour) => (hour === 12 ? '20.00' : '0.00'));
  const till = (code: string) => ({
    companyId: 'a',
    companyName: 'Company A',
    terminalId: code,
    code,
    label: `Till ${code}`,
    total: '25.00',
    slots,
    noTime: '5.00',
  });

  test('the table has a column for each hour with sales and for no time, and grows on request', async () => {
    backend.on(salesReportEndpoints.hourly, () => ({
      total: '525.00',
      slots: slots.map((_, hour) => ({ hour, total: hour === 12 ? '420.00' : '0.00' })),
      noTime: { total: '105.00' },
      terminals: Array.from({ length: 21 }, (_, index) => till(`${index + 1}`)),
    }));
    await openApp('/hourly');
    expect(await screen.findByText('Peak, 12h–13h')).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/Till 1,/).map((cell) => cell.props['aria-label'].replace(/\s/g, ' '))).toEqual([
      'Company A, Till 1, Total: R$ 25.00',
      'Company A, Till 1, 12h: R$ 20.00',
      'Company A, Till 1, No time: R$ 5.00',
    ]);
    expect(screen.queryByText('Till 21')).toBeNull();
    await press('Show more (20 of 21)');
    expect(screen.getByText('Till 21')).toBeOnTheScreen();
  });

  test('the table opens on the busiest hour, and its arrows reach the first and the last', async () => {
    const allDay = slots.map((_, hour) => (hour === 12 ? '2000000.00' : '1000000.00'));
    backend.on(salesReportEndpoints.hourly, () => ({
      total: '25000000.00',
      slots: allDay.map((total, hour) => ({ hour, total })),
      noTime: { total: '0.00' },
      terminals: [{ ...till('1'), total: '25000000.00', slots: allDay, noTime: '0.00' }],
    }));
    await openApp('/hourly');
    expect(await screen.findByLabelText(/Till 1, 12h/)).toBeOnTheScreen();
    for (const [name, hour] of [
      ['Earlier hours', /Till 1, 0h/],
      ['Later hours', /Till 1, 23h/],
    ] as const) {
      expect(screen.queryByLabelText(hour)).toBeNull();
      for (let page = 0; page < 12; page++) await press(name);
      expect(screen.getByLabelText(hour)).toBeOnTheScreen();
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('a failure offers a retry', async () => {
    backend.on(salesReportEndpoints.hourly, () => refuse('internal'));
    await openApp('/hourly');
    await passTime(10_000);
    expect(screen.getByText('Could not load — retry')).toBeOnTheScreen();
    backend.on(salesReportEndpoints.hourly, () => ({
      total: '0.00',
      slots: [],
      noTime: { total: '0.00' },
      terminals: [],
    }));
    await press('Try again');
    expect(await screen.findByText('No sales in this period')).toBeOnTheScreen();
  });
});

describe('products', () => {
  const burger = { productId: 'p', sku: 'B1', name: 'Burger', unitCost: null, marketingCost: '1.00' };
  beforeEach(() => {
    backend.on(productEndpoints.list, () => ({
      items: [{ ...burger, quantity: '2', revenue: '50.00', marketingCogs: null, margin: null }],
      nextCursor: null,
      totals: { products: 1, withoutCost: 1, revenue: '50.00', marketingCogs: '0.00' },
    }));
    backend.on(productEndpoints.get, () => burger);
    backend.on(productEndpoints.update, () => burger);
  });

  test('a product with no cost has no margin, the server sorts, and a manager cannot edit', async () => {
    await openApp('/products', { role: 'manager' });
    expect(await screen.findAllByText('no cost')).toHaveLength(3);
    expect(screen.queryByRole('button', { name: /Burger/ })).toBeNull();
    await press('Margin', 'radio');
    expect(backend.requests(productEndpoints.list).map(({ query }) => query.sort)).toEqual(['revenue', 'margin']);
  });

  test('a negative cost is refused, and an emptied one is cleared', async () => {
    await openApp('/products');
    await press(/Burger/);
    fireEvent.changeText(await screen.findByLabelText('Unit cost'), '-9');
    fireEvent.changeText(screen.getByLabelText('Marketing cost'), '');
    await press('Save');
    expect(screen.getByText(/Enter an amount/)).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Unit cost'), '9,5');
    await press('Save');
    expect(backend.requests(productEndpoints.update)).toMatchObject([
      { body: { unitCost: '9.50', marketingCost: null } },
    ]);
  });
});

describe('BI', () => {
  async function openOn(date: string, path: string) {
    await openApp('/more');
    jest.setSystemTime(new Date(`${date}T15:00:00Z`));
    act(() => router.push(path as any));
    await passTime();
  }

  test('a year under way is compared only over the months that have ended', async () => {
    backend.on(salesReportEndpoints.annual, ({ query }) => ({
      yearA: query.yearA!,
      yearB: query.yearB!,
      a: figures('1200.00'),
      b: figures('240.00'),
      delta: -0.8,
      months: Array.from({ length: 12 }, (_, index) => {
        const b = [110, 120, 10][index] ?? 0;
        return { month: index + 1, a: '100.00', b: b.toFixed(2), delta: (b - 100) / 100 };
      }),
    }));
    await openOn('2031-03-05', '/bi');
    expect(await screen.findByText('Change from A to B, up to Feb')).toBeOnTheScreen();
    expect(screen.getAllByText(/%$/).map((pill) => pill.props.children)).toEqual(['+15.0%', '+10.0%', '+20.0%']);
    expect(screen.getByText(/uses its own dates/)).toBeOnTheScreen();
    expect(backend.requests(salesReportEndpoints.annual)[0].query).toMatchObject({ yearA: 2030, yearB: 2031 });
  });

  test('two periods start as this month and the same days before, and a change from nothing reads "new"', async () => {
    backend.on(salesReportEndpoints.between, () => ({ a: figures('0.00'), b: figures('10.00'), delta: null }));
    await openOn('2031-03-30', '/bi/between');
    expect(await screen.findByText('new')).toBeOnTheScreen();
    expect(screen.getByText(/28 in A and 30 in B/)).toBeOnTheScreen();
    expect(backend.requests(salesReportEndpoints.between)[0].query).toMatchObject({
      from: '2031-02-01',
      to: '2031-02-28',
      fromB: '2031-03-01',
      toB: '2031-03-30',
    });
  });

  test('the daily series lists every day, newest first', async () => {
    const days = [
      { date: '2026-03-01', total: '7.00', tickets: 1 },
      { date: '2026-03-02', total: '0.00', tickets: 0 },
    ];
    backend.on(salesReportEndpoints.daily, () => ({ ...figures('7.00'), days }));
    await openApp('/bi/daily');
    expect((await screen.findAllByText(/Mar 2026$/)).map((row) => row.props.children)).toEqual([
      '2 Mar 2026',
      '1 Mar 2026',
    ]);
  });
});

describe('delivery', () => {
  const statuses = { received: 0, preparing: 0, dispatched: 0, delivered: 0, cancelled: 0 };

  test('with no orders it says how they arrive, and fills by itself', async () => {
    backend.on(deliveryEndpoints.report, () => ({
      orders: 0,
      value: '0.00',
      statuses,
      averagePrepMinutes: null,
      platforms: [],
    }));
    await openApp('/delivery');
    expect(await screen.findByRole('button', { name: 'Feed keys' })).toBeOnTheScreen();

    const all = {
      orders: 3,
      value: '20.00',
      statuses: { ...statuses, delivered: 2, cancelled: 1 },
      averagePrepMinutes: 12.5,
    };
    backend.on(deliveryEndpoints.report, () => ({ ...all, platforms: [{ platform: 'iFood', ...all }] }));
    await passTime(31_000);
    for (const text of ['iFood', 'Delivered: 2', 'Cancelled: 1']) expect(screen.getByText(text)).toBeOnTheScreen();
    expect(screen.getAllByText('12.5 min')).toHaveLength(2);
  });
});
