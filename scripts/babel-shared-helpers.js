const WILDCARD = '@babel/runtime/helpers/interopRequireWildcard';

/**
 * Each of the router's modules has its own copy of TypeScript's `import *`, and makes its own copy
 * of React's exports with it. This points them all at Babel's, which copies a module once.
 */
module.exports = ({ template }) => ({
  visitor: {
    Program(program) {
      const helper = program.scope.getBinding('__importStar');
      if (!helper?.path.get('init').isLogicalExpression()) return;
      helper.path
        .get('init')
        .replaceWith(template.expression.ast(`require('${WILDCARD}').default`));
      for (const part of ['__setModuleDefault', '__createBinding']) {
        program.scope.crawl();
        const binding = program.scope.getBinding(part);
        if (binding && !binding.referenced) binding.path.remove();
      }
    },
  },
});
