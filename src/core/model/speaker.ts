import { plainText, type Paragraph } from './paragraph';

/** Who a cue names, in capitals and without extensions such as (V.O.). */
export function speakerOf(cue: Paragraph): string {
  return plainText(cue).split('(', 1)[0].trim().toUpperCase();
}
