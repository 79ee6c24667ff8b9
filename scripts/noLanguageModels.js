// Stands in for jschardet's language models in every bundle. Unpacking their 23 MB freezes a phone for seconds, and
// they only rank legacy encodings and name the language: with one legacy encoding allowed, the answer is the same.
const EMPTY_MODELS_FILE = Uint8Array.from('CMD2\0\0\0\0', (character) => character.charCodeAt(0));

exports.readBytes = () => EMPTY_MODELS_FILE;
