import type { ImportFindings, ImportTally, TableChoice, UndoEffect, UploadFields } from '@ffm/models';
import type { Db } from '../database/schema';
import type { Scope } from '../http/scope';
import type { Writing } from '../workers/tasks';

export interface UploadedFile {
  name: string;
  bytes: Uint8Array;
}

export interface Upload extends UploadFields {
  files: UploadedFile[];
}

export interface Inspection<Payload> {
  tally: ImportTally;
  findings: ImportFindings;
  /** Every company that the payload touches. Only someone who sees them all can commit, list or undo the batch. */
  companyIds: string[];
  /** What the commit will save. It is stored in between, so it holds plain data only. */
  payload: Payload;
}

/** What is stored between a preview and its commit. The choices are remembered only once they lead to a commit. */
export interface PendingImport {
  payload: unknown;
  choices: TableChoice[];
}

export interface Committing<Payload> {
  batchId: string;
  /** The first of `fileCount` files. */
  fileName: string;
  fileCount: number;
  payload: Payload;
  keepDuplicates: boolean;
}

/** What one kind of file adds to the shared preview, commit and undo. */
export interface Importer<Payload> {
  /** Reads the files and compares them with what is stored. Runs in a reading thread, and writes nothing. */
  inspect(db: Db, scope: Scope, upload: Upload): Promise<Inspection<Payload>>;
  /** Compares again, saves, and raises the alerts. Throws `nothing_to_import` if it would change nothing. */
  commit(writing: Writing, scope: Scope, batch: Committing<Payload>): Promise<ImportTally>;
  undoEffect(db: Db, scope: Scope, batchId: string): Promise<UndoEffect>;
  undo(writing: Writing, scope: Scope, batchId: string): Promise<void>;
}
