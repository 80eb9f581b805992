import type { ManagedUser } from "@mantel/contract/management";
import { MonitorSmartphone } from "lucide-react";
import type { ReactNode } from "react";
import { sendRequest } from "../../api/client";
import { useAction } from "../../api/queries";
import { Button } from "../../ui/button";
import { Dialog } from "../../ui/dialog";
import { ErrorMessage } from "../../ui/fields";
import { formatRecency } from "../../ui/format";
import { Row, Status } from "../../ui/row";

export function DevicesDialog({ user, onClose }: { user: ManagedUser; onClose: () => void }): ReactNode {
  const action = useAction();
  return (
    <Dialog title={`Devices of ${user.username}`} onClose={onClose}>
      <div className="stack">
        <ErrorMessage error={action.error} />
        <ul className="card">
          {user.devices.map((device) => (
            <Row
              key={device.id}
              leading={<MonitorSmartphone />}
              title={device.deviceName ?? "Unnamed device"}
              subtitle={`Last used ${formatRecency(device.lastUsedAt)}`}
            >
              {device.isCurrent ? (
                <Status tone="success">This session</Status>
              ) : (
                <Button
                  disabled={action.isPending}
                  onClick={() =>
                    void action.run(() => sendRequest("DELETE", `/api/admin/devices/${device.id}`))
                  }
                >
                  Sign out
                </Button>
              )}
            </Row>
          ))}
          {user.devices.length === 0 && <li className="row hint">Not signed in anywhere.</li>}
        </ul>
      </div>
    </Dialog>
  );
}
