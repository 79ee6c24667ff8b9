// Hermes has less than Node, and the core must run on both.
class Utf8OnlyDecoder extends TextDecoder {
  constructor(label = 'utf-8', options) {
    if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
    super(label, options);
  }
}

globalThis.TextDecoder = Utf8OnlyDecoder;
delete globalThis.Buffer;
delete globalThis.crypto;
delete Intl.Segmenter;
