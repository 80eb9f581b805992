import { ItemActionsSheet } from "../../../../features/item-detail/item-actions-sheet";
import { createRoute } from "../../../../shell/create-route";

export default createRoute<{ id: string; origin?: string }>(({ id, origin }) => (
  <ItemActionsSheet itemId={id} isOverDetail={origin === "detail"} />
));
