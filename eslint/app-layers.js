import { readdirSync } from "node:fs";

const SOURCE_DIRECTORY = "./apps/mobile/src";

/** The directories of SOURCE_DIRECTORY, highest first. Each imports only those after it. */
const APP_LAYERS = ["routes", "shell", "features", "items", "media", "data", "api", "ui", "platform"];

function listDirectories(path) {
  return readdirSync(new URL(`../${path}`, import.meta.url), { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map(({ name }) => name);
}

const unlistedDirectories = listDirectories(SOURCE_DIRECTORY).filter((name) => !APP_LAYERS.includes(name));
if (unlistedDirectories.length > 0) {
  throw new Error(`Add ${unlistedDirectories.join(", ")} to APP_LAYERS in eslint/app-layers.js`);
}

/** Zones for `import-x/no-restricted-paths`, which also checks type imports. */
export const APP_ZONES = [
  ...APP_LAYERS.map((layer, index) => ({
    target: `${SOURCE_DIRECTORY}/${layer}`,
    from: SOURCE_DIRECTORY,
    except: APP_LAYERS.slice(index),
    message: `${layer} may import only the layers after it in eslint/app-layers.js.`,
  })),
  ...listDirectories(`${SOURCE_DIRECTORY}/features`).map((feature) => ({
    target: `${SOURCE_DIRECTORY}/features/${feature}`,
    from: `${SOURCE_DIRECTORY}/features`,
    except: [feature],
    message: "No feature imports another. Move the shared code to a lower layer, or combine them in a route.",
  })),
  {
    target: `${SOURCE_DIRECTORY}/api`,
    from: [`${SOURCE_DIRECTORY}/ui`, `${SOURCE_DIRECTORY}/platform`],
    message: "api has no React and no storage.",
  },
];
