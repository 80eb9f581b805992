import type { Page as ListPage } from "@mantel/contract/common";
import type { FileStatus, LibraryFile, ManagedLibrary, Scan } from "@mantel/contract/library-management";
import { useState, type ReactNode } from "react";
import { useLibraryQuery, useLibrarySummary } from "../../api/libraries";
import { Button } from "../../ui/button";
import { formatDateTime, joinFacts } from "../../ui/format";
import { Loaded, LoadedList } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { Pagination } from "../../ui/pagination";
import { EmptyRow, Row } from "../../ui/row";
import { LoadedLibrary } from "../libraries/loaded-library";
import { PurgeConfirmation } from "./purge-confirmation";
import { ScanButton } from "./scan-button";
import { ScanStatus } from "./scan-status";

const TRIGGER_NAMES = { request: "Requested", watcher: "Files changed", schedule: "Scheduled" };

function FileList({
  library,
  status,
  emptyText,
}: {
  library: ManagedLibrary;
  status: FileStatus;
  emptyText: string;
}): ReactNode {
  const [page, setPage] = useState(1);
  const files = useLibraryQuery<ListPage<LibraryFile>>(library, `files?status=${status}&page=${page}`);
  return (
    <Loaded query={files} skeleton="line">
      {(list) => (
        <>
          <ul className="card">
            {list.items.map((file, index) => (
              <Row key={index} title={file.path} isPath subtitle={file.error} />
            ))}
            {list.totalCount === 0 && <li className="row hint">{emptyText}</li>}
          </ul>
          <Pagination list={list} onChange={setPage} />
        </>
      )}
    </Loaded>
  );
}

function MissingFiles({ library }: { library: ManagedLibrary }): ReactNode {
  const [isPurging, setIsPurging] = useState(false);
  const { data: summary } = useLibrarySummary(library);
  const purgeButton = (
    <Button variant="text" onClick={() => setIsPurging(true)}>
      Purge
    </Button>
  );
  return (
    <Section title="Missing files" action={summary?.missingFileCount ? purgeButton : undefined}>
      <FileList
        library={library}
        status="missing"
        emptyText="None. A file that vanishes is hidden, and keeps its progress until you purge it."
      />
      {isPurging && summary && (
        <PurgeConfirmation libraryId={library.id} summary={summary} onClose={() => setIsPurging(false)} />
      )}
    </Section>
  );
}

function describeChanges({ changedFileCount, unreadableFileCount, missingFileCount }: Scan): string {
  const facts = joinFacts([
    changedFileCount && `${changedFileCount.toLocaleString()} new or changed`,
    unreadableFileCount && `${unreadableFileCount.toLocaleString()} unreadable`,
    missingFileCount && `${missingFileCount.toLocaleString()} missing`,
  ]);
  return facts || "No changes";
}

function History({ library }: { library: ManagedLibrary }): ReactNode {
  return (
    <LoadedList query={useLibraryQuery<Scan[]>(library, "scans")} empty={<EmptyRow>No scans yet.</EmptyRow>}>
      {(storedScan) => {
        // The library's own entry is the one that is refreshed while it runs.
        const scan = storedScan.id === library.scan?.id ? library.scan : storedScan;
        return (
          <Row
            key={scan.id}
            title={describeChanges(scan)}
            subtitle={`${TRIGGER_NAMES[scan.trigger]} · ${formatDateTime(scan.queuedAt)}`}
            detail={<ScanStatus scan={scan} />}
          />
        );
      }}
    </LoadedList>
  );
}

export function LibraryScansPage({ libraryId }: { libraryId: string }): ReactNode {
  return (
    <LoadedLibrary libraryId={libraryId}>
      {(library) => (
        <Page
          title={library.name}
          parent={{ label: "Scans", href: "/scans" }}
          actions={<ScanButton library={library} />}
        >
          <Section title="Unreadable files">
            <FileList library={library} status="unreadable" emptyText="None. Every file could be read." />
          </Section>
          <MissingFiles library={library} />
          <Section title="Skipped files">
            <FileList
              library={library}
              status="skipped"
              emptyText="None. All media here is in a format that Mantel reads."
            />
          </Section>
          <Section title="History">
            <History library={library} />
          </Section>
        </Page>
      )}
    </LoadedLibrary>
  );
}
