import escapeRegExp from 'lodash/escapeRegExp';

import { lastNameOf } from '../model/printed';
import type { Project } from '../model/project';

type Named = Pick<Project, 'title' | 'shortTitle' | 'author' | 'lastName'>;

const BETWEEN_AUTHORS = /\s*[&,;\n]\s*|\s+(?:and|et|y)\s+/i;
const NAME_SUFFIX = /^(?:jr|sr|i{2,3}|iv|ph\.?d)\.?$/i;

function wordsPattern(names: readonly string[]): RegExp {
  const longestFirst = names.filter((name) => name.length > 1).sort((a, b) => b.length - a.length);
  const choices = longestFirst.map((name) => escapeRegExp(name).replace(/\s+/g, '[\\s_-]*'));
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${choices.join('|') || '(?!)'})(?![\\p{L}\\p{N}])`, 'giu');
}

/** Global patterns for the authors' names as whole words: `full` names only, and `any` with last names too. */
export function authorPatterns(project: Named): { full: RegExp; any: RegExp } {
  const author = project.author.trim();
  const people = author.split(BETWEEN_AUTHORS).filter((person) => !NAME_SUFFIX.test(person));
  const lastNames = people.flatMap((person) =>
    person
      .split(/\s+/)
      .filter((word) => !NAME_SUFFIX.test(word))
      .slice(-1),
  );
  return {
    full: wordsPattern([author, ...people]),
    any: wordsPattern([author, ...people, ...lastNames, lastNameOf(project)]),
  };
}
