import { desc, not, notInArray } from "drizzle-orm";
import type { Job } from "../jobs/job";
import { IS_UNEXPIRED } from "./logins";
import { endedLogins, logins } from "./schema";

/** A proof for an unknown login costs one HMAC for each row. */
const MAXIMUM_ENDED_LOGIN_COUNT = 2000;

export const deleteExpiredLoginsJob: Job<object> = {
  name: "delete_expired_logins",
  schedule: "50 4 * * *",
  async run({ database }) {
    await database.delete(logins).where(not(IS_UNEXPIRED));
    const newestHashes = database
      .select({ tokenHash: endedLogins.tokenHash })
      .from(endedLogins)
      .orderBy(desc(endedLogins.endedAt))
      .limit(MAXIMUM_ENDED_LOGIN_COUNT);
    await database.delete(endedLogins).where(notInArray(endedLogins.tokenHash, newestHashes));
  },
};
