import type { ManagedLibrary } from "@mantel/contract/library-management";
import { ScanSearch } from "lucide-react";
import type { ReactNode } from "react";
import { useLibraries, useLibrarySummary } from "../../api/libraries";
import { formatCount, joinFacts } from "../../ui/format";
import { EmptyState, Loaded, Page } from "../../ui/page";
import { LibraryRow } from "../libraries/library-row";
import { ScanButton } from "./scan-button";

function ScanRow({ library }: { library: ManagedLibrary }): ReactNode {
  const { data: summary } = useLibrarySummary(library);
  const problems = joinFacts([
    summary?.unreadableFileCount && formatCount(summary.unreadableFileCount, "unreadable file"),
    summary?.missingFileCount && formatCount(summary.missingFileCount, "missing file"),
  ]);
  return (
    <LibraryRow
      library={library}
      href={`/scans/${library.id}`}
      subtitle={summary ? problems || "No problem files" : "Counting files"}
    >
      <ScanButton library={library} />
    </LibraryRow>
  );
}

export function ScansPage(): ReactNode {
  return (
    <Page
      title="Scans"
      description="Mantel notices new files by itself, and checks every library each hour. Open one for its history and problem files."
    >
      <Loaded query={useLibraries()}>
        {(libraries) =>
          libraries.length === 0 ? (
            <EmptyState
              icon={ScanSearch}
              title="Nothing to scan"
              message="Add a library, and its first scan starts at once."
            />
          ) : (
            <ul className="card">
              {libraries.map((library) => (
                <ScanRow key={library.id} library={library} />
              ))}
            </ul>
          )
        }
      </Loaded>
    </Page>
  );
}
