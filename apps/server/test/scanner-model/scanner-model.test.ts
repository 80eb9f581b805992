import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import fc from "fast-check";
import { afterAll, test, vi } from "vitest";
import { createAccount } from "../../src/accounts/accounts";
import { closeContext, openContext } from "../../src/open-context";
import { KIND_SCANNERS } from "../../src/scanner/kinds/kind-scanners";
import { readSettings } from "../../src/settings";
import { createTemporaryDatabase } from "../databases";
import { TEST_PASSWORD } from "../test-server";
import { diskFaults } from "../disk-faults";
import { LAYOUTS } from "./layouts";
import { ModelCatalog } from "./model-catalog";
import { ModelDisk } from "./model-disk";

vi.mock("../../src/storage/media-file-system", async (importOriginal) => {
  const { withDiskFaults } = await import("../disk-faults");
  const original = await importOriginal();
  return { ...original, readdir: withDiskFaults(original.readdir) };
});
vi.mock("../../src/formats/file-bytes", async (importOriginal) => {
  const { withDiskFaults } = await import("../disk-faults");
  const original = await importOriginal();
  return { ...original, readFileRanges: withDiskFaults(original.readFileRanges) };
});
// One run of ffprobe would take longer than a whole scan does without it.
vi.mock("../../src/formats/probe", async (importOriginal) => {
  const { readFileRanges } = await import("../../src/formats/file-bytes");
  const streams = {
    startTimeMs: 0,
    video: { index: 0, width: 64, height: 36 },
    audio: [{ index: 1 }],
    subtitles: [],
  };
  const properties = { container: "mkv", durationMs: 1000, bitrate: null, streams };
  const probeMedia = (filePath) =>
    readFileRanges(filePath, [0], 1).then(() => ({ properties, chapters: [], tags: {} }));
  return { ...(await importOriginal()), probeMedia };
});

const HISTORY_COUNT = Number(process.env.SCANNER_HISTORY_COUNT ?? 25);
const SEED = Number(process.env.SCANNER_HISTORY_SEED ?? 1);
const KINDS = Object.keys(LAYOUTS);
const OPERATIONS = [
  "add",
  "move",
  "move",
  "copy",
  "copy",
  "swap",
  "renumber",
  "upgrade",
  "delete",
  "delete",
  "restore",
  "toggleMount",
];

const temporaryDatabase = await createTemporaryDatabase();
const temporaryDirectory = await mkdtemp(path.join(tmpdir(), "mantel-scanner-model-"));
const settings = readSettings({
  DATABASE_URL: temporaryDatabase.url,
  DATA_DIRECTORY: path.join(temporaryDirectory, "data"),
  LOG_LEVEL: "error",
});
const context = { ...(await openContext(settings)), scanCompletionSteps: [] };
const account = await createAccount(context.database, {
  username: "ada",
  password: TEST_PASSWORD,
  isAdmin: true,
});
// So that swaps and renumberings span batches.
for (const kind of KINDS) KIND_SCANNERS[kind].batchSize = 2;
afterAll(async () => {
  await closeContext(context);
  await temporaryDatabase.drop();
  await rm(temporaryDirectory, { recursive: true });
});

const choices = fc.noBias(fc.nat(179));
const changes = fc.record({ operation: fc.constantFrom(...OPERATIONS), index: choices, choice: choices });
/** A scan of one library, which a change or a crash interrupts at its `accessIndex`th file system call. */
const interruptedScans = fc.record({
  libraryIndex: fc.nat(1),
  accessIndex: fc.noBias(fc.nat(24)),
  interruption: fc.oneof({ arbitrary: changes, weight: 3 }, { arbitrary: fc.constant("crash"), weight: 1 }),
});
const rounds = fc.record({
  steps: fc.array(fc.oneof({ arbitrary: changes, weight: 3 }, { arbitrary: interruptedScans, weight: 1 }), {
    minLength: 1,
    maxLength: 8,
  }),
  firstLibraryIndex: fc.nat(1),
  usedIndexes: fc.array(choices, { maxLength: 3 }),
  purges: fc.constantFrom(false, false, false, true),
});

function applyChange(disk, { operation, index, choice }) {
  if (operation === "add") disk.add(choice);
  else disk[operation](index, choice);
}

async function runInterruptedScan(disk, catalog, { libraryIndex, accessIndex, interruption }) {
  const crash = new AbortController();
  let accessCount = 0;
  diskFaults.onAccess = () => {
    if (accessCount++ !== accessIndex) return;
    disk.log.push(`during the scan: ${interruption.operation ?? interruption}`);
    if (interruption === "crash") crash.abort();
    else applyChange(disk, interruption);
  };
  await catalog.scan(libraryIndex, crash.signal).finally(() => (diskFaults.onAccess = undefined));
}

async function scanAndCheck(disk, catalog, firstLibraryIndex) {
  await catalog.scan(firstLibraryIndex);
  await catalog.scan(firstLibraryIndex + 1);
  disk.markScanned();
  await catalog.assertInvariants();
}

async function runHistory(kind, history) {
  const baseDirectory = await mkdtemp(path.join(temporaryDirectory, "history-"));
  const disk = new ModelDisk(baseDirectory, LAYOUTS[kind]);
  const catalog = new ModelCatalog(context, account.id, disk);
  try {
    await catalog.createLibraries(kind);
    await scanAndCheck(disk, catalog, 0);
    for (const entry of disk.entries) await catalog.use(entry);
    for (const { steps, firstLibraryIndex, usedIndexes, purges } of history) {
      for (const step of steps) {
        if ("operation" in step) applyChange(disk, step);
        else await runInterruptedScan(disk, catalog, step);
      }
      await scanAndCheck(disk, catalog, firstLibraryIndex);
      const entries = disk.listReachableEntries();
      for (const index of entries.length > 0 ? usedIndexes : [])
        await catalog.use(entries[index % entries.length]);
      if (purges && disk.canPurge()) await catalog.purge();
    }
    disk.restoreMounts();
    await scanAndCheck(disk, catalog, 0);
  } catch (error) {
    throw new Error(disk.log.join("\n").replaceAll(`${baseDirectory}/`, ""), { cause: error });
  } finally {
    diskFaults.failingDirectories.clear();
    await rm(baseDirectory, { recursive: true });
  }
}

test.each(KINDS)(
  "in a library of %s, no position, edit or collection entry is lost or attached to other content",
  async (kind) => {
    const histories = fc.array(rounds, { minLength: 2, maxLength: 4 });
    const parameters = {
      seed: SEED * KINDS.length + KINDS.indexOf(kind),
      // Shrinking would take minutes, and the error lists every step.
      endOnFailure: true,
      numRuns: Math.ceil(HISTORY_COUNT / KINDS.length),
    };

    await fc.assert(
      fc.asyncProperty(histories, (history) => runHistory(kind, history)),
      parameters,
    );
  },
  120_000 + HISTORY_COUNT * 3000,
);
