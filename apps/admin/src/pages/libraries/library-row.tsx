import type { ManagedLibrary } from "@mantel/contract/library-management";
import type { ReactNode } from "react";
import { formatPaths } from "../../ui/format";
import { IconTile, Row, Status } from "../../ui/row";
import { ScanStatus } from "../scans/scan-status";
import { LIBRARY_KIND_DETAILS } from "./library-kinds";

export interface LibraryRowProps {
  library: ManagedLibrary;
  href: string;
  /** Default: the library's name. */
  title?: string;
  /** Default: the library's directories. */
  subtitle?: string;
  children?: ReactNode;
}

function LibraryStatus({ library: { unresponsivePaths, scan } }: { library: ManagedLibrary }): ReactNode {
  if (unresponsivePaths.length === 0) return scan && <ScanStatus scan={scan} />;
  return (
    <Status tone="danger">
      Not responding: {unresponsivePaths.join(", ")} · Check the disk or network mount. Mantel carries on when
      it’s back.
    </Status>
  );
}

export function LibraryRow({ library, href, title, subtitle, children }: LibraryRowProps): ReactNode {
  return (
    <Row
      leading={<IconTile icon={LIBRARY_KIND_DETAILS[library.kind].icon} />}
      title={title ?? library.name}
      href={href}
      subtitle={subtitle ?? formatPaths(library.paths)}
      detail={<LibraryStatus library={library} />}
    >
      {children}
    </Row>
  );
}
