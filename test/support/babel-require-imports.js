// Expo's preset leaves `import()` to Metro, and Jest cannot run it.
module.exports = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [source] = call.node.arguments;
      const interop = this.addHelper('interopRequireWildcard');
      call.replaceWith(template.expression.ast`Promise.resolve().then(() => ${interop}(require(${source})))`);
    },
  },
});
