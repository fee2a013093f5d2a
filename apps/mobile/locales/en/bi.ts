export const bi = {
  tabs: {
    annual: 'Annual',
    between: 'Between',
    period: 'By period',
    daily: 'Sales',
  },
  titles: {
    annual: 'Annual comparison',
    between: 'Between periods',
    period: 'By period',
    daily: 'Sales by period',
  },
  ownDates: "This tab uses its own dates, not the filter's.",
  year: {
    a: 'Year A',
    b: 'Year B',
  },
  range: {
    a: 'Period A',
    b: 'Period B',
  },
  change: 'Change from A to B',
  changeUpTo: 'Change from A to B, up to {{month}}',
  unequalRanges: 'The periods differ in their number of days: {{a}} in A and {{b}} in B.',
  yearUnderWay: '{{year}} is under way. Its sales run to {{day}}, so only months that have ended are compared.',
  byMonth: 'By month',
  byDay: 'By day',
  byChannel: 'By channel',
  counter: 'Counter',
  delivery: 'Delivery',
  dailyAverage: 'Daily average',
  refunds: 'Refunds, already deducted',
};
