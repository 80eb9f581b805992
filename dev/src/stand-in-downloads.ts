import { copyFile } from "node:fs/promises";
import path from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { normalizeSearchText } from "@mantel/contract/text";
import type { Plugin } from "@mantel/server/plugins/plugin";
import { z } from "zod";
import { DEMO_LIBRARY_DIRECTORY } from "./paths";

const SOURCE_PATH = path.join(
  DEMO_LIBRARY_DIRECTORY,
  "Movies/Four Dark Minutes (2025)/Four Dark Minutes (2025).mp4",
);
const PERCENT_STEP = 10;
const STEP_DURATION_MS = 800;

const TITLES = [
  { id: "night-ferry", title: "Night Ferry", year: 2026 },
  { id: "night-shift", title: "Night Shift at the Observatory", year: 2024 },
  { id: "glass-estuary", title: "The Glass Estuary", year: 2025 },
  { id: "long-thaw", title: "The Long Thaw", year: 2023 },
];

/** Stands in for Radarr: it offers a few movies, and "downloads" one by copying a demo file. */
export const standInDownloadsPlugin: Plugin<{ directory: string }> = {
  id: "demo-downloads",
  name: "Demo downloads",
  description: `Pretends to download ${TITLES.map(({ title }) => title).join(", ")}.`,
  settingsSchema: z.object({ directory: z.string().meta({ title: "Import folder" }) }),
  testConnection: () => Promise.resolve("the demo’s stand-in"),

  acquisition: {
    listKinds: () => ["movie"],

    searchTitles: (_context, _kind, query) =>
      Promise.resolve(
        TITLES.filter(({ title, year }) =>
          normalizeSearchText(`${title} ${year}`).includes(normalizeSearchText(query)),
        ),
      ),

    async startDownload({ settings, abortSignal }, { candidateId }, reportPercent) {
      const movie = TITLES.find(({ id }) => id === candidateId);
      if (!movie) throw new Error(`No title has the ID ${candidateId}`);
      for (let percent = 0; percent < 100; percent += PERCENT_STEP) {
        reportPercent(percent);
        await sleep(STEP_DURATION_MS, undefined, { signal: abortSignal });
      }
      await copyFile(SOURCE_PATH, path.join(settings.directory, `${movie.title} (${movie.year}).mp4`));
      return movie.id;
    },

    getStatus: () => Promise.resolve({ state: "imported" }),
  },
};
