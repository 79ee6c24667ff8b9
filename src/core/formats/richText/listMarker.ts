const NUMBERED = /[0-9A-Za-z]/;
/** Word's second-level bullet is a Courier "o". */
const HOLLOW_BULLET = 'o';

/** A list item's marker as text. Bullets come from symbol fonts, which only mean something with that font. */
export function listMarker(text: string): string {
  const marker = text.trim();
  if (marker === '') return '';
  return NUMBERED.test(marker) && marker !== HOLLOW_BULLET ? `${marker} ` : '• ';
}
