export { modelOfKey } from './fields';
export { readNfeFile, type NfeFile, type ReadDocument } from './read';
export { refusalOf, type NfeRefusal, type RefusalCode } from './refusal';
export { statusOfProtocol } from './replies';
export { warningsOf } from './warnings';
export { MAX_XML_BYTES } from './xml';
