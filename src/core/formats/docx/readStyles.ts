import { attributeOf, childOf, childrenOf, type XmlElement } from '../xml';
import {
  characterProperties,
  paragraphProperties,
  valueOf,
  type CharacterProperties,
  type ParagraphProperties,
} from './properties';

export interface ResolvedStyle {
  readonly paragraph: ParagraphProperties;
  readonly character: CharacterProperties;
}

export type StyleLookup = (id: string | undefined) => ResolvedStyle;

const NO_STYLE: ResolvedStyle = { paragraph: {}, character: {} };
/** Also ends a chain of styles that leads back to itself. */
const LONGEST_INHERITANCE = 32;

/** Looks a style up by id, with all that it inherits. Names are in English whatever the language; ids are not. */
export function readStyles(root: XmlElement | undefined): StyleLookup {
  const elements = new Map(childrenOf(root, 'style').map((style) => [attributeOf(style, 'styleId'), style]));
  const resolved = new Map<string, ResolvedStyle>();

  function resolve(id: string | undefined, depth: number): ResolvedStyle {
    if (id === undefined || depth > LONGEST_INHERITANCE) return NO_STYLE;
    const known = resolved.get(id);
    if (known) return known;
    const element = elements.get(id);
    const base = resolve(valueOf(element, 'basedOn'), depth + 1);
    const styleName = (valueOf(element, 'name') ?? id).toLowerCase();
    const style = {
      paragraph: { ...base.paragraph, ...paragraphProperties(childOf(element, 'pPr')), styleName },
      character: { ...base.character, ...characterProperties(childOf(element, 'rPr')) },
    };
    resolved.set(id, style);
    return style;
  }

  return (id) => resolve(id, 0);
}
