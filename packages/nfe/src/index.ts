export { modelOfKey } from './fields';
export { statusOfProtocol } from './protocol-codes';
export { readNfeFile, type NfeFile, type ReadDocument } from './read';
export { refusalOf, type NfeRefusal, type RefusalCode } from './refusal';
export { warningsOf } from './warnings';
export { encodingOfXml, MAX_XML_BYTES } from './xml';
