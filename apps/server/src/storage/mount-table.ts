import { existsSync, readFileSync } from "node:fs";

const MOUNT_TABLE_PATH = "/proc/self/mountinfo";
const MAXIMUM_AGE_MS = 1000;
const hasMountTable = existsSync(MOUNT_TABLE_PATH);

interface Mount {
  /** The kernel doesn't reuse it while a call on the mount is blocked. */
  id: string;
  /** Such as "ext4", "nfs4" or "fuse.sshfs". */
  type: string;
}

let cachedTable = { mounts: new Map<string, Mount>(), hasFuseMount: false, readTimeMs: -Infinity };

/** By mount point, without "/". Of several mounts on one directory, the last one is the visible one. */
export function parseMountTable(text: string): Map<string, Mount> {
  const mounts = new Map<string, Mount>();
  for (const [, id = "", escapedPath = "", type = ""] of text.matchAll(
    /^(\d+) \S+ \S+ \S+ (\/\S+) .*? - (\S+)/gm,
  )) {
    const path = escapedPath.replace(/\\([0-7]{3})/g, (_, code: string) =>
      String.fromCharCode(parseInt(code, 8)),
    );
    mounts.set(path, { id, type });
  }
  return mounts;
}

/** Reading the table touches none of the mounts, so it can't block. */
function getTable(): typeof cachedTable {
  if (hasMountTable && performance.now() - cachedTable.readTimeMs > MAXIMUM_AGE_MS) {
    const mounts = parseMountTable(readFileSync(MOUNT_TABLE_PATH, "utf8"));
    const hasFuseMount = [...mounts.values()].some(({ type }) => /^fuse(blk)?(\.|$)/.test(type));
    cachedTable = { mounts, hasFuseMount, readTimeMs: performance.now() };
  }
  return cachedTable;
}

/** Empty on a system other than Linux. */
export function getMounts(): Map<string, Mount> {
  return getTable().mounts;
}

export function hasFuseMount(): boolean {
  return getTable().hasFuseMount;
}
