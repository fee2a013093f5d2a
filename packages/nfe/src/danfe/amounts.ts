import type { NfeBilling, NfeDocument, NfeTotals } from '@ffm/models';
import {
  amountRow,
  fieldsBlock,
  figureField,
  hasValue,
  inRowsOf,
  optionalAmountRows,
  textField,
  type LabelledAmount,
} from './fields';
import { joinPresent, writeDate, writeDecimal } from './notation';
import type { DanfeField, DanfeFieldsBlock } from './types';

const INSTALMENTS_PER_ROW = 6;

export function billingBlock(billing: NfeBilling | null): DanfeFieldsBlock {
  const bill = [
    textField('NÚMERO DA FATURA', billing?.number, 25),
    figureField('VALOR ORIGINAL', writeDecimal(billing?.originalValue), 25),
    figureField('VALOR DO DESCONTO', writeDecimal(billing?.discount), 25),
    figureField('VALOR LÍQUIDO', writeDecimal(billing?.netValue), 25),
  ];
  const instalments = (billing?.instalments ?? []).map(({ number, dueDate, value }) =>
    figureField(
      joinPresent([number && `Nº ${number}`, dueDate && `VENC. ${writeDate(dueDate)}`], ' · '),
      writeDecimal(value),
      100 / INSTALMENTS_PER_ROW,
    ),
  );
  return fieldsBlock('FATURA / DUPLICATAS', [
    ...[bill].filter(hasValue),
    ...inRowsOf(INSTALMENTS_PER_ROW, instalments),
  ]);
}

function totalField(label: string, value: string, share: number): DanfeField {
  return { label, value, share, look: 'total' };
}

export function invoiceTotalBlock(totals: NfeTotals): DanfeFieldsBlock {
  const [total, withReformTaxes] = [writeDecimal(totals.invoice), writeDecimal(totals.invoiceWithReformTaxes)];
  const parts: LabelledAmount[] = [
    ['VALOR DOS PRODUTOS', totals.products],
    ['VALOR DO FRETE', totals.freight],
    ['VALOR DO SEGURO', totals.insurance],
    ['DESCONTO', totals.discount],
    ['OUTRAS DESPESAS', totals.otherCosts],
  ];
  const label = 'VALOR TOTAL DA NOTA';
  return fieldsBlock(
    'TOTAL DOS PRODUTOS E TOTAL DA NOTA',
    withReformTaxes && withReformTaxes !== total
      ? [
          amountRow(parts),
          [totalField(label, total, 50), totalField('VALOR TOTAL COM IBS / CBS / IS', withReformTaxes, 50)],
        ]
      : [[...amountRow(parts, 16), totalField(label, total, 20)]],
  );
}

export function icmsBlock(totals: NfeTotals): DanfeFieldsBlock {
  return fieldsBlock('TOTAL DO ICMS / IPI', [
    amountRow([
      ['BASE DE CÁLC. DO ICMS', totals.icmsBase],
      ['VALOR DO ICMS', totals.icms],
      ['BASE DE CÁLC. ICMS ST', totals.icmsStBase],
      ['VALOR DO ICMS ST', totals.icmsSt],
      ['VALOR DO IPI', totals.ipi],
    ]),
    ...optionalAmountRows([
      ['VALOR DO FCP', totals.fcp],
      ['FCP RETIDO POR ST', totals.fcpSt],
      ['FCP ST RETIDO ANTERIORMENTE', totals.fcpStWithheld],
      ['DIFAL NA UF DE DESTINO', totals.difalDestination],
      ['DIFAL NA UF DE ORIGEM', totals.difalOrigin],
      ['FCP NA UF DE DESTINO', totals.fcpDestination],
      ['QUANT. DO ICMS MONOFÁSICO', totals.singlePhaseIcmsQuantity],
      ['ICMS MONOFÁSICO', totals.singlePhaseIcms],
      ['QUANT. SUJEITA A RETENÇÃO', totals.singlePhaseIcmsWithholdingQuantity],
      ['ICMS MONOFÁSICO POR RETENÇÃO', totals.singlePhaseIcmsWithholding],
      ['QUANT. RETIDA ANTERIORMENTE', totals.singlePhaseIcmsWithheldEarlierQuantity],
      ['ICMS MONOFÁSICO RETIDO ANTERIORMENTE', totals.singlePhaseIcmsWithheldEarlier],
      ['ICMS DESONERADO', totals.icmsRelief],
      ['IPI DEVOLVIDO', totals.ipiReturned],
      ['IMPOSTO DE IMPORTAÇÃO', totals.importDuty],
      ['VALOR DO PIS', totals.pis],
      ['VALOR DA COFINS', totals.cofins],
      ['VALOR APROX. TRIBUTOS', totals.approximateTaxes],
    ]),
  ]);
}

export function reformTaxesBlock(totals: NfeTotals): DanfeFieldsBlock {
  const main = amountRow([
    ['BASE DE CÁLC. IBS / CBS', totals.ibsCbsBase],
    ['VALOR DA CBS', totals.cbs],
    ['VALOR DO IBS UF', totals.ibsState],
    ['VALOR DO IBS MUNICÍPIO', totals.ibsCity],
    ['IMPOSTO SELETIVO', totals.is],
  ]);
  return fieldsBlock('TOTAL DO IBS / CBS / IS', [
    ...[main].filter(hasValue),
    ...optionalAmountRows([
      ['IBS MONOFÁSICO', totals.singlePhaseIbs],
      ['CBS MONOFÁSICA', totals.singlePhaseCbs],
      ['IBS MONOFÁSICO POR RETENÇÃO', totals.singlePhaseIbsWithholding],
      ['CBS MONOFÁSICA POR RETENÇÃO', totals.singlePhaseCbsWithholding],
      ['IBS MONOFÁSICO RETIDO ANTERIORMENTE', totals.singlePhaseIbsWithheldEarlier],
      ['CBS MONOFÁSICA RETIDA ANTERIORMENTE', totals.singlePhaseCbsWithheldEarlier],
    ]),
  ]);
}

export function issqnBlock({ issuer, totals: { issqn } }: NfeDocument): DanfeFieldsBlock {
  const row = issqn && [
    textField('INSCRIÇÃO MUNICIPAL', issuer.municipalRegistration, 20),
    figureField('VALOR DOS SERVIÇOS', writeDecimal(issqn.services), 20),
    figureField('BASE DE CÁLC. DO ISSQN', writeDecimal(issqn.base), 20),
    figureField('VALOR DO ISSQN', writeDecimal(issqn.value), 20),
    figureField('ISSQN RETIDO', writeDecimal(issqn.withheld), 20),
  ];
  return fieldsBlock('CÁLCULO DO ISSQN', row ? [row] : []);
}

export function withheldTaxesBlock({ withheld }: NfeTotals): DanfeFieldsBlock {
  return fieldsBlock(
    'TRIBUTOS RETIDOS',
    optionalAmountRows([
      ['PIS RETIDO', withheld?.pis],
      ['COFINS RETIDA', withheld?.cofins],
      ['CSLL RETIDA', withheld?.csll],
      ['IRRF', withheld?.irrf],
      ['PREVIDÊNCIA SOCIAL', withheld?.socialSecurity],
    ]),
  );
}
