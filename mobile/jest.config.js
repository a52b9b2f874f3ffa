const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "@sentry",
  "@infinitered",
  "@native-html",
  "character-entities",
  "stringify-entities",
  "toastify-react-native",
  "uuid",
];

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  rootDir: __dirname,
  testMatch: ["<rootDir>/test/**/*.test.js?(x)"],
  setupFiles: [
    "react-native-gesture-handler/jestSetup",
    "<rootDir>/test/support/device.js",
    "<rootDir>/test/support/serverAddress.js",
  ],
  setupFilesAfterEnv: ["<rootDir>/test/support/patience.js"],
  transform: {
    "\\.[jt]sx?$": [
      "babel-jest",
      { cwd: __dirname, caller: { name: "metro", bundler: "metro", platform } },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED.join("|")}))`],
  moduleNameMapper: {
    "^lucide-react-native/icons/(.*)$":
      "<rootDir>/../node_modules/lucide-react-native/dist/cjs/icons/$1.js",
    // The phone's XMLHttpRequest does not exist under Jest, so these two reach the real server as Node does.
    "^axios$": "<rootDir>/../node_modules/axios/dist/node/axios.cjs",
    "^socket.io-client$": "<rootDir>/test/support/nodeSocketClient.js",
  },
});

module.exports = {
  projects: ["android", "ios"].map(onPlatform),
  testTimeout: 180_000,
  // The app keeps cache timers that run for days.
  forceExit: true,
};
