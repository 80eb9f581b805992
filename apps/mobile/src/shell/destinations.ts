import { PRIMARY_ITEM_KINDS } from "@mantel/contract/items";
import type { LibraryKind } from "@mantel/contract/libraries";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { getFocusedRouteNameFromRoute } from "expo-router/react-navigation";
import { useAtomValue } from "jotai";
import type { LucideIcon } from "lucide-react-native";
import Download from "lucide-react-native/icons/download";
import House from "lucide-react-native/icons/house";
import Inbox from "lucide-react-native/icons/inbox";
import Layers from "lucide-react-native/icons/layers";
import Search from "lucide-react-native/icons/search";
import Settings from "lucide-react-native/icons/settings";
import { useAccount } from "../data/account-provider";
import { useLibraries } from "../data/use-items";
import { KINDS } from "../items/kinds";
import { displayedKindAtom, getKindTabs } from "../items/library-navigation";

interface DestinationRoute {
  tab: string;
  screen: string;
  kind?: LibraryKind;
}

export interface Destination extends DestinationRoute {
  label: string;
  icon: LucideIcon;
}

const MAIN_DESTINATIONS: Destination[] = [
  { label: "Home", icon: House, tab: "(home)", screen: "index" },
  { label: "Search", icon: Search, tab: "(search)", screen: "search" },
];

const HOUSEHOLD_DESTINATIONS: Destination[] = [
  { label: "Collections", icon: Layers, tab: "(collections)", screen: "collections" },
  { label: "Requests", icon: Inbox, tab: "(more)", screen: "requests" },
  { label: "Settings", icon: Settings, tab: "(more)", screen: "settings" },
];

const DOWNLOADS_DESTINATION: Destination = {
  label: "Downloads",
  icon: Download,
  tab: "(more)",
  screen: "downloads",
};
export const ACCOUNT_ROUTE: DestinationRoute = { tab: "(more)", screen: "more" };

/** A link can open these screens over the grid of another kind. */
const KINDS_BY_SCREEN: Record<string, LibraryKind> = {
  "album/[id]": "music",
  "artist/[id]": "music",
  "gallery/[id]": "images",
};

interface Destinations {
  /** Home and Search; each kind that has a library; Downloads, Collections, Requests and Settings. */
  groups: Destination[][];
  isSelected: (route: DestinationRoute) => boolean;
  openDestination: (route: DestinationRoute) => void;
}

/** What the tablet's sidebar and the television's rail list. Both drive the phone's five tabs. */
export function useDestinations({ state, navigation }: BottomTabBarProps): Destinations {
  const { downloads } = useAccount();
  const libraries = useLibraries().data ?? [];
  const displayedKind = useAtomValue(displayedKindAtom);
  const activeTab = state.routes[state.index];
  const activeScreen = activeTab && getFocusedRouteNameFromRoute(activeTab);

  const kindDestinations = getKindTabs(libraries).map(({ value: kind, label }) => ({
    label,
    icon: KINDS[PRIMARY_ITEM_KINDS[kind]].icon,
    tab: "(browse)",
    screen: "library",
    kind,
  }));

  function isSelected({ tab, screen, kind }: DestinationRoute): boolean {
    if (tab !== activeTab?.name) return false;
    if (kind) return kind === (KINDS_BY_SCREEN[activeScreen ?? ""] ?? displayedKind);
    return tab !== ACCOUNT_ROUTE.tab || screen === (activeScreen ?? ACCOUNT_ROUTE.screen);
  }

  function openDestination(route: DestinationRoute): void {
    const { tab, screen, kind } = route;
    if (isSelected(route) && screen === (activeScreen ?? screen) && tab !== ACCOUNT_ROUTE.tab) {
      // This event scrolls the screen's list to the top.
      navigation.emit({ type: "tabPress", target: activeTab?.key, canPreventDefault: true });
      return;
    }
    // `initial: false` keeps More below Requests and Settings, for a window that narrows to the tab bar.
    const initial = tab !== ACCOUNT_ROUTE.tab || screen === ACCOUNT_ROUTE.screen;
    navigation.navigate(tab, { screen, params: kind && { kind }, pop: true, initial });
  }

  const groups = [
    MAIN_DESTINATIONS,
    kindDestinations,
    [...(downloads ? [DOWNLOADS_DESTINATION] : []), ...HOUSEHOLD_DESTINATIONS],
  ];
  return { groups: groups.filter((group) => group.length > 0), isSelected, openDestination };
}
