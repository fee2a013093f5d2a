export const networks = {
  title: 'Your networks',
  current: 'Current',
  emptyTitle: 'Start with your network',
  emptyText: 'A network holds your companies and the people who follow them. Create one, or join with an invite.',
  create: 'Create network',
  name: 'Network name',
  holdingCnpj: 'CNPJ of the holding (optional)',
  timeZone: 'Time zone',
  timeZoneHint: 'It decides the day and hour of each sale, and cannot be changed later.',
  zones: {
    brasilia: 'Brasília (UTC−3)',
    amazon: 'Amazonas, MT, MS, RO and RR (UTC−4)',
    acre: 'Acre (UTC−5)',
    noronha: 'Fernando de Noronha (UTC−2)',
  },
  errors: {
    unknown_time_zone: 'Unknown time zone',
  },
};
