import type { filter as english } from '../en/filter';

export const filter: typeof english = {
  period: 'Período',
  presets: {
    today: 'Hoje',
    yesterday: 'Ontem',
    week: '7 dias',
    month: 'Mês',
    custom: 'Outro',
  },
  customRange: 'Outro período',
  from: 'De',
  to: 'Até',
  shortcuts: {
    lastMonth: 'Mês passado',
    thirtyDays: '30 dias',
    thisYear: 'Este ano',
    twelveMonths: '12 meses',
  },
  allCompanies: 'Todas as empresas',
  companyCount_one: '{{count}} empresa',
  companyCount_other: '{{count}} empresas',
  deactivated: 'Desativada',
};
