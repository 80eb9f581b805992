import { itemGroupQuerySchema } from "@mantel/contract/items";
import { libraryKindSchema } from "@mantel/contract/libraries";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { z } from "zod";
import { ItemGroupScreen } from "../../features/library/item-group-screen";
import { NotFoundScreen } from "../../items/states/not-found-screen";

const paramsSchema = z.object({
  kind: libraryKindSchema,
  by: itemGroupQuerySchema.shape.by,
  name: z.string(),
});

export default function ItemGroupRoute(): ReactNode {
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  return params ? <ItemGroupScreen {...params} /> : <NotFoundScreen />;
}
