const readApiUrl = () => {
  const value = process.env.WRENWAY_API_URL ?? '';
  const url = URL.canParse(value) ? new URL(value) : null;
  // Socket.IO would read a path as a namespace.
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`)
    throw new Error(
      `WRENWAY_API_URL must be an https origin such as https://api.example.com, got "${value}". See docs/phones.md.`,
    );
  return url.origin;
};

// Only the release entry reads the setting, so debug bundles and tests do not need it.
const inlineApiUrl = ({ types }) => ({
  visitor: {
    MemberExpression: path => {
      if (path.matchesPattern('process.env.WRENWAY_API_URL'))
        path.replaceWith(types.stringLiteral(readApiUrl()));
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [inlineApiUrl, 'react-native-worklets/plugin'],
};
