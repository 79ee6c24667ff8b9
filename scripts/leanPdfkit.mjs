import { createRequire } from 'node:module';
import { basename, dirname, join } from 'node:path';

const require = createRequire(import.meta.url);

// The PDF painter shapes and wraps nothing through pdfkit, and its fonts are all TrueType.
const REPLACEMENTS = {
  fontkit: `import { registerFormat } from 'fontkit/core';
    import { TTFFont } from 'fontkit/formats/TTFFont';
    registerFormat(TTFFont);
    export { create } from 'fontkit/core';`,
  linebreak: 'export const LineBreaker = undefined;',
  // A page deflates twice as fast at this level, and is hardly larger.
  zlib: `import zlib from 'node:zlib';
    export default { ...zlib, deflateSync: (bytes) => zlib.deflateSync(bytes, { level: 2 }) };`,
};

/** An esbuild plugin that keeps pdfkit's shapers, line breaker and their Unicode tables out of the command's start-up. */
export const leanPdfkit = {
  name: 'lean-pdfkit',
  setup(build) {
    build.onResolve({ filter: /^(fontkit|linebreak|zlib)$/ }, ({ path, importer }) =>
      basename(importer).startsWith('pdfkit') ? { path, namespace: 'lean' } : undefined,
    );
    build.onLoad({ filter: /./, namespace: 'lean' }, ({ path }) => ({
      contents: REPLACEMENTS[path],
      resolveDir: dirname(require.resolve('pdfkit')),
    }));
    // The Node twin of this module reads a file beside itself, which a bundle does not have.
    build.onResolve({ filter: /^#binary-trie$/ }, ({ resolveDir }) => ({
      path: join(resolveDir, 'binaryTrie.browser.js'),
    }));
  },
};
