import { cpSync, mkdirSync, renameSync, rmSync, writeFileSync } from "node:fs";
import path from "node:path";
import { diskFaults } from "../disk-faults";
import type { Layout } from "./layouts";

const DIRECTORY_NAMES = ["Local", "Other", "Mount"];

interface Location {
  /** Absolute. */
  directory: string;
  name: number;
}

/** One copy of a work. */
export interface Entry extends Location {
  work: number;
  extension: string;
  /** Set while the copy is deleted. */
  trashPath?: string;
}

function addToSet<Value>(sets: Map<number, Set<Value>>, key: number, value: Value) {
  sets.set(key, new Set(sets.get(key)).add(value));
}

/**
 * Two roots of real files, and what each one is. It makes every change that a scanner can in principle follow:
 * - New or upgraded content stays where it is until a scan has seen it, since an upgrade is known only by its location.
 * - A name passes to another work only within its directory, since one name in two directories declares two versions.
 */
export class ModelDisk {
  readonly rootPaths: string[];
  readonly log: string[] = [];
  entries: Entry[] = [];
  private readonly directories: string[];
  private readonly emptyMounts = new Set<string>();
  private readonly pinnedWorks = new Set<number>();
  private readonly changedWorks = new Set<number>();
  private readonly directoriesByName = new Map<number, Set<string>>();
  private readonly worksByName = new Map<number, Set<number>>();
  private readonly directoriesByWork = new Map<number, Set<string>>();
  private idCount = 0;

  constructor(
    private readonly baseDirectory: string,
    private readonly layout: Layout,
  ) {
    this.rootPaths = ["A", "B"].map((name) => path.join(baseDirectory, name));
    this.directories = this.rootPaths.flatMap((root) => DIRECTORY_NAMES.map((name) => path.join(root, name)));
    for (const directory of this.directories) mkdirSync(directory, { recursive: true });
    for (const directoryIndex of [0, 0, 0, 2, 2, 3, 3, 5]) this.add(directoryIndex);
  }

  /** The entries that a scan can read now. */
  listReachableEntries() {
    return this.entries.filter(({ directory, trashPath }) => !trashPath && this.isReachable(directory));
  }

  /** The scanner then has to assume that a copy is still there. */
  wasOnFailingMount(work: number) {
    return [...diskFaults.failingDirectories].some((directory) =>
      this.directoriesByWork.get(work)?.has(directory),
    );
  }

  /** False if a work may have moved onto an absent mount, where nothing can tell it from a deleted one. */
  canPurge() {
    return this.entries.every(
      ({ directory, work }) => this.isReachable(directory) || this.directoriesByWork.get(work)?.size === 1,
    );
  }

  listFilePaths(entry: Entry) {
    const partNames = this.layout.partNames?.map((name) => `${name}.${entry.extension}`) ?? [""];
    return partNames.map((name) => path.join(this.getPath(entry), name));
  }

  /** Call it once both libraries have been scanned without a change in between. */
  markScanned() {
    for (const works of [this.pinnedWorks, this.changedWorks]) {
      for (const work of works) {
        if (this.listCopies(work).every(({ directory }) => this.isReachable(directory))) works.delete(work);
      }
    }
  }

  add(directoryIndex: number, location = this.chooseNewLocation(directoryIndex)) {
    if (!location) return;
    const entry = { ...location, work: this.idCount++, extension: this.layout.extension };
    this.entries.push(entry);
    this.writeContent(entry);
    this.record("add", entry);
  }

  /** To another directory or library, under a new name or under the same one. */
  move(index: number, choice: number) {
    const entry = this.chooseEntry(index);
    const location = entry && this.chooseTarget(entry, choice);
    if (location) this.renameEntry(entry, location);
  }

  copy(index: number, choice: number) {
    const entry = this.chooseEntry(index);
    const location = entry && this.chooseTarget(entry, choice);
    if (!location) return;
    const copy = { ...entry, ...location };
    cpSync(this.getPath(entry), this.getPath(copy), { recursive: true });
    this.entries.push(copy);
    this.record("copy", copy);
  }

  swap(firstIndex: number, secondIndex: number) {
    const [first, second] = [this.chooseEntry(firstIndex), this.chooseEntry(secondIndex)];
    if (
      !first ||
      !second ||
      first === second ||
      ![first, second].every((entry) => this.isTransferable(entry))
    )
      return;
    const [firstLocation, secondLocation] = [first, second].map(({ directory, name }) => ({
      directory,
      name,
    }));
    this.renameEntry(first, { directory: first.directory, name: this.idCount++ });
    this.renameEntry(second, firstLocation);
    this.renameEntry(first, secondLocation);
  }

  /** Gives each entry of a directory the name of the next one, and may put a new work in the first one's place. */
  renumber(index: number, choice: number) {
    const directory = this.chooseEntry(index)?.directory;
    const entries = this.listMovableEntries().filter(
      (entry) => entry.directory === directory && this.isTransferable(entry),
    );
    if (!directory || entries.length === 0) return;
    // New content at a known path is an upgrade, unless one scan also sees where the old content went.
    const canInsert =
      this.changedWorks.size === 0 &&
      !diskFaults.onAccess &&
      entries.every(({ work }) => !this.mayHaveCopies(work));
    let name = this.idCount++;
    for (const entry of entries.toSorted((first, second) => second.name - first.name)) {
      const vacatedName = entry.name;
      this.renameEntry(entry, { directory, name });
      name = vacatedName;
    }
    if (!canInsert || choice % 2 === 0) return;
    for (const { work } of entries) this.pinnedWorks.add(work);
    this.add(0, { directory, name });
  }

