import type { NfeDocument } from '@ffm/models';
import {
  billingBlock,
  icmsBlock,
  invoiceTotalBlock,
  issqnBlock,
  reformTaxesBlock,
  withheldTaxesBlock,
} from './amounts';
import { fieldsBlock, textField } from './fields';
import { itemsBlock } from './items';
import { groupAccessKey, joinPresent, writeDateAndClock } from './notation';
import { describeHeader, describeReceipt, placeBlock, recipientBlock, transportBlock } from './parties';
import type { Danfe, DanfeFieldsBlock, DanfeMark } from './types';

const MARKS: Record<DanfeMark['kind'], Omit<DanfeMark, 'kind'>> = {
  cancelled: { stamp: 'CANCELADA', explanation: 'NF-e cancelada pelo emitente' },
  denied: { stamp: 'USO DENEGADO', explanation: 'A SEFAZ denegou o uso desta NF-e' },
  unconfirmed: { stamp: 'SEM PROTOCOLO', explanation: 'O arquivo não traz a autorização de uso da SEFAZ' },
  test: { stamp: 'SEM VALOR FISCAL', explanation: 'NF-e emitida em ambiente de homologação' },
};

function marksOf({ status, isTest }: NfeDocument): DanfeMark[] {
  const kinds: DanfeMark['kind'][] = status === 'authorized' ? [] : [status];
  if (isTest) kinds.push('test');
  return kinds.map((kind) => ({ kind, ...MARKS[kind] }));
}

function notesBlock({ contingency, fiscalNotes, notes, referencedKeys }: NfeDocument): DanfeFieldsBlock {
  const optional = [
    textField(
      'EMISSÃO EM CONTINGÊNCIA',
      contingency && joinPresent([writeDateAndClock(contingency.since), contingency.reason], ' - '),
      100,
    ),
    textField('NF-e REFERENCIADAS', referencedKeys.map((key) => groupAccessKey(key).join(' ')).join('\n'), 100),
    textField('INFORMAÇÕES DE INTERESSE DO FISCO', fiscalNotes, 100),
  ];
  return fieldsBlock('DADOS ADICIONAIS', [
    ...optional.filter((field) => field.value).map((field) => [field]),
    [textField('INFORMAÇÕES COMPLEMENTARES', notes, 72), textField('RESERVADO AO FISCO', null, 28)],
  ]);
}

/** The DANFE of a document whose `status` already has the events of other files applied. */
export function describeDanfe(document: NfeDocument): Danfe {
  const { totals } = document;
  const blocks = [
    recipientBlock(document),
    placeBlock('INFORMAÇÕES DO LOCAL DE RETIRADA', document.pickup),
    placeBlock('INFORMAÇÕES DO LOCAL DE ENTREGA', document.delivery),
    billingBlock(document.billing),
    invoiceTotalBlock(totals),
    icmsBlock(totals),
    reformTaxesBlock(totals),
    issqnBlock(document),
    withheldTaxesBlock(totals),
    transportBlock(document.transport),
    itemsBlock(document.items),
    notesBlock(document),
  ];
  return {
    marks: marksOf(document),
    receipt: describeReceipt(document),
    header: describeHeader(document),
    blocks: blocks.filter((block) => block.kind === 'items' || block.rows.length > 0),
  };
}
