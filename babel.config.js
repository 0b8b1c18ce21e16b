module.exports = (api) => {
  // Jest has no compiled style sheet, so there `className` stays an ordinary prop.
  if (api.env('test')) return { presets: ['babel-preset-expo'] };
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
  };
};