  /** Replaces the content, at the same path or under the same name with another extension. */
  upgrade(index: number, choice: number) {
    const entry = this.chooseEntry(index);
    if (!entry || this.changedWorks.has(entry.work) || this.mayHaveCopies(entry.work)) return;
    rmSync(this.getPath(entry), { recursive: true });
    entry.extension = choice % 2 ? this.layout.extension : this.layout.extension.toUpperCase();
    this.writeContent(entry);
    this.record("upgrade", entry);
  }

  delete(index: number) {
    const entry = this.chooseEntry(index);
    if (!entry) return;
    entry.trashPath = path.join(this.baseDirectory, `trash-${this.idCount++}`);
    renameSync(this.getPath(entry), entry.trashPath);
    this.record("delete", entry);
  }

  restore(index: number, choice: number) {
    const deletedEntries = this.entries.filter(({ trashPath }) => trashPath);
    const entry = deletedEntries[index % deletedEntries.length];
    const isFree =
      entry && this.isReachable(entry.directory) && this.isTransferable(entry) && !this.isTaken(entry.name);
    const location = isFree && choice % 2 ? entry : entry && this.chooseNewLocation(choice);
    if (location) this.renameEntry(entry, location);
  }

  /** Makes a mount look empty or fail with EIO, or brings it back. */
  toggleMount(index: number, choice: number) {
    const directory = path.join(this.rootPaths[index % 2], "Mount");
    if (!this.isReachable(directory)) return this.restoreMount(directory);
    if (this.entries.some((entry) => entry.directory === directory && this.pinnedWorks.has(entry.work)))
      return;
    this.log.push(`${choice % 2 ? "fail" : "unmount"} ${directory}`);
    if (choice % 2) return void diskFaults.failingDirectories.add(directory);
    renameSync(directory, this.getUnmountedPath(directory));
    mkdirSync(directory);
    this.emptyMounts.add(directory);
    for (const entry of this.entries) if (entry.directory === directory) this.changedWorks.add(entry.work);
  }

  restoreMounts() {
    for (const directory of this.directories) if (!this.isReachable(directory)) this.restoreMount(directory);
  }

  /** Drops the works that have only deleted copies, as a purge does, and returns them. */
  emptyTrash() {
    const deletedWorks = this.entries.filter(({ trashPath }) => trashPath).map(({ work }) => work);
    this.entries = this.entries.filter(({ trashPath }) => !trashPath);
    return deletedWorks.filter((work) => this.listCopies(work).length === 0);
  }

  private restoreMount(directory: string) {
    this.log.push(`mount ${directory}`);
    diskFaults.failingDirectories.delete(directory);
    if (this.emptyMounts.delete(directory)) renameSync(this.getUnmountedPath(directory), directory);
  }

  private getUnmountedPath(directory: string) {
    return `${path.dirname(directory)}-unmounted`;
  }

  private getPath({ directory, name, extension }: Entry) {
    return this.layout.getPath(directory, name, extension);
  }

  private isReachable(directory: string) {
    return !this.emptyMounts.has(directory) && !diskFaults.failingDirectories.has(directory);
  }

  private isTaken(name: number, directory?: string) {
    return this.entries.some(
      (entry) =>
        !entry.trashPath && entry.name === name && (directory ?? entry.directory) === entry.directory,
    );
  }

  private isTransferable({ name }: Location) {
    return this.directoriesByName.get(name)?.size === 1;
  }

  private mayHaveCopies(work: number) {
    return this.listCopies(work).length > 1 || this.wasOnFailingMount(work);
  }

  private listCopies(work: number) {
    return this.entries.filter((entry) => entry.work === work);
  }

  private listMovableEntries() {
    return this.listReachableEntries().filter(({ work }) => !this.pinnedWorks.has(work));
  }

  private chooseEntry(index: number): Entry | undefined {
    const entries = this.listMovableEntries();
    return entries[index % entries.length];
  }

  private chooseNewLocation(choice: number): Location | undefined {
    const directory = this.directories[choice % this.directories.length];
    return this.isReachable(directory) ? { directory, name: this.idCount++ } : undefined;
  }

  private chooseTarget(entry: Entry, choice: number): Location | undefined {
    const location = this.chooseNewLocation(choice);
    const variant = Math.floor(choice / this.directories.length) % 3;
    if (!location || variant === 0) return location;
    if (variant === 1) {
      const canKeepName =
        this.worksByName.get(entry.name)?.size === 1 && !this.isTaken(entry.name, location.directory);
      return canKeepName ? { ...location, name: entry.name } : location;
    }
    const vacatedName = [...this.directoriesByName].find(
      ([name, directories]) =>
        directories.size === 1 && directories.has(location.directory) && !this.isTaken(name),
    )?.[0];
    return { ...location, name: vacatedName ?? location.name };
  }

  private renameEntry(entry: Entry, { directory, name }: Location) {
    const sourcePath = entry.trashPath ?? this.getPath(entry);
    Object.assign(entry, { directory, name, trashPath: undefined });
    mkdirSync(path.dirname(this.getPath(entry)), { recursive: true });
    renameSync(sourcePath, this.getPath(entry));
    this.record("rename", entry);
  }

  private writeContent(entry: Entry) {
    for (const filePath of this.listFilePaths(entry)) {
      mkdirSync(path.dirname(filePath), { recursive: true });
      writeFileSync(filePath, this.layout.createContent(this.idCount++));
    }
    this.pinnedWorks.add(entry.work);
  }

  private record(operation: string, entry: Entry) {
    this.log.push(
      `${operation} work ${entry.work}: ${path.relative(this.baseDirectory, this.getPath(entry))}`,
    );
    this.changedWorks.add(entry.work);
    addToSet(this.directoriesByName, entry.name, entry.directory);
    addToSet(this.directoriesByWork, entry.work, entry.directory);
    addToSet(this.worksByName, entry.name, entry.work);
  }
}
