import { CollectionActionsSheet } from "../../../features/collections/action-sheets";
import { createRoute } from "../../../shell/create-route";

export default createRoute<{ id: string; name: string }>(({ id, name }) => (
  <CollectionActionsSheet id={id} name={name} />
));
