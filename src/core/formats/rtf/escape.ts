const UNSAFE = /[^ -[\]-z|~]/g;
const REPLACEMENTS: Readonly<Record<string, string | undefined>> = {
  '\\': '\\\\',
  '{': '\\{',
  '}': '\\}',
  '\t': '\\tab ',
  '\n': '\\line ',
};

function escapeCharacter(character: string): string {
  const code = character.charCodeAt(0);
  return REPLACEMENTS[character] ?? (code < 0x20 ? '' : `\\u${(code << 16) >> 16}?`);
}

/** Text as ASCII that can never be taken for markup. Other control characters are dropped. */
export function escapeRtf(text: string): string {
  return text.replace(UNSAFE, escapeCharacter);
}
