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
    terminal: 'PDV',
    noTerminal: 'Sem PDV',
    tableNote: 'Em R$. Deslize para o lado para ver as horas com vendas.',
    showMore: 'Mostrar mais ({{shown}} de {{all}})',
  },
};
