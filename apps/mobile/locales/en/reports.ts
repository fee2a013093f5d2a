export const reports = {
  sales: 'Sales',
  import: {
    sales: 'Import sales',
    ledger: 'Import a ledger file',
  },
  hourly: {
    hour: '{{hour}}h',
    slot: '{{hour}}h–{{next}}h',
    busiest: 'Peak, {{slot}}',
    noTimeSales: 'With no time',
    noTime: 'No time',
    byHour: 'By hour',
    byTerminal: 'By terminal',
    terminal: 'Terminal',
    noTerminal: 'No terminal',
    tableNote: 'In R$. Slide sideways for every hour with sales.',
    showMore: 'Show more ({{shown}} of {{all}})',
  },
};
