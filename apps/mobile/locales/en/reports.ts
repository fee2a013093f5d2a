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
    terminal: 'Terminal, total',
    noTerminal: 'No terminal',
    tableNote: 'In R$, for the hours with sales',
    earlier: 'Earlier hours',
    later: 'Later hours',
    showMore: 'Show more ({{shown}} of {{all}})',
  },
};
