import path from "node:path";

export interface PathMapping {
  remotePath: string;
  localPath: string;
}

/** The other application may run on Windows. */
function splitPath(remotePath: string): string[] {
  return remotePath.normalize().split(/[/\\]/).filter(Boolean);
}

/** Undefined for a path that isn't below `remotePath`. */
export function mapRemotePath({ remotePath, localPath }: PathMapping, itemPath: string): string | undefined {
  const prefixSegments = splitPath(remotePath);
  const segments = splitPath(itemPath);
  if (segments.includes("..") || prefixSegments.some((segment, index) => segment !== segments[index]))
    return undefined;
  return path.resolve("/", localPath, ...segments.slice(prefixSegments.length));
}

export function explainWrongMapping(pluginName: string, mapping: PathMapping, itemPath: string): string {
  const mappedPath = mapRemotePath(mapping, itemPath);
  return mappedPath === undefined
    ? `${pluginName} has ${itemPath}, which isn’t inside ${mapping.remotePath}. Check the folder in ${pluginName}.`
    : `${pluginName} has ${itemPath}, so Mantel looked for ${mappedPath} and found nothing. Check the folder on this server.`;
}
