import type { ManagedLibrary } from "@mantel/contract/library-management";
import { RefreshCw, X } from "lucide-react";
import type { ReactNode } from "react";
import { sendRequest } from "../../api/client";
import { isScanActive } from "../../api/libraries";
import { useAction } from "../../api/queries";
import { Button } from "../../ui/button";
import { ErrorToast } from "../../ui/error-toast";

export function ScanButton({ library }: { library: ManagedLibrary }): ReactNode {
  const action = useAction();
  const { label, icon, method } = isScanActive(library.scan)
    ? { label: "Cancel", icon: X, method: "DELETE" }
    : { label: "Scan", icon: RefreshCw, method: "POST" };
  return (
    <>
      <ErrorToast error={action.error} />
      <Button
        icon={icon}
        aria-label={`${label} ${library.name}`}
        isPending={action.isPending}
        onClick={() => void action.run(() => sendRequest(method, `/api/admin/libraries/${library.id}/scan`))}
      >
        <span className="wide-only">{label}</span>
      </Button>
    </>
  );
}
