import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  device: 'Este aparelho',
  biometrics: 'Entrar com biometria',
  biometricsDetail: 'Pedir sua digital ou seu rosto ao abrir o aplicativo',
  language: 'Idioma',
  languages: { device: 'Igual ao do aparelho', 'pt-BR': 'Português (Brasil)', en: 'English' },
  leave: {
    row: 'Sair desta rede',
    title: 'Sair de {{name}}?',
    text: 'Você precisará de um novo convite para voltar.',
    confirm: 'Sair da rede',
  },
  password: {
    title: 'Alterar senha',
    current: 'Senha atual',
    effect: 'Seus outros aparelhos serão desconectados.',
    done: 'Senha alterada',
  },
  deletion: {
    title: 'Solicitar exclusão de dados',
    what: 'Sua conta, seu e-mail, suas sessões, aparelhos e alertas são apagados. O que você importou ou lançou continua nos registros de cada rede, sem o seu nome.',
    atOnce: 'Isso acontece na hora e não pode ser desfeito.',
    withNetworks:
      'Você é o único membro de {{names}}, então todas as empresas, vendas, notas e lançamentos também são apagados. Tudo acontece em {{days}} dias, e você pode cancelar até lá.',
    blocked: 'Você é o último administrador de {{names}}. Promova outro membro a administrador antes.',
    submit: 'Excluir meus dados',
    confirmTitle: 'Excluir sua conta?',
    networkTitle: 'Excluir também {{name}}?',
    done: 'Sua conta foi excluída',
    open: 'Sua conta, e as redes em que você é o único membro, serão excluídas em {{date}}.',
    cancel: 'Cancelar a exclusão',
  },
  errors: {
    deletion_open: 'Sua conta aguarda exclusão. Cancele o pedido em Configurações antes',
  },
};
