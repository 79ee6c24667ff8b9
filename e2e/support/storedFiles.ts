import type { Page } from '@playwright/test';

/** Cuts in half every stored file whose path matches and whose content has `text`. Returns how many there were. */
export function damageFiles(page: Page, path: RegExp, text = '') {
  return page.evaluate(
    ([pattern, needle]) =>
      new Promise<number>((resolve) => {
        const opening = indexedDB.open('foolscap');
        opening.onsuccess = () => {
          let count = 0;
          const transaction = opening.result.transaction('files', 'readwrite');
          const request = transaction.objectStore('files').openCursor();
          request.onsuccess = () => {
            const cursor = request.result;
            if (cursor && pattern.test(String(cursor.key)) && new TextDecoder().decode(cursor.value).includes(needle)) {
              cursor.update(cursor.value.slice(0, cursor.value.length / 2));
              count++;
            }
            cursor?.continue();
          };
          transaction.oncomplete = () => resolve(count);
        };
      }),
    [path, text] as const,
  );
}

/** Until the page reloads or `isFull` is false, every write is refused as a browser refuses it past its quota. */
export function setDiskFull(page: Page, isFull: boolean) {
  return page.evaluate((refuses) => {
    const store = IDBObjectStore.prototype as IDBObjectStore & { realPut?: IDBObjectStore['put'] };
    store.realPut ??= store.put;
    const refuse = () => {
      throw new DOMException('No room', 'QuotaExceededError');
    };
    store.put = refuses ? refuse : store.realPut;
  }, isFull);
}
