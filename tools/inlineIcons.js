const icons = require('@mdi/js');

/** Metro keeps whole modules, and @mdi/js holds 7,000 icons. This writes in only those imported. */
module.exports = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({ imported, local }) => {
        if (!icons[imported?.name])
          throw path.buildCodeFrameError(`No icon is named ${local.name}`);
        path.scope.removeBinding(local.name);
        return template.statement
          .ast`const ${local} = ${types.stringLiteral(icons[imported.name])};`;
      });
      path.replaceWithMultiple(constants);
    },
  },
});
