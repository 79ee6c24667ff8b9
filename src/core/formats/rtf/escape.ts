const UNSAFE = /[^ -[\]-z|~]/g;
const REPLACEMENTS: Readonly<Record<string, string | undefined>> = {
  '\\': '\\\\',
  '{': '\\{',
  '}': '\\}',
  '\t': '\\tab ',
  '\n': '\\line ',
};

/** The stand-in is a question mark in hex, since pandoc drops the character after a plain one. */
function escapeCharacter(character: string): string {
  const code = character.charCodeAt(0);
  return REPLACEMENTS[character] ?? (code < 0x20 ? '' : `\\u${(code << 16) >> 16}\\'3f`);
}

/** Text as ASCII that can never be taken for markup. Other control characters are dropped. */
export function escapeRtf(text: string): string {
  return text.replace(UNSAFE, escapeCharacter);
}
