/** Where the library keeps its files. Paths are relative, with `/` between names, and folders make themselves. */
export interface LibraryFiles {
  /** The names of the files and folders directly inside. A missing folder has none. */
  list(folder: string): Promise<string[]>;
  /** Undefined when there is no such file. */
  read(path: string): Promise<Uint8Array | undefined>;
  /** It need not be atomic: the library expects that a write can stop half-way. */
  write(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file, or a folder with all that is in it. Nothing there is no error. */
  remove(path: string): Promise<void>;
}

/** What a driver's `write` throws when there is no room. */
export class StorageFull extends Error {
  constructor() {
    super('The storage is full');
    this.name = 'StorageFull';
  }
}
