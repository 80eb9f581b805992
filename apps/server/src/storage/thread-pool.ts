/** libuv's thread pool, in which every file system call blocks one thread. `launcher.ts` applies it. */
export const THREAD_POOL_SIZE = 96;

/** The most threads that calls on media can occupy. The rest serve the data directory, passwords and sharp. */
export const THREAD_LIMITS = { volume: 4, mount: 16, total: 64 } as const;
