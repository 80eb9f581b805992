import { SignOutSheet } from "../../../features/accounts/sign-out-sheet";
import { createRoute } from "../../../shell/create-route";

export default createRoute<{ serverId: string; accountId: string }>(({ serverId, accountId }) => (
  <SignOutSheet serverId={serverId} accountId={accountId} />
));
