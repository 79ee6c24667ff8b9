import { Directory, File, Paths } from 'expo-file-system';
import { composeAsync, isAvailableAsync as hasMailAccount } from 'expo-mail-composer';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { wasCancelled } from './cancelled';
import { fileNameOf, type Delivery, type Destination, type OutgoingFile } from './outgoing';
import { HAS_SHARED_FOLDER } from './sharedFolder';

export const DESTINATIONS: readonly Destination[] = [
  'share',
  'mail',
  'save',
  ...(HAS_SHARED_FOLDER ? (['shared-folder'] as const) : []),
];

function fill(file: File, bytes: Uint8Array): void {
  try {
    file.write(bytes);
    // On a full disk Android takes what fits and reports nothing. Some cloud folders report no size at all.
    const isShort = file.size < bytes.length && (file.size > 0 || file.uri.startsWith('file:'));
    if (isShort) throw new Error('There is not enough room for the file');
  } catch (error) {
    file.delete();
    throw error;
  }
}

/** Puts a file where other apps may read it. They read it late, so it stays until the system clears the cache. */
function stage(outgoing: OutgoingFile): string {
  // Given as a part of its own, a name would keep its square brackets, which Android refuses in an address.
  const file = new File(`${Paths.cache.uri}outgoing/${encodeURIComponent(fileNameOf(outgoing))}`);
  file.create({ intermediates: true, overwrite: true });
  fill(file, outgoing.bytes);
  return file.uri;
}

/** Never replaces a file. Android's document providers find a free name themselves. */
function saveInto(folder: Directory, outgoing: OutgoingFile): Delivery {
  let name = fileNameOf(outgoing);
  for (let copy = 2; Platform.OS === 'ios' && new File(folder, name).exists; copy++) {
    name = fileNameOf({ ...outgoing, stem: `${outgoing.stem} ${copy}` });
  }
  // Given a type that it knows, Android adds that type's extension to one that it does not.
  fill(folder.createFile(name, 'application/octet-stream'), outgoing.bytes);
  return 'saved';
}

const DELIVERIES: Readonly<Record<Destination, (file: OutgoingFile) => Promise<Delivery>>> = {
  async share(file) {
    await shareAsync(stage(file), { mimeType: file.mime, dialogTitle: fileNameOf(file) });
    return 'handed-over';
  },
  async mail(file) {
    if (!(await hasMailAccount())) return 'no-mail-account';
    await composeAsync({ subject: file.stem, attachments: [stage(file)] });
    return 'handed-over';
  },
  save: async (file) => saveInto(await Directory.pickDirectoryAsync(), file),
  'shared-folder': async (file) => saveInto(Paths.document, file),
};

export async function deliver(file: OutgoingFile, destination: Destination = 'share'): Promise<Delivery> {
  try {
    return await DELIVERIES[destination](file);
  } catch (error) {
    if (wasCancelled(error)) return 'cancelled';
    throw error;
  }
}
