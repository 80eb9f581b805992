/** What the mocks of file system calls consult before each call. */
export const diskFaults = {
  /** Absolute directories at and below which every call fails with EIO. */
  failingDirectories: new Set<string>(),
  /** Lets a history change the disk, or stop the worker, in the middle of a scan. */
  onAccess: undefined as (() => void) | undefined,
};

export function withDiskFaults<Call extends (path: string, ...rest: never[]) => Promise<unknown>>(
  call: Call,
) {
  return async (path: string, ...rest: never[]) => {
    diskFaults.onAccess?.();
    if ([...diskFaults.failingDirectories].some((directory) => `${path}/`.startsWith(`${directory}/`))) {
      throw Object.assign(new Error(`EIO: i/o error, '${path}'`), { code: "EIO", syscall: "read", path });
    }
    return call(path, ...rest);
  };
}
