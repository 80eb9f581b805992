import type { Home } from "@mantel/contract/home";
import type { Item } from "@mantel/contract/items";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOffline } from "../../data/account-provider";
import { useRecentDownloads } from "../../data/downloads/use-downloads";
import { CardRow } from "../../items/cards/card-row";
import { ContinueCard } from "../../items/cards/continue-card";
import { ItemCard } from "../../items/cards/item-card";
import { openDownloads } from "../../items/downloads/download-navigation";
import { getKindTabs, openLibraryKind } from "../../items/library-navigation";
import { useLayout } from "../../ui/layout";
import { TextTabs } from "../../ui/text-tabs";
import { ThemeProvider } from "../../ui/theme";
import { spacing } from "../../ui/tokens";
import { TOP_BAR_HEIGHT } from "../../ui/top-bar";
import { HomeHero } from "./home-hero";
import { RefusalCallouts } from "./refusal-callouts";

const renderContinueCard = (item: Item, width: number): ReactElement => (
  <ContinueCard item={item} width={width} />
);

interface HomeHeaderProps {
  home: Home;
  featuredItems: Item[];
}

/** What Home shows above the libraries' rows. */
export function HomeHeader({ home, featuredItems }: HomeHeaderProps): ReactNode {
  const isPhone = useLayout().formFactor === "phone";
  const isOffline = useIsOffline();
  return (
    <>
      <HomeHero items={featuredItems} />
      {isPhone && <KindTabs home={home} isOverHero={featuredItems.length > 0} />}
      <CardRow title="Continue" entries={home.continueItems} shape="wide" renderCard={renderContinueCard} />
      <RefusalCallouts continueItems={home.continueItems} />
      <CardRow title="Next up" entries={home.nextEpisodes} shape="wide" renderCard={renderContinueCard} />
      {isOffline && <DownloadedRows />}
    </>
  );
}

function DownloadedRows(): ReactNode {
  const renderCard = (item: Item, width: number): ReactElement => (
    <ItemCard item={item} width={width} titleLineCount={1} />
  );
  const props = { renderCard, onSeeAll: openDownloads };
  return (
    <>
      <CardRow
        {...props}
        title="Downloaded"
        entries={useRecentDownloads({ isMusic: false })}
        shape="poster"
      />
      <CardRow
        {...props}
        title="Downloaded music"
        entries={useRecentDownloads({ isMusic: true })}
        shape="square"
      />
    </>
  );
}

function KindTabs({ home, isOverHero }: { home: Home; isOverHero: boolean }): ReactNode {
  const top = useSafeAreaInsets().top + TOP_BAR_HEIGHT - spacing.sm;
  const kindTabs = getKindTabs(home.recentlyAdded.map(({ library }) => library));
  return (
    <View style={isOverHero && [styles.floatingTabs, { top }]}>
      <ThemeProvider name={isOverHero ? "artwork" : "inherit"}>
        <TextTabs
          label="Media kinds"
          tabs={[{ value: "all", label: "All" }, ...kindTabs]}
          value="all"
          onChange={(kind) => kind !== "all" && openLibraryKind(kind)}
        />
      </ThemeProvider>
    </View>
  );
}

const styles = StyleSheet.create({ floatingTabs: { position: "absolute", left: 0, right: 0 } });
