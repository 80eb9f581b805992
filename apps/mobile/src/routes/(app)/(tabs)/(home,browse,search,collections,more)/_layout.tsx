import type { ReactNode } from "react";
import { RouteStack } from "../../../../shell/route-stack";

export const unstable_settings = {
  home: { anchor: "index" },
  browse: { anchor: "library" },
  search: { anchor: "search" },
  collections: { anchor: "collections" },
  more: { anchor: "more" },
};

/**
 * Each tab has its own stack. A route in this directory opens in the active tab and keeps the tab bar. Without
 * an active tab, the router takes the group whose name sorts first, so the Library tab is named `(browse)`.
 */
export default function TabStackLayout(): ReactNode {
  return <RouteStack />;
}
