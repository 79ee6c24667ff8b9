import type { CodecTools } from '../library/folder/hash';
import type { Manifest, StoredProject } from '../library/folder/manifest';
import { originalTitle } from './conflictedCopy';
import { fingerprintOfItem, isItemList, itemKey, itemsOf, type Item } from './items';

export interface Difference {
  readonly field: Item['field'];
  readonly id?: string;
  /** The item's title or name, if it has one. */
  readonly name: string;
  /** `unknown` when the edition that both began from is. */
  readonly changedIn: 'project' | 'copy' | 'both' | 'unknown';
}

/** The copy as it would be under the project's name, so that sync's own renaming is no difference. */
function asOriginal(copy: Manifest): Manifest {
  return { ...copy, project: { ...copy.project, title: originalTitle(copy.project) } };
}

function namesIn({ project }: Manifest): [key: string, name: string][] {
  return [
    ...project.documents.map(({ id, title }): [string, string] => [itemKey('documents', id), title]),
    ...project.cards.map(({ id, title }): [string, string] => [itemKey('cards', id), title]),
    ...project.sheets.map(({ id, name }): [string, string] => [itemKey('sheets', id), name]),
    ...project.sheetTemplates.map(({ id, name }): [string, string] => [itemKey('sheetTemplates', id), name]),
  ];
}

/** What differs between a project and its conflicted copy, and which of them changed it. */
export async function differencesOf(project: Manifest, copy: Manifest, tools: CodecTools): Promise<Difference[]> {
  const [ours, theirs] = [itemsOf(project), itemsOf(asOriginal(copy))];
  const base = copy.project.conflict?.base && new Set(copy.project.conflict.base);
  const names = new Map([...namesIn(copy), ...namesIn(project)]);
  const differences: Difference[] = [];
  for (const [key, { field, id }] of new Map([...ours, ...theirs])) {
    const sides = [ours.get(key), theirs.get(key)];
    if (sides[0]?.text === sides[1]?.text) continue;
    const [oursIsOld, theirsIsOld] = await Promise.all(
      sides.map(async (item) => item && base?.has(await fingerprintOfItem(item, tools))),
    );
    let changedIn: Difference['changedIn'] = 'both';
    if (!base) changedIn = 'unknown';
    else if (oursIsOld || (!sides[0] && !theirsIsOld)) changedIn = 'copy';
    else if (theirsIsOld || !sides[1]) changedIn = 'project';
    differences.push({ field, id, name: names.get(key) ?? '', changedIn });
  }
  return differences;
}

const isOrder = ({ field, id }: Difference): boolean => isItemList(field) && id === undefined;

/** The differences worth telling. Images follow their text, and a list's order differs whenever its members do. */
export function notableDifferences(all: readonly Difference[], project: Manifest, copy: Manifest): Difference[] {
  return all.filter((difference) => {
    const { field } = difference;
    if (!isItemList(field)) return true;
    if (field === 'images') return false;
    if (!isOrder(difference)) return true;
    const [ours, theirs] = [project, copy].map((side) => new Set(side.project[field].map(({ id }) => id)));
    return [...ours].filter((id) => theirs.has(id)).join() !== [...theirs].filter((id) => ours.has(id)).join();
  });
}

export function canCombine(notable: readonly Difference[]): boolean {
  return notable.every(({ changedIn }) => changedIn === 'project' || changedIn === 'copy');
}

interface Member {
  readonly id: string;
}

/** The ids in the leader's order, with each of the others after the one that it followed. */
function interleave(leader: readonly Member[], follower: readonly Member[]): string[] {
  const after = new Map<string | undefined, string[]>([[undefined, []]]);
  for (const { id } of leader) after.set(id, []);
  let previous: string | undefined;
  for (const { id } of follower) {
    if (after.has(id)) previous = id;
    else after.get(previous)?.push(id);
  }
  return [...after].flatMap(([id, followers]) => (id === undefined ? followers : [id, ...followers]));
}

/** The project with every change that only the copy made. */
export function combined(project: Manifest, copy: Manifest, differences: readonly Difference[]): StoredProject {
  const [ours, theirs] = [project.project, asOriginal(copy).project];
  const fromCopy = new Set(
    differences.filter((each) => each.changedIn === 'copy').map((each) => itemKey(each.field, each.id)),
  );
  const result: Record<string, unknown> = { ...ours };
  for (const field of new Set(differences.map((each) => each.field))) {
    if (!isItemList(field)) {
      if (fromCopy.has(field)) result[field] = theirs[field];
      continue;
    }
    const [here, there] = [ours, theirs].map(
      (side) => new Map<string, Member>(side[field].map((each) => [each.id, each])),
    );
    // What one side dropped, the other side's new text or sheets may still use.
    const isNeverDropped = field === 'images' || field === 'sheetTemplates';
    const order = fromCopy.has(field) ? interleave(theirs[field], ours[field]) : interleave(ours[field], theirs[field]);
    result[field] = order.flatMap((id) => {
      const [chosen, other] = fromCopy.has(itemKey(field, id)) ? [there, here] : [here, there];
      return chosen.get(id) ?? (isNeverDropped ? other.get(id) : undefined) ?? [];
    });
  }
  return result as unknown as StoredProject;
}
