import type { feedKeys as english } from '../en/feedKeys';

export const feedKeys: typeof english = {
  new: 'Nova chave de integração',
  create: 'Criar chave',
  label: 'Nome',
  labelHint: 'O PDV ou integrador que vai usar a chave',
  lastUsed: 'Último uso: {{time}}',
  neverUsed: 'Nunca usada',
  empty: {
    title: 'Nenhuma chave de integração',
    text: 'Com uma chave, o PDV ou um integrador envia as vendas e os pedidos de delivery de uma empresa na hora em que acontecem. Toque em + para criar uma.',
  },
  issued: {
    title: 'Chave criada',
    once: 'Copie a chave agora: ela não será exibida de novo. Quem tiver a chave pode enviar vendas desta empresa.',
    key: { title: 'Chave', copy: 'Copiar a chave' },
    address: { title: 'Endereço para as vendas', copy: 'Copiar o endereço' },
    copied: 'Copiado',
    done: 'Concluir',
  },
  revoke: {
    label: 'Revogar {{label}}',
    title: 'Revogar “{{label}}”?',
    text: 'Ela deixa de funcionar na hora. O que já foi enviado permanece.',
    confirm: 'Revogar',
  },
};
