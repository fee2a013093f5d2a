import type { NfeTotals } from '@ffm/models';
import { child, decimal, required } from './fields';
import type { XmlNode } from './xml';

export function readTotals(total: XmlNode): NfeTotals {
  const main = child(total, 'ICMSTot');
  const reform = child(total, 'IBSCBSTot');
  const ibs = child(reform, 'gIBS');
  const singlePhase = child(reform, 'gMono');
  const services = child(total, 'ISSQNtot');
  const withheld = child(total, 'retTrib');

  return {
    invoice: required(decimal(main, 'vNF'), 'vNF', total),
    invoiceWithReformTaxes: decimal(total, 'vNFTot'),
    products: decimal(main, 'vProd'),
    freight: decimal(main, 'vFrete'),
    insurance: decimal(main, 'vSeg'),
    discount: decimal(main, 'vDesc'),
    otherCosts: decimal(main, 'vOutro'),
    icmsBase: decimal(main, 'vBC'),
    icms: decimal(main, 'vICMS'),
    icmsRelief: decimal(main, 'vICMSDeson'),
    icmsStBase: decimal(main, 'vBCST'),
    icmsSt: decimal(main, 'vST'),
    fcp: decimal(main, 'vFCP'),
    fcpSt: decimal(main, 'vFCPST'),
    fcpStWithheld: decimal(main, 'vFCPSTRet'),
    difalDestination: decimal(main, 'vICMSUFDest'),
    difalOrigin: decimal(main, 'vICMSUFRemet'),
    fcpDestination: decimal(main, 'vFCPUFDest'),
    singlePhaseIcmsQuantity: decimal(main, 'qBCMono'),
    singlePhaseIcms: decimal(main, 'vICMSMono'),
    singlePhaseIcmsWithholdingQuantity: decimal(main, 'qBCMonoReten'),
    singlePhaseIcmsWithholding: decimal(main, 'vICMSMonoReten'),
    singlePhaseIcmsWithheldEarlierQuantity: decimal(main, 'qBCMonoRet'),
    singlePhaseIcmsWithheldEarlier: decimal(main, 'vICMSMonoRet'),
    importDuty: decimal(main, 'vII'),
    ipi: decimal(main, 'vIPI'),
    ipiReturned: decimal(main, 'vIPIDevol'),
    pis: decimal(main, 'vPIS'),
    cofins: decimal(main, 'vCOFINS'),
    approximateTaxes: decimal(main, 'vTotTrib'),
    ibsCbsBase: decimal(reform, 'vBCIBSCBS'),
    ibsState: decimal(child(ibs, 'gIBSUF'), 'vIBSUF'),
    ibsCity: decimal(child(ibs, 'gIBSMun'), 'vIBSMun'),
    ibs: decimal(ibs, 'vIBS'),
    cbs: decimal(child(reform, 'gCBS'), 'vCBS'),
    is: decimal(child(total, 'ISTot'), 'vIS'),
    singlePhaseIbs: decimal(singlePhase, 'vIBSMono'),
    singlePhaseCbs: decimal(singlePhase, 'vCBSMono'),
    singlePhaseIbsWithholding: decimal(singlePhase, 'vIBSMonoReten'),
    singlePhaseCbsWithholding: decimal(singlePhase, 'vCBSMonoReten'),
    singlePhaseIbsWithheldEarlier: decimal(singlePhase, 'vIBSMonoRet'),
    singlePhaseCbsWithheldEarlier: decimal(singlePhase, 'vCBSMonoRet'),
    issqn: services?.children.length
      ? {
          services: decimal(services, 'vServ'),
          base: decimal(services, 'vBC'),
          value: decimal(services, 'vISS'),
          withheld: decimal(services, 'vISSRet'),
        }
      : null,
    withheld: withheld?.children.length
      ? {
          pis: decimal(withheld, 'vRetPIS'),
          cofins: decimal(withheld, 'vRetCOFINS'),
          csll: decimal(withheld, 'vRetCSLL'),
          irrf: decimal(withheld, 'vIRRF'),
          socialSecurity: decimal(withheld, 'vRetPrev'),
        }
      : null,
  };
}
