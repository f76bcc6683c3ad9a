const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { buildSync } = require('esbuild');

const FOLDER = path.join(__dirname, '../src/widget/ios');

/**
 * The iOS widget's layout as one expression, with the core bundled in. The extension evaluates a
 * string and has no modules: its views, modifiers and JSX runtime are all globals.
 */
function bundleIosLayout() {
  const { outputFiles } = buildSync({
    entryPoints: [path.join(FOLDER, 'layout.tsx')],
    bundle: true,
    minify: true,
    write: false,
    format: 'cjs',
    target: 'safari17',
    jsx: 'automatic',
    external: ['@expo/ui/*', 'react/jsx-runtime'],
  });
  const code = outputFiles[0].text;
  return `((module, require) => {${code}\nreturn module.exports.default;})({}, () => globalThis)`;
}

function writeIosLayout() {
  const source = `export default ${JSON.stringify(bundleIosLayout())};\n`;
  writeFileSync(path.join(FOLDER, 'layout.generated.js'), source);
}

module.exports = { bundleIosLayout, writeIosLayout };
