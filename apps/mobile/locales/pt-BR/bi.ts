import type { bi as english } from '../en/bi';

export const bi: typeof english = {
  tabs: {
    annual: 'Anual',
    between: 'Entre datas',
    period: 'Período',
    daily: 'Vendas',
  },
  titles: {
    annual: 'Comparativo anual',
    between: 'Comparativo entre datas',
    period: 'Por período',
    daily: 'Vendas por período',
  },
  ownDates: 'Esta aba usa as próprias datas, não as do filtro.',
  year: {
    a: 'Ano A',
    b: 'Ano B',
  },
  range: {
    a: 'Período A',
    b: 'Período B',
  },
  change: 'Variação de A para B',
  changeUpTo: 'Variação de A para B, até {{month}}',
  unequalRanges: 'Os períodos diferem no número de dias: {{a}} em A e {{b}} em B.',
  yearUnderWay: '{{year}} está em andamento. As vendas vão até {{day}}, então só os meses encerrados são comparados.',
  byMonth: 'Por mês',
  byDay: 'Por dia',
  byChannel: 'Por canal',
  counter: 'Balcão',
  delivery: 'Delivery',
  dailyAverage: 'Média diária',
  refunds: 'Estornos, já descontados',
};
