/** How a platform names what is in a picked folder: iOS by file URL, Android by a path or by a bare id. */
export type Naming = 'file' | 'document path' | 'document id';

interface Node {
  readonly id: number;
  readonly name: string;
  readonly parent?: Node;
  readonly children?: Map<string, Node>;
  bytes: Uint8Array;
  modifiedAt: number;
}

const nodes = new Map<string, Node>();
let clock = 0;

export const phoneFolder = {
  naming: 'file' as Naming,
  hasAccess: false,
  isPickCancelled: false,
  listings: 0,
  rootUri: '',
};

const pathOf = ({ parent, name }: Node): string[] => (parent ? [...pathOf(parent), name] : [name]);

function uriOf(node: Node): string {
  const end = node.children ? '/' : '';
  if (phoneFolder.naming === 'file') return `file:///iCloud/${pathOf(node).map(encodeURIComponent).join('/')}${end}`;
  const id = encodeURIComponent(
    phoneFolder.naming === 'document id' ? `acc=1;doc=${node.id}` : `primary:${pathOf(node).join('/')}`,
  );
  return node.parent ? `${phoneFolder.rootUri}document/${id}${end}` : `content://provider/tree/${id}/`;
}

function add(parent: Node | undefined, wanted: string, isFolder: boolean): string {
  const isTaken = parent?.children!.has(wanted);
  if (isTaken && phoneFolder.naming === 'file') throw new Error('It already exists');
  const name = isTaken ? `${wanted} (1)` : wanted;
  const node = {
    id: ++clock,
    name,
    parent,
    children: isFolder ? new Map() : undefined,
    bytes: new Uint8Array(),
    modifiedAt: clock,
  };
  parent?.children!.set(name, node);
  nodes.set(uriOf(node), node);
  return uriOf(node);
}

export function resetPhoneFolder(naming: Naming) {
  nodes.clear();
  Object.assign(phoneFolder, { naming, hasAccess: false, isPickCancelled: false, listings: 0 });
  phoneFolder.rootUri = add(undefined, 'My Cloud', true);
}

class Entry {
  constructor(readonly uri: string) {}
  get exists() {
    return phoneFolder.hasAccess && nodes.has(this.uri);
  }
  protected get node() {
    if (!this.exists) throw new Error('No permission, or no such file');
    return nodes.get(this.uri)!;
  }
  delete() {
    this.node.parent!.children!.delete(this.node.name);
    nodes.delete(this.uri);
  }
}

/** With the limits of expo-file-system's: nothing is made by joining paths, and Android's writes do not truncate. */
export class File extends Entry {
  get size() {
    return this.exists ? this.node.bytes.length : 0;
  }
  get lastModified() {
    return this.exists ? this.node.modifiedAt : null;
  }
  async bytes() {
    return this.node.bytes;
  }
  write(bytes: Uint8Array) {
    const tail = phoneFolder.naming === 'file' ? [] : this.node.bytes.slice(bytes.length);
    Object.assign(this.node, { bytes: Uint8Array.from([...bytes, ...tail]), modifiedAt: ++clock });
  }
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (phoneFolder.isPickCancelled)
      throw Object.assign(new Error('Cancelled'), { code: 'ERR_FILE_PICKING_CANCELLED' });
    phoneFolder.hasAccess = true;
    return new Directory(phoneFolder.rootUri);
  }
  list() {
    phoneFolder.listings++;
    return [...this.node.children!.values()].map((child) => new (child.children ? Directory : File)(uriOf(child)));
  }
  info() {
    return { files: [...this.node.children!.keys()] };
  }
  createDirectory(name: string) {
    return new Directory(add(this.node, name, true));
  }
  createFile(name: string, mimeType: string | null) {
    const gainsExtension = phoneFolder.naming !== 'file' && mimeType !== 'application/octet-stream';
    return new File(add(this.node, gainsExtension ? `${name}.txt` : name, false));
  }
}
