const { existsSync } = require('node:fs');
const path = require('node:path');

const EXPORTS = 'react-native-web/dist/exports';
const folder = path.join(path.dirname(require.resolve('react-native-web/package.json')), '..');

/**
 * For the web, turns CommonJS's `require('react-native').View` into a require of View alone.
 * Expo does the same for imports. Otherwise the router would load and run all of React Native.
 */
module.exports = ({ template }) => {
  const isWhole = (node) =>
    node?.callee?.name === 'require' && node.arguments[0]?.value === 'react-native';
  const partNamed = (name) =>
    template.expression.ast(
      existsSync(path.join(folder, EXPORTS, name))
        ? `require('${EXPORTS}/${name}').default`
        : 'undefined',
    );
  const isPart = ({ parent, key }) => key === 'object' && !parent.computed;

  function CallExpression(call) {
    if (!isWhole(call.node)) return;
    const binding = call.key === 'init' && call.scope.getBinding(call.parent.id.name);
    const uses = binding ? binding.referencePaths : [call];
    if (!uses.every(isPart)) return;
    for (const use of uses) use.parentPath.replaceWith(partNamed(use.parent.property.name));
    if (binding) binding.path.remove();
  }

  // From the top, to come before Expo's plugin, which would point the require at the whole.
  return { visitor: { Program: (program) => program.traverse({ CallExpression }) } };
};
