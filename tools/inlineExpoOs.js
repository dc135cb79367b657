/** Expo's modules read their platform from a variable that only Expo's own Babel preset writes in. */
module.exports = ({ caller, types }) => {
  const platform = caller(bundler => bundler?.platform);
  return {
    visitor: {
      MemberExpression(path) {
        if (path.matchesPattern('process.env.EXPO_OS'))
          path.replaceWith(types.valueToNode(platform));
      },
    },
  };
};
