import mapValues from 'lodash/mapValues';

import type { RunningText } from '../model/document';
import type { Project } from '../model/project';
import { authorPatterns } from './authorName';

const GAP = '\u0000';
const SEPARATORS = String.raw`[\s/|·,:_–—-]*`;
const GAP_AT_START = new RegExp(`^${SEPARATORS}${GAP}(?:['’]s)?${SEPARATORS}`);
const GAP_WITH_LEAD_IN = new RegExp(String.raw`${SEPARATORS}(?:\b(?:by|par|por|de)\s+)?${GAP}(?:['’]s)?`, 'gi');

/** "Harbor, by Ada Quill" becomes "Harbor". */
function withoutName(text: string, name: RegExp): string {
  return text.replace(name, GAP).replace(GAP_AT_START, '').replace(GAP_WITH_LEAD_IN, '');
}

function withoutLinesNaming(text: string, name: RegExp): string {
  return text
    .split('\n')
    .filter((line) => line.search(name) < 0)
    .join('\n');
}

/**
 * Takes the author out of everything but the story, which the check before sending searches instead.
 * A title loses only a full name, since a last name there may be an ordinary word.
 */
export function anonymize(project: Project): Project {
  const { full, any } = authorPatterns(project);
  const { titlePage } = project;
  // An imported header may spell the name out instead of using a token.
  const cleanSlots = (slots: RunningText): RunningText => mapValues(slots, (slot) => withoutName(slot, any));
  return {
    ...project,
    title: withoutName(project.title, full) || '—',
    shortTitle: withoutName(project.shortTitle, full),
    author: '',
    lastName: '',
    titlePage: {
      title: withoutName(titlePage.title, full),
      source: withoutLinesNaming(titlePage.source, any),
      draftDate: withoutLinesNaming(titlePage.draftDate, any),
      credit: '',
      contact: '',
      copyright: '',
      notes: '',
    },
    documents: project.documents.map((document) => ({
      ...document,
      title: document.printsTitle ? document.title : withoutName(document.title, full) || '—',
      header: cleanSlots(document.header),
      footer: cleanSlots(document.footer),
    })),
  };
}
