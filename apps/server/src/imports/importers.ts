import type { ImportKind } from '@ffm/models';
import { orNotFound } from '../http/api-error';
import type { Importer } from './importer';

// prettier-ignore
const importers: Partial<Record<ImportKind, Importer<unknown>>> = {
};

export function importerFor(kind: ImportKind): Importer<unknown> {
  return orNotFound(importers[kind]);
}
