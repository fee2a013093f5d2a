import { groupBy, toMoney, type Dashboard, type RankedCompany, type TypeCard } from '@ffm/models';
import type { Db } from '../../database/schema';
import type { Filter } from '../../http/scope';
import { localTimeOf, type Timestamp } from '../../local-time';
import { DailySales, emptyTally, type Tally } from '../rollups/daily-sales';
import { SECONDS_IN_HOUR } from '../rollups/layout';
import { baselineOf, counterpartOf, cutOf, earlierOf, type Cut } from './baseline';
import { chartOf, monthSpansOf } from './chart';
import { loadCompanies, type ReportedCompany } from './companies';
import { addTallies, averageTicketOf, deltaOf, figuresOf, highestFirst, shareOf } from './figures';
import { loadSide, wholeDaysOf } from './side';
import { targetProgress, targetRanges } from './targets';
import { hasAnySale, unitsOf } from './units';

/** A company's sales in the whole range, and on both sides up to the cut. */
interface CompanySales extends Tally {
  company: ReportedCompany;
  hasReported: boolean;
  current: Tally;
  previous: Tally;
}

export async function dashboardReport(db: Db, filter: Filter, at: Timestamp, preset?: 'month'): Promise<Dashboard> {
  const { date, secondOfDay } = localTimeOf(at, filter.timeZone);
  const now = { date, hour: Math.floor(secondOfDay / SECONDS_IN_HOUR) };
  const baseline = baselineOf(filter, preset);
  const ofTargets = targetRanges(earlierOf(filter.to, now.date));
  const spans = monthSpansOf(filter, baseline);
  const onBaseline = (cut: Cut): Cut => cut && { ...cut, date: counterpartOf(cut.date, filter, baseline) };
  // The sales decide whether the cut is by the hour, but its whole days are the same either way.
  const cutByDay = cutOf(filter, baseline, now, () => true);
  const compared = [wholeDaysOf(filter, cutByDay), wholeDaysOf(baseline, onBaseline(cutByDay))];
  const sales = await DailySales.load(
    db,
    filter.companyIds,
    [filter, baseline, ...compared, ...spans.flat(), ...Object.values(ofTargets)],
    spans.length > 0 ? [] : [filter, baseline],
  );

  const cut = cutOf(filter, baseline, now, () => [filter, baseline].some((range) => sales.sumOf('untimed', range) > 0));
  const currentSide = await loadSide(db, filter, sales, filter, cut);
  const baselineSide = await loadSide(db, filter, sales, baseline, onBaseline(cut));

  const companies = await loadCompanies(db, filter);
  const inRange = sales.byCompany(filter);
  const entries = companies.map((company): CompanySales => {
    const { total, tickets } = inRange.get(company.id) ?? emptyTally();
    const current = currentSide.compared.get(company.id) ?? emptyTally();
    const previous = baselineSide.compared.get(company.id) ?? emptyTally();
    return { company, total, tickets, hasReported: inRange.has(company.id), current, previous };
  });
  const reported = entries.filter((entry) => entry.hasReported);
  const whole = addTallies(entries);
  const { current, previous } = comparedOver(entries);

  return {
    ...figuresOf(whole),
    hasSales: reported.length > 0 || (await hasAnySale(db, filter)),
    baseline: {
      ...baseline,
      cut,
      comparable: cut === null || cut.date >= filter.from,
      current: figuresOf(current),
      previous: figuresOf(previous),
    },
    changes: {
      total: changeOf(previous.total, current.total),
      tickets: changeOf(previous.tickets, current.tickets),
      averageTicket: changeOf(averageTicketOf(previous), averageTicketOf(current)),
    },
    chart: chartOf(sales, currentSide, baselineSide, spans, now),
    types: typeCards(
      entries.filter((entry) => entry.company.active || entry.hasReported || entry.previous.total !== 0),
      whole,
    ),
    units: await unitsOf(db, filter, companies, (id) => inRange.has(id)),
    ranking: reported.sort(highestFirst).map((entry) => rank(entry, whole)),
    targets: await targetProgress(db, companies, sales, ofTargets),
  };
}

/** Against a negative baseline a rise would read as a fall, so there is none. */
function changeOf(before: number | null, after: number | null): number | null {
  return before === null || after === null || before < 0 ? null : deltaOf(before, after);
}

function comparedOver(entries: CompanySales[]): { current: Tally; previous: Tally } {
  return {
    current: addTallies(entries.map(({ current }) => current)),
    previous: addTallies(entries.map(({ previous }) => previous)),
  };
}

function typeCards(entries: CompanySales[], whole: Tally): TypeCard[] {
  return [...groupBy(entries, ({ company }) => company.type)]
    .map(([establishmentType, ofType]) => ({
      establishmentType,
      companyCount: ofType.length,
      ...addTallies(ofType),
      ...comparedOver(ofType),
    }))
    .sort(highestFirst)
    .map(({ total, current, previous, ...card }) => ({
      ...card,
      total: toMoney(total),
      share: shareOf(total, whole.total),
      change: changeOf(previous.total, current.total),
    }));
}

function rank({ company, total, tickets, current, previous }: CompanySales, whole: Tally): RankedCompany {
  return {
    companyId: company.id,
    name: company.name,
    total: toMoney(total),
    tickets,
    share: shareOf(total, whole.total),
    change: changeOf(previous.total, current.total),
  };
}
