import { RemoveAccountSheet } from "../features/accounts/remove-account-sheet";
import { createRoute } from "../shell/create-route";

export default createRoute<{ serverId: string; accountId: string }>(({ serverId, accountId }) => (
  <RemoveAccountSheet serverId={serverId} accountId={accountId} />
));
