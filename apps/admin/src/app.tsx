import type { User } from "@mantel/contract/accounts";
import type { ReactNode } from "react";
import { Route, Switch } from "wouter";
import { ACCOUNT_PATH, useQuery } from "./api/queries";
import { AccessPage } from "./pages/access/access-page";
import { FirstLibraryStep, ReadyStep } from "./pages/access/setup-steps";
import { Shell } from "./shell";
import { Loaded } from "./ui/page";

export function App(): ReactNode {
  const account = useQuery<User>(ACCOUNT_PATH);
  if (account.error?.status === 401) return <AccessPage />;
  return (
    <Loaded query={account}>
      {(user) => (
        <Switch>
          <Route path="/setup/library" component={FirstLibraryStep} />
          <Route path="/setup/ready" component={ReadyStep} />
          <Route>
            <Shell user={user} />
          </Route>
        </Switch>
      )}
    </Loaded>
  );
}
