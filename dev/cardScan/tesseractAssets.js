const { createReadStream } = require('node:fs');

const URL_PREFIX = '/tesseract/';

/** The installed files that recognition loads, by file name. */
const TESSERACT_ASSET_PATHS = new Map(
  [
    'tesseract.js/dist/worker.min.js',
    'tesseract.js-core/tesseract-core-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-simd-lstm.wasm.js',
    'tesseract.js-core/tesseract-core-relaxedsimd-lstm.wasm.js',
    '@tesseract.js-data/chi_sim/4.0.0_best_int/chi_sim.traineddata.gz',
    '@tesseract.js-data/eng/4.0.0_best_int/eng.traineddata.gz',
  ].map((modulePath) => [modulePath.replace(/.*\//, ''), require.resolve(modulePath)]),
);

/** Dev server middleware that serves those files, so that the preview needs no network. */
function serveTesseractAssets(request, response, next) {
  const filePath =
    request.url.startsWith(URL_PREFIX) &&
    TESSERACT_ASSET_PATHS.get(request.url.slice(URL_PREFIX.length));
  if (!filePath) return next();
  response.setHeader(
    'Content-Type',
    filePath.endsWith('.js') ? 'text/javascript' : 'application/gzip',
  );
  createReadStream(filePath).pipe(response);
}

module.exports = { serveTesseractAssets };
