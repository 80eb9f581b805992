import { z } from "zod";
import type { Preference } from "../preference-store";

export const DOWNLOAD_ONLY_ON_WIFI: Preference<boolean> = {
  key: "downloads.onlyOnWifi",
  schema: z.boolean(),
  defaultValue: true,
};
