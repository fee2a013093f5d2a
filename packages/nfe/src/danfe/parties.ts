import type { NfeAddress, NfeDocument, NfeParty, NfeProtocol, NfeTransport } from '@ffm/models';
import { statusOfProtocol } from '../protocol-codes';
import { fieldsBlock, figureField, hasValue, textField } from './fields';
import {
  groupAccessKey,
  joinPresent,
  writeClock,
  writeCode,
  writeDate,
  writeDateAndClock,
  writeDecimal,
  writeInvoiceNumber,
  writePhone,
  writePostalCode,
  writeTaxId,
} from './notation';
import type { DanfeField, DanfeFieldsBlock, DanfeHeader } from './types';

const TAX_REGIMES = new Map([
  ['1', 'Simples Nacional'],
  ['2', 'Simples Nacional, excesso de sublimite'],
  ['3', 'Regime Normal'],
  ['4', 'Simples Nacional, MEI'],
]);

const FREIGHT_MODES = new Map([
  ['0', 'Remetente (CIF)'],
  ['1', 'Destinatário (FOB)'],
  ['2', 'Terceiros'],
  ['3', 'Próprio, do remetente'],
  ['4', 'Próprio, do destinatário'],
  ['9', 'Sem transporte'],
]);

function taxIdOf(party: NfeParty | null): string {
  return party?.foreignId && !party.cnpj && !party.cpf ? party.foreignId : writeTaxId(party?.cnpj ?? party?.cpf);
}

function streetOf(address: NfeAddress | undefined): string {
  return joinPresent([joinPresent([address?.street, address?.number], ', '), address?.complement], ' - ');
}

/** Some programs write the cancellation over the authorization, and then the number is the cancellation's. */
function protocolLabel(protocol: NfeProtocol | null): string {
  const status = protocol && statusOfProtocol(protocol.code);
  if (status === 'denied') return 'PROTOCOLO DE DENEGAÇÃO DE USO';
  return status === 'cancelled' ? 'PROTOCOLO DE CANCELAMENTO' : 'PROTOCOLO DE AUTORIZAÇÃO DE USO';
}

export function describeHeader(document: NfeDocument): DanfeHeader {
  const { issuer, protocol } = document;
  const { address } = issuer;
  return {
    issuerName: issuer.name ?? '',
    issuerAddress: [
      streetOf(address),
      joinPresent([address.district, address.postalCode && `CEP ${writePostalCode(address.postalCode)}`], ' - '),
      joinPresent([address.city, address.state], ' - '),
      address.phone ? `Fone: ${writePhone(address.phone)}` : '',
    ].filter(Boolean),
    direction: document.direction === 'in' ? '0' : '1',
    number: `Nº ${writeInvoiceNumber(document.number)}`,
    series: `SÉRIE ${document.series.padStart(3, '0')}`,
    accessKey: document.accessKey,
    keyGroups: groupAccessKey(document.accessKey),
    rows: [
      [
        textField('NATUREZA DA OPERAÇÃO', document.operation, 54),
        textField(
          protocolLabel(protocol),
          protocol && joinPresent([protocol.number, writeDateAndClock(protocol.receivedAt)], ' - '),
          46,
        ),
      ],
      [
        textField('INSCRIÇÃO ESTADUAL', issuer.stateRegistration, 20),
        textField('INSC. EST. DO SUBST. TRIB.', issuer.substituteStateRegistration, 20),
        textField('CNPJ / CPF', taxIdOf(issuer), 24),
        textField('CÓDIGO DO REGIME TRIBUTÁRIO', writeCode(issuer.taxRegime, TAX_REGIMES), 36),
      ],
    ],
  };
}

export function describeReceipt({ issuer, recipient, issueDate, totals }: NfeDocument): string {
  return joinPresent(
    [
      `RECEBEMOS DE ${issuer.name ?? ''} OS PRODUTOS E/OU SERVIÇOS CONSTANTES DA NOTA FISCAL ELETRÔNICA INDICADA AO LADO.`,
      `EMISSÃO: ${writeDate(issueDate)}.`,
      `VALOR TOTAL: R$ ${writeDecimal(totals.invoice)}.`,
      recipient?.name && `DESTINATÁRIO: ${recipient.name}`,
    ],
    ' ',
  );
}

/** Three rows that leave 18% free on the right, for the recipient's dates. */
function partyRows(party: NfeParty | null): [DanfeField[], DanfeField[], DanfeField[]] {
  const address = party?.address;
  return [
    [textField('NOME / RAZÃO SOCIAL', party?.name, 61), textField('CNPJ / CPF', taxIdOf(party), 21)],
    [
      textField('ENDEREÇO', streetOf(address), 46),
      textField('BAIRRO / DISTRITO', address?.district, 24),
      textField('CEP', writePostalCode(address?.postalCode ?? null), 12),
    ],
    [
      textField('MUNICÍPIO', address?.city, 40),
      textField('UF', address?.state, 6),
      textField('FONE / FAX', writePhone(address?.phone ?? null), 18),
      textField('INSCRIÇÃO ESTADUAL', party?.stateRegistration, 18),
    ],
  ];
}

export function recipientBlock({ recipient, issueDate, departedAt }: NfeDocument): DanfeFieldsBlock {
  const [identity, street, city] = partyRows(recipient);
  return fieldsBlock('DESTINATÁRIO / REMETENTE', [
    [...identity, textField('DATA DA EMISSÃO', writeDate(issueDate), 18)],
    [...street, textField('DATA DA SAÍDA / ENTRADA', writeDate(departedAt), 18)],
    [...city, textField('HORA DA SAÍDA / ENTRADA', writeClock(departedAt), 18)],
  ]);
}

export function placeBlock(title: string, place: NfeParty | null): DanfeFieldsBlock {
  const widenFirst = (field: DanfeField, index: number): DanfeField =>
    index === 0 ? { ...field, share: field.share + 18 } : field;
  const rows = partyRows(place).filter(hasValue);
  return fieldsBlock(
    title,
    rows.map((row) => row.map(widenFirst)),
  );
}

export function transportBlock({ freightMode, carrier, vehicle, volumes }: NfeTransport): DanfeFieldsBlock {
  const optionalRows = [
    [
      textField('ENDEREÇO', carrier?.address, 51),
      textField('MUNICÍPIO', carrier?.city, 25),
      textField('UF', carrier?.state, 5),
      textField('INSCRIÇÃO ESTADUAL', carrier?.stateRegistration, 19),
    ],
    ...volumes.map((volume) => [
      figureField('QUANTIDADE', writeDecimal(volume.quantity, 0), 12),
      textField('ESPÉCIE', volume.kind, 20),
      textField('MARCA', volume.brand, 19),
      textField('NUMERAÇÃO', volume.numbering, 19),
      figureField('PESO BRUTO', writeDecimal(volume.grossWeight, 3), 15),
      figureField('PESO LÍQUIDO', writeDecimal(volume.netWeight, 3), 15),
    ]),
  ];
  return fieldsBlock('TRANSPORTADOR / VOLUMES TRANSPORTADOS', [
    [
      textField('NOME / RAZÃO SOCIAL', carrier?.name, 32),
      textField('FRETE POR CONTA', writeCode(freightMode, FREIGHT_MODES), 19),
      textField('CÓDIGO ANTT', vehicle?.anttCode, 12),
      textField('PLACA DO VEÍCULO', vehicle?.plate, 13),
      textField('UF', vehicle?.state, 5),
      textField('CNPJ / CPF', writeTaxId(carrier?.cnpj ?? carrier?.cpf), 19),
    ],
    ...optionalRows.filter(hasValue),
  ]);
}
