import type { NfeItem, NfeTax } from '@ffm/models';
import { child, decimal, required, text, type Group } from './fields';
import type { XmlNode } from './xml';

function readTax(group: Group, baseName: string, rateName: string, valueName: string): NfeTax | null {
  if (!group) return null;
  const [rate, value] = [decimal(group, rateName), decimal(group, valueName)];
  return rate === null && value === null ? null : { base: decimal(group, baseName), rate, value };
}

/** IBS and CBS share one base, and show their effective rate where it is reduced. */
function readReformTax(shared: Group, groupName: string, rateName: string, valueName: string): NfeTax | null {
  const group = child(shared, groupName);
  if (!group) return null;
  return {
    base: decimal(shared, 'vBC'),
    rate: decimal(child(group, 'gRed'), 'pAliqEfet') ?? decimal(group, rateName),
    value: decimal(group, valueName),
  };
}

export function readItem(detail: XmlNode, index: number): NfeItem {
  const product = required(child(detail, 'prod'), 'prod', detail);
  const taxes = child(detail, 'imposto');
  // Each of these holds one group named after its tax situation, such as ICMS00 or PISAliq.
  const icms = child(taxes, 'ICMS')?.children[0];
  const pis = child(taxes, 'PIS')?.children[0];
  const cofins = child(taxes, 'COFINS')?.children[0];
  const reform = child(taxes, 'IBSCBS');
  const reformAmounts = child(reform, 'gIBSCBS');
  const gtin = text(product, 'cEAN');

  return {
    number: detail.attributes.nItem ?? String(index + 1),
    code: text(product, 'cProd') ?? '',
    gtin: gtin === 'SEM GTIN' ? null : gtin,
    description: required(text(product, 'xProd'), 'xProd', product),
    notes: text(detail, 'infAdProd') ?? text(product, 'infAdProd'),
    ncm: text(product, 'NCM'),
    cest: text(product, 'CEST'),
    cfop: text(product, 'CFOP'),
    unit: text(product, 'uCom'),
    quantity: decimal(product, 'qCom'),
    unitPrice: decimal(product, 'vUnCom'),
    total: decimal(product, 'vProd'),
    discount: decimal(product, 'vDesc'),
    freight: decimal(product, 'vFrete'),
    insurance: decimal(product, 'vSeg'),
    otherCosts: decimal(product, 'vOutro'),
    taxableUnit: text(product, 'uTrib'),
    taxableQuantity: decimal(product, 'qTrib'),
    taxableUnitPrice: decimal(product, 'vUnTrib'),
    countsInTotal: text(product, 'indTot') !== '0',
    origin: text(icms, 'orig'),
    cst: text(icms, 'CST'),
    csosn: text(icms, 'CSOSN'),
    ibsCbsCst: text(reform, 'CST'),
    taxClass: text(reform, 'cClassTrib'),
    taxes: {
      icms: readTax(icms, 'vBC', 'pICMS', 'vICMS'),
      icmsSt: readTax(icms, 'vBCST', 'pICMSST', 'vICMSST'),
      fcp: readTax(icms, 'vBCFCP', 'pFCP', 'vFCP'),
      fcpSt: readTax(icms, 'vBCFCPST', 'pFCPST', 'vFCPST'),
      ipi: readTax(child(child(taxes, 'IPI'), 'IPITrib'), 'vBC', 'pIPI', 'vIPI'),
      pis: readTax(pis, 'vBC', 'pPIS', 'vPIS'),
      cofins: readTax(cofins, 'vBC', 'pCOFINS', 'vCOFINS'),
      issqn: readTax(child(taxes, 'ISSQN'), 'vBC', 'vAliq', 'vISSQN'),
      ibsState: readReformTax(reformAmounts, 'gIBSUF', 'pIBSUF', 'vIBSUF'),
      ibsCity: readReformTax(reformAmounts, 'gIBSMun', 'pIBSMun', 'vIBSMun'),
      cbs: readReformTax(reformAmounts, 'gCBS', 'pCBS', 'vCBS'),
      is: readTax(child(taxes, 'IS'), 'vBCIS', 'pIS', 'vIS'),
    },
  };
}
