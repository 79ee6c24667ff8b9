import { Packer, type File, type IXmlableObject } from 'docx';
import type JSZip from 'jszip';

const childrenIn = (node: IXmlableObject | undefined, name: string): IXmlableObject[] =>
  Array.isArray(node?.[name]) ? node[name] : [];

const propertiesOf = (paragraph: IXmlableObject | undefined): IXmlableObject[] =>
  childrenIn(childrenIn(paragraph, 'w:p')[0], 'w:pPr');

/**
 * The library ends each section with an empty paragraph, which makes a blank page after a chapter that fills its last.
 * This moves each section break into the paragraph before it, where Word itself puts it.
 */
function foldSectionBreaks(file: File): void {
  const body = file.Document.View.Body;
  const prepare = body.prepForXml.bind(body);
  body.prepForXml = (context) => {
    const kept: IXmlableObject[] = [];
    for (const node of childrenIn(prepare(context), 'w:body')) {
      const [property] = propertiesOf(node);
      if (property && 'w:sectPr' in property) propertiesOf(kept[kept.length - 1]).push(property);
      else kept.push(node);
    }
    return { 'w:body': kept };
  };
}

/**
 * The files of the package, not yet zipped. The library's own zipping cannot pause, report progress or be cancelled,
 * so this takes them from its compiler, which is private: the version is pinned.
 */
export function partsOf(file: File): Promise<(readonly [path: string, bytes: Uint8Array])[]> {
  foldSectionBreaks(file);
  const { compiler } = Packer as unknown as { compiler: { compile(file: File): JSZip } };
  const entries = Object.values(compiler.compile(file).files).filter(({ dir }) => !dir);
  return Promise.all(entries.map(async (entry) => [entry.name, await entry.async('uint8array')] as const));
}
