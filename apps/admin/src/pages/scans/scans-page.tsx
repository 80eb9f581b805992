import { ScanSearch } from "lucide-react";
import type { ReactNode } from "react";
import { useLibraries } from "../../api/libraries";
import { EmptyState } from "../../ui/empty-state";
import { LoadedList } from "../../ui/loaded";
import { Page } from "../../ui/page";
import { ScanButton } from "./scan-button";
import { ScanRow } from "./scan-row";

export function ScansPage(): ReactNode {
  const emptyState = (
    <EmptyState
      icon={ScanSearch}
      title="Nothing to scan"
      message="Add a library, and its first scan starts at once."
    />
  );
  return (
    <Page
      title="Scans"
      description="Mantel notices new files by itself, and checks every library each hour. Open one for its history and problem files."
    >
      <LoadedList query={useLibraries()} empty={emptyState}>
        {(library) => (
          <ScanRow key={library.id} library={library}>
            <ScanButton library={library} />
          </ScanRow>
        )}
      </LoadedList>
    </Page>
  );
}
