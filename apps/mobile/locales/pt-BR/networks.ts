import type { networks as english } from '../en/networks';

export const networks: typeof english = {
  title: 'Suas redes',
  current: 'Atual',
  emptyTitle: 'Comece pela sua rede',
  emptyText: 'Uma rede reúne suas empresas e as pessoas que as acompanham. Crie uma ou entre com um convite.',
  create: 'Criar rede',
  name: 'Nome da rede',
  holdingCnpj: 'CNPJ da holding (opcional)',
  timeZone: 'Fuso horário',
  timeZoneHint: 'Define o dia e a hora de cada venda e não pode ser alterado depois.',
  zones: {
    brasilia: 'Brasília (UTC−3)',
    amazon: 'Amazonas, MT, MS, RO e RR (UTC−4)',
    acre: 'Acre (UTC−5)',
    noronha: 'Fernando de Noronha (UTC−2)',
  },
  errors: {
    unknown_time_zone: 'Fuso horário desconhecido',
  },
};
