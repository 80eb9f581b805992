import { DeleteCollectionSheet } from "../../../features/collections/action-sheets";
import { createRoute } from "../../../shell/create-route";

export default createRoute<{ id: string; name: string }>(({ id, name }) => (
  <DeleteCollectionSheet id={id} name={name} />
));
