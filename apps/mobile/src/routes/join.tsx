import { JoinScreen } from "../features/accounts/connect/join-screen";
import { createRoute } from "../shell/create-route";

// A repeated parameter arrives as an array.
export default createRoute<{ address?: string | string[] }>(({ address }) => (
  <JoinScreen address={typeof address === "string" ? address : ""} />
));
