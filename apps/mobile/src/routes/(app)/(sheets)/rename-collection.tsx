import { RenameCollectionSheet } from "../../../features/collections/name-sheets";
import { createRoute } from "../../../shell/create-route";

export default createRoute<{ id: string; name?: string }>(({ id, name = "" }) => (
  <RenameCollectionSheet id={id} name={name} />
));
