import {
  addDays,
  dashboardEndpoints,
  dayCount,
  daysOf,
  divideRounded,
  fractionOf,
  salesReportEndpoints,
  toCentavos,
  toMoney,
  type Dashboard,
  type FilterQuery,
} from '@ffm/models';
import { backend, refuse } from '../backend';
import { world } from './world';

type Sale = (typeof world.sales)[number];

const sumOf = (sales: Sale[]) => sales.reduce((sum, { total }) => sum + toCentavos(total), 0);

function figuresOf(sales: Sale[]) {
  const averageTicket = sales.length > 0 ? toMoney(divideRounded(sumOf(sales), sales.length)) : null;
  return { total: toMoney(sumOf(sales)), tickets: sales.length, averageTicket };
}

function select({ from, to, companyIds }: FilterQuery, type?: string) {
  const ids = companyIds?.split(',') ?? world.companies.map(({ id }) => id);
  const companies = ids
    .map((id) => world.companies.find((company) => company.id === id) ?? refuse('company_forbidden'))
    .filter(({ establishmentType }) => !type || establishmentType === type);
  const ever = world.sales.filter((sale) => companies.some(({ id }) => id === sale.companyId));
  return { companies, ever, sales: ever.filter(({ date }) => date >= from && date <= to) };
}

/** The sales of each key, highest total first, with their change against `before`. */
function groupsOf<Key>(sales: Sale[], keyOf: (sale: Sale) => Key, before: Sale[] = []) {
  return [...new Set(sales.map(keyOf))]
    .map((key) => {
      const [now, earlier] = [sales, before].map((list) => list.filter((sale) => keyOf(sale) === key));
      const share = fractionOf(sumOf(now), sumOf(sales)) ?? 0;
      return { key, ...figuresOf(now), share, change: fractionOf(sumOf(now) - sumOf(earlier), sumOf(earlier)) };
    })
    .sort((a, b) => b.share - a.share);
}

const companyOf = ({ companyId }: Sale) => world.companies.find(({ id }) => id === companyId)!;

export function dashboardOf(query: FilterQuery): Dashboard {
  const { companies, ever, sales } = select(query);
  const shift = query.from === query.to ? 7 : dayCount(query);
  const earlier = { from: addDays(query.from, -shift), to: addDays(query.to, -shift) };
  const before = select({ ...query, ...earlier }).sales;
  const totalOn = (day: string) => toMoney(sumOf(ever.filter(({ date }) => date === day)));
  const silent = companies.filter((company) => !sales.some((sale) => companyOf(sale) === company));
  const types = groupsOf(sales, (sale) => companyOf(sale).establishmentType, before);
  const unsold = { ...figuresOf([]), share: 0, change: null };
  return {
    ...figuresOf(sales),
    hasSales: ever.length > 0,
    baseline: {
      ...earlier,
      kind: query.from === query.to ? 'same_weekday' : 'previous_range',
      cut: null,
      comparable: true,
      current: figuresOf(sales),
      previous: figuresOf(before),
    },
    changes: {
      total: fractionOf(sumOf(sales) - sumOf(before), sumOf(before)),
      tickets: fractionOf(sales.length - before.length, before.length),
      averageTicket: null,
    },
    chart: {
      grain: 'day',
      points: daysOf(query).map((date) => {
        const baselineDate = addDays(date, -shift);
        return { date, hour: null, total: totalOn(date), baselineDate, baselineTotal: totalOn(baselineDate) };
      }),
      noTime: { total: '0.00', baselineTotal: '0.00' },
    },
    types: [...new Set(companies.map(({ establishmentType }) => establishmentType))].map((establishmentType) => ({
      ...(types.find(({ key }) => key === establishmentType) ?? unsold),
      establishmentType,
      companyCount: companies.filter((company) => company.establishmentType === establishmentType).length,
    })),
    units: {
      expected: companies.length,
      reported: companies.length - silent.length,
      silent: silent.map(({ id, tradeName }) => {
        const date = ever
          .filter((sale) => sale.companyId === id && sale.date <= query.to)
          .map((sale) => sale.date)
          .sort()
          .pop();
        return { companyId: id, name: tradeName!, lastSale: date ? { date, time: null } : null };
      }),
    },
    ranking: groupsOf(sales, companyOf, before).map(({ key, ...group }) => ({
      ...group,
      companyId: key.id,
      name: key.tradeName!,
    })),
    targets: [],
  };
}

export function fakeSales() {
  backend.on(dashboardEndpoints.get, ({ query }) => dashboardOf(query));
  backend.on(salesReportEndpoints.breakdown, ({ query }) => {
    const { sales } = select(query, query.establishmentType);
    return {
      ...figuresOf(sales),
      companies: groupsOf(sales, companyOf).map(({ key, ...group }) => ({
        ...group,
        companyId: key.id,
        name: key.tradeName!,
        establishmentType: key.establishmentType,
      })),
      segments: groupsOf(sales, (sale) => companyOf(sale).segment).map(({ key, ...group }) => ({
        ...group,
        segment: key,
      })),
      paymentMethods: groupsOf(sales, (sale) => sale.paymentMethod).map(({ key, ...group }) => ({
        ...group,
        paymentMethod: key,
      })),
    };
  });
}
