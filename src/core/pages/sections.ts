import type { Document } from '../model/document';
import { styleSheetFor } from '../model/documents';
import { memoizeByIdentity } from '../model/memoize';
import type { Paragraph } from '../model/paragraph';
import { printedPart, runsOn, type PrintedPart } from '../model/printedFlow';
import type { Project } from '../model/project';
import type { StyleSheet } from '../model/styles';
import { titlePlacement, type TitleSource } from '../model/titleBlock';
import { fillPage, type FilledPage } from './fillPage';
import { Flow, isUnchanged, type Footprint } from './flow';
import { lastPassing } from './search';
import { storyOpening } from './titlePages';
import { createTypesetter, type Typesetter } from './typesetter';
import type { Cursor } from './units';

/** All that decides where a project's pages break. */
export type PageSource = TitleSource & Pick<Project, 'styleSheet' | 'images'>;

/** A document's place in its section's flow: `start` is the index of its heading, or else of paragraph `from`. */
export interface Part extends PrintedPart {
  readonly document: Document;
  readonly start: number;
}

export interface SectionPage {
  readonly start: Cursor;
  /** Kept from an earlier layout, perhaps: add `shift` to its indices. */
  readonly filled: FilledPage;
  readonly shift: number;
}

/** Documents that run on from one another. It starts a page, so no other section can change its pages. */
export interface Section {
  readonly typesetter: Typesetter;
  readonly parts: readonly Part[];
  /** The room that a short story's title takes on its first page. */
  readonly firstTop: number;
  readonly pages: readonly SectionPage[];
}

interface KeptPage {
  readonly start: Cursor;
  readonly top: number;
  readonly footprint: Footprint;
  readonly filled: FilledPage;
}

interface Cache {
  readonly typesetter: Typesetter;
  /** By first document. */
  readonly sections: WeakMap<Document, Section>;
  /** By first paragraph, then by offset. */
  readonly pagesFrom: (paragraph: Paragraph) => Map<number, KeptPage>;
}

const cachesOf = memoizeByIdentity((_sheet: StyleSheet) => new Map<string, Cache>());

function cacheFor(project: PageSource, { kind }: Document): Cache {
  const sheet = styleSheetFor(project, { kind });
  const { paper } = project.styleSheet.page;
  const { images } = project;
  const isManuscript = project.kind === 'manuscript' && kind === 'manuscript';
  const key = `${kind} ${isManuscript} ${paper}`;
  const kept = cachesOf(sheet).get(key);
  const known = kept?.typesetter.images;
  const isSame = (image: (typeof images)[number], index: number): boolean =>
    image.id === known![index].id && image.width === known![index].width && image.height === known![index].height;
  if (known === images || (known?.length === images.length && images.every(isSame))) return kept!;
  const cache: Cache = {
    // Notes have a style sheet of their own, but go on the project's paper.
    typesetter: createTypesetter({ sheet: { ...sheet, page: { ...sheet.page, paper } }, kind, isManuscript, images }),
    sections: new WeakMap(),
    pagesFrom: memoizeByIdentity((_paragraph: Paragraph) => new Map<number, KeptPage>()),
  };
  cachesOf(sheet).set(key, cache);
  return cache;
}

function* fillPages(
  cache: Cache,
  paragraphs: readonly Paragraph[],
  firstTop: number,
): Generator<number, SectionPage[]> {
  const pages: SectionPage[] = [];
  let start: Cursor | undefined = paragraphs.length > 0 ? { index: 0, offset: 0, cue: undefined } : undefined;
  while (start) {
    const top = pages.length === 0 ? firstTop : 0;
    const byOffset = cache.pagesFrom(paragraphs[start.index]);
    let kept = byOffset.get(start.offset);
    if (
      !kept ||
      kept.top !== top ||
      kept.start.cue !== start.cue ||
      !isUnchanged(kept.footprint, paragraphs, start.index)
    ) {
      const flow = new Flow(cache.typesetter, paragraphs, start.index);
      const filled = fillPage(flow, start, top);
      kept = { start, top, filled, footprint: flow.footprint() };
      byOffset.set(start.offset, kept);
      yield start.index / paragraphs.length;
    }
    const { filled } = kept;
    const shift: number = start.index - kept.start.index;
    pages.push({ start, filled, shift });
    start = filled.next && { index: filled.next.index + shift, offset: filled.next.offset, cue: filled.next.cue };
  }
  return pages;
}

function* setSection(project: PageSource, documents: Document[], isFirst: boolean): Generator<number, Section> {
  const cache = cacheFor(project, documents[0]);
  const { typesetter } = cache;
  const isUnderTitle = isFirst && typesetter.isManuscript && titlePlacement(project) === 'first-page';
  const firstTop = isUnderTitle ? (storyOpening(project, typesetter, 0)?.textTop ?? 0) : 0;
  let length = 0;
  const parts = documents.map((document): Part => {
    const { heading, from, to } = printedPart(project, document);
    const start = length;
    length += (heading ? 1 : 0) + to - from;
    return { document, heading, from, to, start };
  });
  const kept = cache.sections.get(documents[0]);
  const isSame = (part: Part, index: number): boolean =>
    part.document === parts[index].document && !part.heading === !parts[index].heading;
  if (kept?.firstTop === firstTop && kept.parts.length === parts.length && kept.parts.every(isSame)) return kept;
  const stretches = parts.map(({ document, heading, from, to }) =>
    (heading ? [heading] : []).concat(document.paragraphs.slice(from, to)),
  );
  const pages = yield* fillPages(cache, ([] as Paragraph[]).concat(...stretches), firstTop);
  const section = { typesetter, parts, firstTop, pages };
  cache.sections.set(documents[0], section);
  return section;
}

/** Breaks documents into pages. It yields its progress after each page that it did not already know. */
export function* setSections(project: PageSource, documents: readonly Document[]): Generator<number, Section[]> {
  const sections: Section[] = [];
  for (let first = 0, end = 1; first < documents.length; first = end++) {
    while (end < documents.length && runsOn(project, documents[end - 1], documents[end])) end++;
    const work = setSection(project, documents.slice(first, end), first === 0);
    let step = work.next();
    for (; !step.done; step = work.next()) yield (first + step.value * (end - first)) / documents.length;
    sections.push(step.value);
  }
  return sections;
}

/** The part that holds an index of the flow. */
export function partAt({ parts }: Section, index: number): Part {
  return parts[lastPassing(parts, (part) => part.start <= index)];
}
