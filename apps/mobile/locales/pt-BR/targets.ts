import type { targets as english } from '../en/targets';

export const targets: typeof english = {
  intro:
    'Quem vê uma empresa recebe um alerta quando as vendas dela batem a meta. Toque em uma empresa para definir as metas.',
  readOnly: 'Você recebe um alerta quando as vendas batem a meta. Administradores e controllers definem as metas.',
  hint: 'Deixe em branco para ficar sem meta',
  spans: { day: 'Meta diária', month: 'Meta mensal' },
  empty: { title: 'Nenhuma empresa ativa', text: 'As metas são definidas por empresa. Cadastre uma primeiro.' },
};
