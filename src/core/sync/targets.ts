import type { Library } from '../library/library';
import { targetOf } from './badge';
import { remotePathOf, type FolderConnection, type ServerConnection } from './records';
import type { SyncLedger } from './state';

export type NewConnection = { readonly cloudFiles: ServerConnection } | { readonly platformCloud: FolderConnection };

/** Records a connection. No project that is already here goes to a new place until the writer says so. */
export async function addConnection(library: Library, ledger: SyncLedger, connection: NewConnection): Promise<void> {
  const preferred = 'cloudFiles' in connection ? 'cloudFiles' : 'platformCloud';
  const { address } = 'cloudFiles' in connection ? connection.cloudFiles : connection.platformCloud;
  const before = ledger.store.getState();
  if (before.connections[preferred]?.address !== address) {
    const { summaries, unreadable, tombstones } = library.store.getState();
    for (const { id } of [...summaries, ...unreadable, ...tombstones]) {
      const record = before.records[id];
      const wouldMove = record?.target === preferred && record.remotePath !== remotePathOf(address, id);
      if (record && !wouldMove) continue;
      const target = targetOf(before, id);
      await ledger.changeRecord(id, { target: target === preferred ? 'none' : target });
    }
    await ledger.changeConnections({ lastSyncedAt: null });
  }
  await ledger.changeConnections({ ...connection, preferred });
}
