const { extname } = require('node:path');
const { transformSync } = require('esbuild');

const LOADERS = { '.js': 'jsx', '.mjs': 'js', '.ts': 'ts', '.tsx': 'tsx' };

/** A Jest transformer that turns a library's file into CommonJS for one platform. */
exports.process = (source, path, { transformerConfig: { platform } }) =>
  transformSync(source, {
    loader: LOADERS[extname(path)],
    format: 'cjs',
    jsx: 'automatic',
    define: { 'process.env.EXPO_OS': JSON.stringify(platform) },
    // As in Babel, a field that only declares a type must not reset the value.
    tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
  });
