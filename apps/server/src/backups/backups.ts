import { mkdir, readdir, rename, rm, stat } from "node:fs/promises";
import path from "node:path";
import { BACKUP_REASONS, type Backup } from "@mantel/contract/management";
import type { ServerContext } from "../context";
import type { Job } from "../jobs/job";
import type { Settings } from "../settings";
import { writeArchive } from "./write-archive";

const RETAINED_COUNT_PER_REASON = 14;
const DAY_MS = 24 * 60 * 60_000;
/** `deleteTemporaryFilesJob` deletes such a file after a crash. */
const PARTIAL_SUFFIX = ".partial";
const FILE_NAME_PATTERN =
  /^(?<id>mantel-(?<date>\d{4}-\d\d-\d\d)T(?<time>\d\d-\d\d-\d\d\.\d{3})Z-(?<reason>\w+))\.zip$/;

function getBackupDirectory({ dataDirectory }: Settings): string {
  return path.join(dataDirectory, "backups");
}

async function createBackupDirectory(settings: Settings): Promise<void> {
  await mkdir(settings.dataDirectory, { recursive: true });
  await mkdir(getBackupDirectory(settings), { recursive: true, mode: 0o700 });
}

export function getBackupPath(settings: Settings, backupId: string): string {
  return path.join(getBackupDirectory(settings), `${backupId}.zip`);
}

function isInFuture({ createdAt }: Backup): boolean {
  return Date.parse(createdAt) > Date.now();
}

/** Newest first. A backup with a future time was made while the clock was ahead, and so before the current ones. */
export async function listBackups(settings: Settings): Promise<Backup[]> {
  await createBackupDirectory(settings);
  const fileNames = await readdir(getBackupDirectory(settings));
  const backups: Backup[] = [];
  for (const fileName of fileNames.sort().reverse()) {
    const { id, date, time, reason: reasonName } = FILE_NAME_PATTERN.exec(fileName)?.groups ?? {};
    const reason = BACKUP_REASONS.find((candidate) => candidate === reasonName);
    if (!id || !time || !reason) continue;
    const { size } = await stat(getBackupPath(settings, id));
    backups.push({ id, reason, createdAt: `${date}T${time.replaceAll("-", ":")}Z`, sizeBytes: size });
  }
  return [...backups.filter((backup) => !isInFuture(backup)), ...backups.filter(isInFuture)];
}

async function deleteOldBackups(settings: Settings, reason: Backup["reason"]): Promise<void> {
  const backups = (await listBackups(settings)).filter((backup) => backup.reason === reason);
  for (const { id } of backups.slice(RETAINED_COUNT_PER_REASON)) await rm(getBackupPath(settings, id));
}

export async function createBackup(
  { database, settings }: ServerContext,
  reason: Backup["reason"],
): Promise<Backup> {
  const createdAt = new Date().toISOString();
  const id = `mantel-${createdAt.replaceAll(":", "-")}-${reason}`;
  const backupPath = getBackupPath(settings, id);
  await createBackupDirectory(settings);
  try {
    await writeArchive(database, settings.dataDirectory, backupPath + PARTIAL_SUFFIX);
    await rename(backupPath + PARTIAL_SUFFIX, backupPath);
  } finally {
    await rm(backupPath + PARTIAL_SUFFIX, { force: true });
  }
  const { size } = await stat(backupPath);
  await deleteOldBackups(settings, reason);
  return { id, reason, createdAt, sizeBytes: size };
}

/** Checks hourly, so that a server that is off at night still gets one backup a day. */
export const dailyBackupJob: Job<undefined> = {
  name: "create_daily_backup",
  schedule: "35 * * * *",
  async run(context) {
    const latest = (await listBackups(context.settings)).find(({ reason }) => reason === "daily");
    const isDue =
      !latest || isInFuture(latest) || Date.now() - Date.parse(latest.createdAt) > DAY_MS - 30 * 60_000;
    if (isDue) await createBackup(context, "daily");
  },
};
