import { anchorComment, anchorsOf, type Anchor } from './comments';
import type { Comment, Document } from './document';
import { changeDocument, findDocument } from './documents';
import type { Environment } from './environment';
import { changeById } from './lists';
import { memoizeByIdentity } from './memoize';
import type { TextRange } from './place';
import type { Project, Reversible } from './project';

export interface NewComment extends TextRange {
  readonly text: string;
}

export interface CommentAddress {
  readonly documentId: string;
  readonly commentId: string;
}

export interface AnchoredComment {
  readonly documentId: string;
  readonly comment: Comment;
  /** Absent once its words are deleted. */
  readonly anchor: Anchor | undefined;
}

/** Enough to recognise the words, however much was selected. */
const LONGEST_QUOTATION = 300;

export function addComment(
  env: Environment,
  project: Project,
  documentId: string,
  { text, from, to }: NewComment,
): Project {
  const id = env.newId();
  return changeDocument(project, documentId, (document) => {
    const paragraphs = document.paragraphs.map((paragraph, index) => {
      if (index < from.paragraph || index > to.paragraph) return paragraph;
      const start = index === from.paragraph ? from.offset : 0;
      return anchorComment(paragraph, id, start, index === to.paragraph ? to.offset : undefined);
    });
    const words = anchorsOf(paragraphs).get(id)?.text ?? '';
    const quotation = [...words].slice(0, LONGEST_QUOTATION).join('');
    const comment = { id, text: text.trim(), quotation, resolved: false, createdAt: env.now().toISOString() };
    return { ...document, paragraphs, comments: [...document.comments, comment] };
  });
}

function changeComments(
  project: Project,
  documentId: string,
  change: (comments: readonly Comment[]) => Comment[],
): Project {
  return changeDocument(project, documentId, (document) => ({ ...document, comments: change(document.comments) }));
}

export function changeComment(
  project: Project,
  { documentId, commentId }: CommentAddress,
  fields: Partial<Pick<Comment, 'text' | 'resolved'>>,
): Project {
  return changeComments(project, documentId, (comments) =>
    changeById(comments, commentId, (comment) => ({ ...comment, ...fields })),
  );
}

/** The marks stay in the text, unshown and unsaved, so that an undo finds the words wherever they have gone. */
export function deleteComment(project: Project, { documentId, commentId }: CommentAddress): Reversible {
  const deleted = findDocument(project, documentId)?.comments.filter(({ id }) => id === commentId) ?? [];
  const others = (comments: readonly Comment[]): Comment[] => comments.filter(({ id }) => id !== commentId);
  return {
    project: changeComments(project, documentId, others),
    undo: (later) => changeComments(later, documentId, (comments) => [...others(comments), ...deleted]),
  };
}

/** A document's comments in reading order, then those whose words are gone. */
export const anchoredComments = memoizeByIdentity(({ id, comments, paragraphs }: Document): AnchoredComment[] => {
  if (comments.length === 0) return [];
  const anchors = anchorsOf(paragraphs);
  const start = ({ anchor }: AnchoredComment): number => anchor?.start ?? Number.MAX_SAFE_INTEGER;
  return comments
    .map((comment) => ({ documentId: id, comment, anchor: anchors.get(comment.id) }))
    .sort((a, b) => start(a) - start(b));
});

export function findComment(project: Project, { documentId, commentId }: CommentAddress): AnchoredComment | undefined {
  const document = findDocument(project, documentId);
  return document && anchoredComments(document).find(({ comment }) => comment.id === commentId);
}
