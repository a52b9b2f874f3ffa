const serverUrl = process.env.EXPO_PUBLIC_API_URL;

/** Adds to app.json what depends on the school's address: iOS offers passkeys only for a named domain. */
module.exports = ({ config }) => ({
  ...config,
  ios: {
    ...config.ios,
    associatedDomains: serverUrl ? [`webcredentials:${new URL(serverUrl).hostname}`] : [],
  },
});
