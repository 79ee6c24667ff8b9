import { PROJECT_TITLE_LIMIT } from '../model/project';

/** A title for a duplicate that no other project has. The original's is shortened if the suffix needs the room. */
export function copyTitle(title: string, taken: readonly string[], suffixFor: (number: number) => string): string {
  for (let number = 1; ; number++) {
    const suffix = ` ${suffixFor(number)}`;
    const stem = title.slice(0, PROJECT_TITLE_LIMIT - suffix.length).replace(/[\ud800-\udbff]$/, '');
    const copy = stem.trimEnd() + suffix;
    if (!taken.includes(copy)) return copy;
  }
}
