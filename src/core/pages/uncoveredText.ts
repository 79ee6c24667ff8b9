/** The text has characters that no bundled font can draw. The HTML painter draws them with the system's fonts. */
export class UncoveredText extends Error {
  constructor(readonly characters: readonly string[]) {
    const named = characters
      .slice(0, 12)
      .map((character) => `${character} (U+${character.codePointAt(0)!.toString(16).toUpperCase().padStart(4, '0')})`);
    const rest = characters.length - named.length;
    super(`No bundled font has ${named.join(', ')}${rest > 0 ? ` and ${rest} more` : ''}`);
    this.name = 'UncoveredText';
  }
}
