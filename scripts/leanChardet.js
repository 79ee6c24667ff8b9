const { dirname, join } = require('node:path');

const BUILD = dirname(require.resolve('jschardet'));

/** The files that Metro, esbuild and Jest use for these imports, so that jschardet needs neither Node nor its models. */
exports.CHARDET_MODULES = {
  jschardet: join(BUILD, 'index.js'),
  '../runtime/decompress.js': join(BUILD, 'runtime/decompress.browser.js'),
  './models.bin.js': join(__dirname, 'noLanguageModels.js'),
};

exports.leanChardet = {
  name: 'lean-chardet',
  setup(build) {
    build.onResolve({ filter: /^jschardet$|\/(decompress|models\.bin)\.js$/ }, ({ path }) => ({
      path: exports.CHARDET_MODULES[path],
    }));
  },
};
