import type { alerts as english } from '../en/alerts';

export const alerts: typeof english = {
  today: 'Hoje',
  yesterday: 'Ontem',
  unread_one: '{{count}} não lido',
  unread_other: '{{count}} não lidos',
  markRead: 'Marcar como lido: {{title}}',
  markAllRead: 'Marcar todos como lidos',
  dismiss: 'Dispensar o alerta',
  undone: 'Importação desfeita',
  wasUndone: 'A importação que gerou este alerta foi desfeita',
  gone: 'Este alerta não está mais disponível',
  switchedNetwork: 'Você está agora em {{name}}',
  preferencesNote:
    'Estas escolhas valem em todos os seus aparelhos e redes. Um tipo desligado também não entra na lista de alertas.',
  empty: {
    title: 'Nenhum alerta ainda',
    text: 'Metas atingidas, novas notas, cancelamentos e importações concluídas aparecem aqui.',
  },
  permission: {
    why: 'Saiba de metas, notas e cancelamentos mesmo sem estar com o app na tela.',
    ask: 'Ativar notificações',
    denied: 'As notificações estão desativadas neste aparelho. Os alertas continuam chegando na lista.',
    deniedInBrowser:
      'Este navegador bloqueia as notificações. Os alertas continuam chegando na lista. Para permitir, abra as configurações do site, ao lado da barra de endereço.',
    openSettings: 'Abrir configurações',
  },
  types: {
    sales_target_reached: { label: 'Meta de vendas atingida', detail: 'Uma empresa bate a meta do dia ou do mês' },
    invoice_received: { label: 'Nova nota recebida', detail: 'Outra pessoa importa uma NF-e' },
    invoice_cancelled: { label: 'Nota cancelada', detail: 'O cancelamento de uma NF-e é importado' },
    delivery_cancelled: { label: 'Cancelamento de delivery', detail: 'Um pedido de delivery é cancelado' },
    import_finished: { label: 'Importação concluída', detail: 'Suas importações e as de vendas das suas empresas' },
  },
  bursts: {
    mixed: '{{total}} novos alertas',
    sales_target_reached: '{{total}} metas de vendas atingidas',
    invoice_received: '{{total}} alertas de novas notas',
    invoice_cancelled: '{{total}} alertas de notas canceladas',
    delivery_cancelled: '{{total}} pedidos de delivery cancelados',
    import_finished: '{{total}} importações concluídas',
  },
  errors: {
    invalid_cursor: 'Recarregue a lista e tente de novo',
  },
};
