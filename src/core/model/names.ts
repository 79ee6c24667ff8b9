import { PROJECT_TITLE_LIMIT } from './project';

/** Every name that a writer gives has the limit of a project's title. */
export const NAME_LIMIT = PROJECT_TITLE_LIMIT;

export type NameProblem = 'blank' | 'tooLong' | 'taken';

const comparable = (name: string): string => name.trim().toLowerCase();

/** Why a name cannot be used, if it cannot. `taken` holds the names that it must differ from. */
export function nameProblem(name: string, taken: readonly string[] = []): NameProblem | undefined {
  if (name.trim() === '') return 'blank';
  if (name.trim().length > NAME_LIMIT) return 'tooLong';
  return taken.some((other) => comparable(other) === comparable(name)) ? 'taken' : undefined;
}
