import isEqual from 'lodash/isEqual';

import type { Comment, Document } from '../../model/document';
import { living } from '../../model/lists';
import { printedParagraphs, runsOn } from '../../model/printedFlow';
import { titleBlock, titlePlacement } from '../../model/titleBlock';
import type { Frame } from '../../pages/geometry';
import type { PreparedExport } from '../format';
import { createTypesetter, withSceneNumber, type Block, type Typesetter } from './blocks';
import { runningLine, type RunningLine } from './runningLines';
import { proseTitleBlocks, scriptTitleBlocks } from './titleBlocks';
import { inchTwips, linePt, plainStyle, twips, type WordStyle } from './wordStyles';

/** What every page of a section shares. Neighbours that agree have the same object. */
export interface PageDesign {
  readonly frame: Frame;
  readonly header: RunningLine;
  readonly footer: RunningLine;
}

/** A stretch of text that opens a new page: the title page, a chapter, a script. */
export interface Section {
  readonly design: PageDesign;
  /** Whether its first page goes without the header and footer. */
  readonly opensBare: boolean;
  readonly isPageOne: boolean;
  /** Never empty. */
  readonly blocks: readonly Block[];
}

export interface WordLayout {
  /** The style for plain text comes first. */
  readonly styles: readonly WordStyle[];
  readonly sections: readonly Section[];
  readonly comments: ReadonlyMap<string, Comment>;
}

const NO_SLOTS = { left: '', center: '', right: '' };
/** A script's page number ends a quarter of an inch inside the margin. */
const SCRIPT_HEADER_INSET_IN = 0.25;

function designOf({ project }: PreparedExport, setter: Typesetter, document: Partial<Document>): PageDesign {
  const { frame, styles } = setter;
  const inset = document.kind === 'screenplay' ? SCRIPT_HEADER_INSET_IN : 0;
  const line = (name: string, text = NO_SLOTS): RunningLine =>
    runningLine(text, project, plainStyle(name, styles[0], { right: inchTwips(inset) }), frame.width - inset * 72);
  return { frame, header: line('Header', document.header), footer: line('Footer', document.footer) };
}

function blocksOf(
  { project }: PreparedExport,
  setter: Typesetter,
  document: Document,
  nextScene: () => number,
): Block[] {
  return printedParagraphs(project, document).map((paragraph) => {
    const block = setter.blockOf(paragraph);
    if (paragraph.style !== 'scene-heading' || !project.exportOptions.sceneNumbers) return block;
    const counted = String(nextScene());
    return withSceneNumber(block, paragraph.sceneNumber ?? counted);
  });
}

/** A section's first block needs no page break, and no room above it unless it is a chapter's heading. */
function opening(block: Block, before: number | undefined): Block {
  const current = block.overrides?.before ?? block.style.format.before;
  const overrides = before === undefined || before === current ? block.overrides : { ...block.overrides, before };
  return { ...block, overrides, startsPage: false };
}

/** Arranges an export as both RTF and DOCX have it: named styles, and sections of paragraphs. */
export function layOut(prepared: PreparedExport): WordLayout {
  const { project } = prepared;
  const documents = living(project.documents);
  const setters = new Map<Document['kind'], Typesetter>();
  const setterFor = (kind: Document['kind']): Typesetter =>
    setters.get(kind) ?? setters.set(kind, createTypesetter(prepared, kind, project.kind === 'manuscript')).get(kind)!;
  const storyKind = project.kind === 'screenplay' ? 'screenplay' : 'manuscript';
  const story = setterFor(storyKind);
  const placement = titlePlacement(project);
  const title = titleBlock(project, prepared.bookWordCount);
  const titleBlocks =
    storyKind === 'screenplay'
      ? scriptTitleBlocks(title, story)
      : proseTitleBlocks(title, story, placement === 'own-page');

  const sections: (Section & { blocks: Block[] })[] = [];
  if (placement === 'own-page') {
    sections.push({ design: designOf(prepared, story, {}), opensBare: false, isPageOne: false, blocks: titleBlocks });
  }
  let scenes = 0;
  documents.forEach((document, index) => {
    const setter = setterFor(document.kind);
    const blocks = blocksOf(prepared, setter, document, () => ++scenes);
    const last = sections[sections.length - 1];
    if (index > 0 && runsOn(project, documents[index - 1], document)) {
      for (const block of blocks) last.blocks.push(block);
      return;
    }
    if (index > 0 && blocks.length === 0) return;
    const first = blocks[0] ?? { style: setter.styles[0], runs: [] };
    const carriesTitle = index === 0 && placement === 'first-page';
    const blankLine = twips(2 * linePt(setter.styles[0], document.kind));
    const isChapter = first.startsPage && first.style.outlineLevel === 0 && project.kind === 'manuscript';
    blocks[0] = opening(first, carriesTitle ? blankLine : isChapter ? undefined : 0);
    const design = designOf(prepared, setter, document);
    sections.push({
      design: isEqual(design, last?.design) ? last.design : design,
      opensBare: carriesTitle || (index === 0 && document.kind === 'screenplay'),
      isPageOne: index === 0,
      blocks: carriesTitle ? titleBlocks.concat(blocks) : blocks,
    });
  });

  const styles = [...setters.values()]
    .flatMap((setter) => setter.styles)
    .concat(sections.slice(-1).flatMap(({ design }) => [design.header.style, design.footer.style]))
    .concat(placement === 'none' ? [] : titleBlocks.map(({ style }) => style));
  const comments = new Map(documents.flatMap((document) => document.comments).map((comment) => [comment.id, comment]));
  return { styles, sections, comments };
}
