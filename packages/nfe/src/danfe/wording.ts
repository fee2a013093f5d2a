/** The fixed words of the form. A DANFE is a legal document, so they are in Portuguese in every language. */
export const DANFE_WORDING = {
  issuer: 'IDENTIFICAÇÃO DO EMITENTE',
  name: 'DANFE',
  fullName: 'Documento Auxiliar da Nota Fiscal Eletrônica',
  directions: ['0 - ENTRADA', '1 - SAÍDA'],
  accessKey: 'CHAVE DE ACESSO',
  lookUp:
    'Consulta de autenticidade no portal nacional da NF-e www.nfe.fazenda.gov.br/portal ou no site da SEFAZ autorizadora',
} as const;

export const ITEM_HEADINGS = {
  code: 'CÓDIGO',
  description: 'DESCRIÇÃO DO PRODUTO / SERVIÇO',
  ncm: 'NCM/SH',
  shortCode: 'CÓD.',
  shortNcm: 'NCM',
  cfop: 'CFOP',
  unit: 'UN',
  quantity: 'QUANT.',
  unitPrice: 'V. UNIT.',
  total: 'V. TOTAL',
  taxName: 'TRIBUTO',
  taxBase: 'BASE',
  taxRate: 'ALÍQ. %',
  taxValue: 'VALOR',
} as const;
