import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Real files that are under copyright, and so are kept outside the project. */
export const CORPUS = process.env.FOOLSCAP_CORPUS ?? resolve(__dirname, '../../../shared/corpus');
export const hasCorpus = existsSync(CORPUS);
