import fc from 'fast-check';

import {
  attributeOf,
  childOf,
  escapeXml,
  parseXml,
  parseXmlInSlices,
  textOf,
  XML_DEPTH_LIMIT,
  XML_TAG_LIMIT,
  xmlTag,
} from './xml';

const refusal = (reason: string) => expect.objectContaining({ name: 'UnreadableFile', reason });

test('names lose their prefixes, and text keeps its spaces, entities and CDATA', () => {
  const root = parseXml(`\n<?xml version='1.0'?><w:a><w:b w:val="1"> x &amp; <![CDATA[<y>]]></w:b></w:a>`);
  expect(attributeOf(childOf(root, 'b'), 'val')).toBe('1');
  expect(textOf(root)).toBe(' x & <y>');
});

test.each(['', '<a>', '<a></b>', '<a/><a/>', 'text'])('ill-formed XML is refused: %j', (xml) => {
  expect(() => parseXml(xml)).toThrow(refusal('damaged'));
});

test.each(['"lots"', 'SYSTEM "other.xml"'])('a declared entity is neither expanded nor fetched: %s', (value) => {
  expect(() => parseXml(`<!DOCTYPE a [<!ENTITY e ${value}>]><a>&e;</a>`)).toThrow(refusal('damaged'));
});

test('nesting is read up to the limit and refused past it', () => {
  const nested = (depth: number) => '<a>'.repeat(depth) + 'x' + '</a>'.repeat(depth);
  expect(textOf(parseXml(nested(XML_DEPTH_LIMIT)))).toBe('x');
  expect(() => parseXml(nested(XML_DEPTH_LIMIT + 1))).toThrow(refusal('too-deep'));
});

test('too many tags are refused before any is built', () => {
  expect(() => parseXml(`<a>${'<b/>'.repeat(XML_TAG_LIMIT)}</a>`)).toThrow(refusal('too-large'));
});

test('long XML is read in slices, whichever character a slice ends on', async () => {
  const text = 'a😀'.repeat(50_000);
  const pause = jest.fn(async () => undefined);
  expect(textOf(await parseXmlInSlices(`<a>${text}</a>`, pause))).toBe(text);
  expect(pause).toHaveBeenCalledTimes(2);
});

test('any text stays text, in an element and in an attribute', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'<>&"\' \t\né]😀a') });
  const property = fc.property(texts, (text) => {
    const root = parseXml(xmlTag('a', { b: text }, escapeXml(text)));
    expect([textOf(root), root.attributes.b]).toEqual([text, text]);
  });
  fc.assert(property, { seed: 1 });
  expect(escapeXml('a\0\x1b\ud83d\uffffb')).toBe('ab');
});
