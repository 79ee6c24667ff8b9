import { deviceFile } from './deviceFile';
import { receiveFiles } from './incoming';

/** A mail app's address for an attachment often ends in a number, which makes no title. */
function nameOf(address: string): string {
  const tail = address
    .replace(/[?#].*$/, '')
    .replace(/\/$/, '')
    .split('/')
    .pop()!;
  const decoded = tail.replace(/(?:%[0-9a-f]{2})+/gi, (escaped) =>
    new TextDecoder().decode(Uint8Array.from(escaped.slice(1).split('%'), (hex) => parseInt(hex, 16))),
  );
  if (address.startsWith('file:')) return decoded;
  const name = decoded.replace(/^.*[/:]/, '');
  return /\.[a-z]{2,8}$/i.test(name) ? name : '';
}

/** Takes the file that the system opened Foolscap with, and says whether the address was one. It never throws. */
export function receiveOpenedFile(address: string): boolean {
  if (!/^(?:file|content):/.test(address)) return false;
  receiveFiles([deviceFile(address, nameOf(address))]);
  return true;
}
