import type { reports as english } from '../en/reports';

export const reports: typeof english = {
  sales: 'Vendas',
  import: {
    sales: 'Importar vendas',
    ledger: 'Importar lançamentos',
  },
  hourly: {
    hour: '{{hour}}h',
    slot: '{{hour}}h–{{next}}h',
    busiest: 'Pico, {{slot}}',
    noTimeSales: 'Sem horário',
    noTime: 'Sem horário',
    byHour: 'Por hora',
    byTerminal: 'Por PDV',
    terminal: 'PDV e total',
    noTerminal: 'Sem PDV',
    tableNote: 'Em R$, nas horas com vendas',
    earlier: 'Horas anteriores',
    later: 'Horas seguintes',
    showMore: 'Mostrar mais ({{shown}} de {{all}})',
  },
};
