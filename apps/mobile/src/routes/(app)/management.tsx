import { MANAGEMENT_PAGES } from "@mantel/contract/management";
import { ManagementScreen } from "../../features/management/management-screen";
import { createRoute } from "../../shell/create-route";

export default createRoute<{ page?: string }>(({ page }) => (
  <ManagementScreen page={MANAGEMENT_PAGES.find((name) => name === page)} />
));
