import type { User } from "@mantel/contract/accounts";
import { useEffect, type ReactNode } from "react";
import { Route, Switch, useLocation } from "wouter";
import { ACCOUNT_PATH, useQuery } from "./api/queries";
import { AccessPage } from "./pages/access/access-page";
import { LibraryStep, ReadyStep } from "./pages/access/setup-steps";
import { Shell } from "./shell";
import { Loaded } from "./ui/loaded";

export function App(): ReactNode {
  const [location] = useLocation();
  useEffect(() => void scrollTo(0, 0), [location]);
  const account = useQuery<User>(ACCOUNT_PATH);
  if (account.error?.status === 401) return <AccessPage />;
  return (
    <Loaded query={account}>
      {(user) => (
        <Switch>
          <Route path="/setup/library" component={LibraryStep} />
          <Route path="/setup/ready" component={ReadyStep} />
          <Route>
            <Shell user={user} />
          </Route>
        </Switch>
      )}
    </Loaded>
  );
}
