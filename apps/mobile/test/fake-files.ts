/** Downloads with `fetch`, so msw answers. `entries` maps each cached path to its bytes. */
export function createFakeFiles() {
  const entries = new Map<string, Buffer>();
  const listPaths = (directoryPath) =>
    [...entries.keys()].filter((path) => path.startsWith(`${directoryPath}/`)).sort();
  return {
    entries,
    exists: async (path) => entries.has(path),
    async download(url, path) {
      const response = await fetch(url);
      if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
      entries.set(path, Buffer.from(await response.arrayBuffer()));
    },
    readBase64: async (path) => entries.get(path).toString("base64"),
    listFiles: async (directoryPath) =>
      listPaths(directoryPath).map((path) => ({ name: path.split("/").at(-1), uri: `file:///${path}` })),
    getSizeBytes: async (directoryPath) =>
      listPaths(directoryPath).reduce((sum, path) => sum + entries.get(path).length, 0),
    removeDirectory: async (directoryPath) =>
      listPaths(directoryPath).forEach((path) => entries.delete(path)),
    readAssetText: async () => "<html></html>",
  };
}
