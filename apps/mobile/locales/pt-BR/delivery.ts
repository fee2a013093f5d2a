import type { delivery as english } from '../en/delivery';

export const delivery: typeof english = {
  value: 'Valor sem cancelados',
  orders: 'Pedidos',
  averagePrep: 'Preparo médio',
  minutes: '{{minutes}} min',
  statuses: {
    received: 'Recebidos',
    preparing: 'Em preparo',
    dispatched: 'Despachados',
    delivered: 'Entregues',
    cancelled: 'Cancelados',
  },
  empty: 'Nenhum pedido de delivery neste período',
  emptyText:
    'Os pedidos chegam ao vivo do seu PDV ou integrador de pedidos. Um administrador cria uma chave de integração para cada empresa e a informa nesse sistema.',
};
