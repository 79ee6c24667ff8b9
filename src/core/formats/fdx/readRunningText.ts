import type { RunningText } from '../../model/document';
import { NO_RUNNING_TEXT, TEMPLATES } from '../../model/templates';
import { childOf, childrenOf, textOf, type XmlElement } from '../xml';
import { flagOf } from './readAttributes';

function lineOf(paragraph: XmlElement): string {
  return childrenOf(paragraph)
    .map((part) => (part.name === 'Text' ? textOf(part) : part.attributes.Type === 'Page #' ? '{page}' : ''))
    .join('');
}

function slotsOf(paragraph: XmlElement): RunningText {
  const [first, ...rest] = lineOf(paragraph)
    .split('\t')
    .map((part) => part.trim())
    // What is left of "Label." once the label is gone.
    .map((part) => (part === '.' ? '' : part));
  if (rest.length > 0) return { left: first, center: rest.slice(0, -1).join(' ').trim(), right: rest[rest.length - 1] };
  const alignment = paragraph.attributes.Alignment?.toLowerCase();
  return { ...NO_RUNNING_TEXT, [alignment === 'center' || alignment === 'right' ? alignment : 'left']: first };
}

export function readRunningText(root: XmlElement, name: 'Header' | 'Footer'): RunningText {
  const settings = childOf(root, 'HeaderAndFooter');
  const standard = name === 'Header' ? TEMPLATES.screenplay.header : NO_RUNNING_TEXT;
  if (!settings) return standard;
  if (flagOf(settings, `${name}Visible`) === false) return NO_RUNNING_TEXT;
  const lines = childrenOf(childOf(settings, name), 'Paragraph').map(slotsOf);
  const slot = (key: keyof RunningText): string =>
    lines
      .map((line) => line[key])
      .filter(Boolean)
      .join(' ');
  const slots = { left: slot('left'), center: slot('center'), right: slot('right') };
  // Some files have lost the tabs that took the page number to the right.
  return name === 'Header' && slots.left === standard.right && slots.right === '' ? standard : slots;
}
