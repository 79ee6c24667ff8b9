import type { Comment } from '../../model/document';
import type { Environment } from '../../model/environment';
import type { Simplification } from '../format';

/** What a reader gathers beside the paragraphs: the comments, and what it had to simplify. */
export class ReadingNotes {
  readonly simplified = new Set<Simplification>();
  readonly comments: Comment[] = [];
  private readonly idsByKey = new Map<string, string>();

  constructor(private readonly env: Environment) {}

  /** Our id for the comment that the file calls `key`. Its anchor may come before or after its text. */
  idFor(key: string): string {
    const id = this.idsByKey.get(key) ?? this.env.newId();
    this.idsByKey.set(key, id);
    return id;
  }

  /** Returns the comment's id, or undefined when its text is blank. */
  addComment(text: string, key?: string, resolved: boolean = false): string | undefined {
    if (text.trim() === '') return undefined;
    const id = key === undefined ? this.env.newId() : this.idFor(key);
    const createdAt = this.env.now().toISOString();
    this.comments.push({ id, text: text.trim().normalize('NFC'), quotation: '', resolved, createdAt });
    return id;
  }
}
