import type { ServerInfo, User } from "@mantel/contract/accounts";
import { Activity, Archive, Blocks, BookHeadphones, Library, ScanSearch, Server, Users } from "lucide-react";
import type { ReactNode } from "react";
import { Link, Redirect, Route, Switch, useLocation } from "wouter";
import { useQuery } from "./api/queries";
import { ActivityPage } from "./pages/activity/activity-page";
import { BackupsPage } from "./pages/backups/backups-page";
import { EditionsPage } from "./pages/editions/editions-page";
import { ItemPage } from "./pages/items/item-page";
import { LibrariesPage } from "./pages/libraries/libraries-page";
import { LibraryPage } from "./pages/libraries/library-page";
import { PluginsPage } from "./pages/plugins/plugins-page";
import { LibraryScansPage } from "./pages/scans/library-scans-page";
import { ScansPage } from "./pages/scans/scans-page";
import { ServerPage } from "./pages/server/server-page";
import { UsersPage } from "./pages/users/users-page";
import { Logo } from "./ui/logo";
import { Avatar } from "./ui/row";

const DESTINATIONS = [
  { path: "/libraries", label: "Libraries", icon: Library, component: LibrariesPage },
  { path: "/scans", label: "Scans", icon: ScanSearch, component: ScansPage },
  { path: "/plugins", label: "Plugins", icon: Blocks, component: PluginsPage },
  { path: "/users", label: "Users", icon: Users, component: UsersPage },
  { path: "/editions", label: "Editions", icon: BookHeadphones, component: EditionsPage },
  { path: "/activity", label: "Activity", icon: Activity, component: ActivityPage },
  { path: "/backups", label: "Backups", icon: Archive, component: BackupsPage },
  { path: "/server", label: "Server", icon: Server, component: ServerPage },
];

/** A phone's tabs scroll sideways. This keeps the current one in view, also after a rotation. */
function keepInView(tab: HTMLElement | null): (() => void) | undefined {
  if (!tab) return undefined;
  const observer = new ResizeObserver(() => tab.scrollIntoView({ block: "nearest", inline: "center" }));
  observer.observe(tab.parentElement ?? tab);
  return () => observer.disconnect();
}

export function Shell({ user }: { user: User }): ReactNode {
  const [location] = useLocation();
  const serverName = useQuery<ServerInfo>("/api/info").data?.name;
  return (
    <div className="shell">
      <aside>
        <Logo />
        <nav aria-label="Management">
          {DESTINATIONS.map(({ path, label, icon: Icon }) => {
            const isCurrent = location.startsWith(path);
            return (
              <Link
                key={path}
                href={path}
                aria-current={isCurrent ? "page" : undefined}
                ref={isCurrent ? keepInView : undefined}
              >
                <Icon />
                {label}
              </Link>
            );
          })}
        </nav>
        <div className="account">
          <Avatar user={user} />
          <span className="grow">
            <span className="single-line">{user.username}</span>
            <span className="hint single-line">{serverName}</span>
          </span>
        </div>
      </aside>
      <main>
        <Switch>
          {DESTINATIONS.map(({ path, component }) => (
            <Route key={path} path={path} component={component} />
          ))}
          <Route path="/libraries/items/:id">{({ id }) => <ItemPage key={id} itemId={id} />}</Route>
          <Route path="/libraries/:id">{({ id }) => <LibraryPage libraryId={id} />}</Route>
          <Route path="/scans/:id">{({ id }) => <LibraryScansPage libraryId={id} />}</Route>
          <Redirect to="/libraries" replace />
        </Switch>
      </main>
    </div>
  );
}
