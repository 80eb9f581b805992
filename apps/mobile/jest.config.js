// These packages ship only ES modules, which jest must transform.
const ESM_PACKAGES = [
  "jotai",
  "thumbhash",
  "rettime",
  "until-async",
  "@open-draft",
  "lucide-react-native",
  "@shopify",
  "@noble",
  "p-limit",
  "yocto-queue",
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    resolver: "<rootDir>/test/setup/resolver.js",
    transform: { ...preset.transform, "\\.mjs$": preset.transform["\\.[jt]sx?$"] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace(".pnpm|", `.pnpm|${ESM_PACKAGES.join("|")}|`),
    ),
    setupFiles: [
      "<rootDir>/test/setup/save-node-globals.js",
      ...preset.setupFiles,
      "<rootDir>/test/setup/restore-node-globals.js",
      "<rootDir>/test/setup/library-mocks.js",
    ],
    setupFilesAfterEnv: ["<rootDir>/test/setup/unmount-after-each.js"],
  };
}

module.exports = { projects: ["ios", "android"].map(createProject), testTimeout: 200_000 };
