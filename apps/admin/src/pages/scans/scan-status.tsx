import type { Scan } from "@mantel/contract/library-management";
import type { ReactNode } from "react";
import { formatCount, formatRecency } from "../../ui/format";
import { Status } from "../../ui/row";

export function ScanStatus({ scan }: { scan: Scan }): ReactNode {
  const { processedFileCount, totalFileCount } = scan;
  const finishTime = scan.finishedAt && formatRecency(scan.finishedAt);
  switch (scan.status) {
    case "queued":
      return <Status tone="info">Waiting to scan</Status>;
    case "running":
      if (totalFileCount === 0) return <Status tone="accent">Looking for files</Status>;
      return (
        <div>
          <Status tone="accent">
            Scanning · {processedFileCount.toLocaleString()} of {formatCount(totalFileCount, "file")}
          </Status>
          <progress aria-label="Scan progress" value={processedFileCount} max={Math.max(totalFileCount, 1)} />
        </div>
      );
    case "completed":
      if (totalFileCount === 0) return <Status tone="accent">Found no files of this kind</Status>;
      return (
        <Status tone="success">
          Scanned {formatCount(totalFileCount, "file")} · {finishTime}
        </Status>
      );
    case "cancelled":
      return <Status tone="neutral">Cancelled {finishTime}</Status>;
    case "failed":
      return <Status tone="danger">Failed · {scan.error}</Status>;
  }
}
