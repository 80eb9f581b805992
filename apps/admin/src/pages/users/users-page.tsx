import type { ManagedUser } from "@mantel/contract/management";
import { KeyRound, MonitorSmartphone, Plus, ShieldCheck, Trash2 } from "lucide-react";
import { useState, type ReactNode } from "react";
import { sendRequest } from "../../api/client";
import { useQuery } from "../../api/queries";
import { Button, IconButton } from "../../ui/button";
import { Confirmation } from "../../ui/dialog";
import { formatCount, joinFacts } from "../../ui/format";
import { Loaded } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { Avatar } from "../../ui/row";
import { AccessDialog } from "./access-dialog";
import { DevicesDialog } from "./devices-dialog";
import { JoinCode } from "./join-code";
import { NewUserDialog } from "./new-user-dialog";
import { PasswordDialog } from "./password-dialog";

function describeUser({ isAdmin, libraryIds, devices }: ManagedUser): string {
  const libraryAccess = libraryIds ? formatCount(libraryIds.length, "library", "libraries") : "Every library";
  return joinFacts([
    isAdmin ? "Administrator" : "Member",
    !isAdmin && libraryAccess,
    devices.length > 0 ? formatCount(devices.length, "device") : "Not signed in",
  ]);
}

function UserCard({ user }: { user: ManagedUser }): ReactNode {
  const [openDialog, setOpenDialog] = useState<"access" | "devices" | "password" | "delete">();
  const onClose = (): void => setOpenDialog(undefined);
  return (
    <li className="card panel" aria-label={user.username}>
      <div className="account">
        <Avatar user={user} />
        <span className="grow">
          <span className="row-title clamped">{user.username}</span>
          <span className="hint">{describeUser(user)}</span>
        </span>
      </div>
      <div className="actions">
        <Button icon={ShieldCheck} onClick={() => setOpenDialog("access")}>
          Access
        </Button>
        <IconButton label="Devices" icon={MonitorSmartphone} onClick={() => setOpenDialog("devices")} />
        <IconButton label="Reset password" icon={KeyRound} onClick={() => setOpenDialog("password")} />
        <IconButton label="Delete user" icon={Trash2} onClick={() => setOpenDialog("delete")} />
      </div>
      {openDialog === "access" && <AccessDialog user={user} onClose={onClose} />}
      {openDialog === "devices" && <DevicesDialog user={user} onClose={onClose} />}
      {openDialog === "password" && <PasswordDialog user={user} onClose={onClose} />}
      {openDialog === "delete" && (
        <Confirmation
          title={`Delete ${user.username}?`}
          actionLabel="Delete user"
          onClose={onClose}
          onConfirm={() => sendRequest("DELETE", `/api/admin/users/${user.id}`)}
        >
          <p>Their progress, collections and requests are deleted too. This can’t be undone.</p>
        </Confirmation>
      )}
    </li>
  );
}

export function UsersPage(): ReactNode {
  const users = useQuery<ManagedUser[]>("/api/admin/users");
  const [isAdding, setIsAdding] = useState(false);
  return (
    <Page
      title="Users"
      description="Give each person an account, so that progress stays with the right one."
      actions={
        <Button variant="primary" icon={Plus} onClick={() => setIsAdding(true)}>
          New user
        </Button>
      }
    >
      <Loaded query={users} skeleton="cards">
        {(list) => (
          <ul className="grid">
            {list.map((user) => (
              <UserCard key={user.id} user={user} />
            ))}
          </ul>
        )}
      </Loaded>
      <Section title="Connect a phone">
        <JoinCode />
      </Section>
      {isAdding && <NewUserDialog onClose={() => setIsAdding(false)} />}
    </Page>
  );
}
