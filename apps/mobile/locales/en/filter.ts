export const filter = {
  period: 'Period',
  presets: {
    today: 'Today',
    yesterday: 'Yesterday',
    week: '7 days',
    month: 'Month',
    custom: 'Custom',
  },
  customRange: 'Custom range',
  from: 'From',
  to: 'To',
  shortcuts: {
    lastMonth: 'Last month',
    thirtyDays: '30 days',
    thisYear: 'This year',
    twelveMonths: '12 months',
  },
  allCompanies: 'All companies',
  companyCount_one: '{{count}} company',
  companyCount_other: '{{count}} companies',
  deactivated: 'Deactivated',
};
