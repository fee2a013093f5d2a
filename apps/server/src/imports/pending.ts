import { Packr } from 'msgpackr/pack';
import type { PendingImport } from './importer';

// It writes the field names of alike objects once, which makes a file's rows far smaller and quicker to read back.
const packer = new Packr({ moreTypes: true });

export function packPending(pending: PendingImport): Uint8Array {
  // Copied out of the packer's working buffer, all of which would otherwise travel between threads.
  return new Uint8Array(packer.pack(pending));
}

export function unpackPending(packed: Uint8Array): PendingImport {
  return packer.unpack(packed) as PendingImport;
}
