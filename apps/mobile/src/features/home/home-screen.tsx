import type { Home } from "@mantel/contract/home";
import { PRIMARY_ITEM_KINDS } from "@mantel/contract/items";
import { router, useScrollToTop } from "expo-router";
import { useAtomValue } from "jotai";
import Download from "lucide-react-native/icons/download";
import Film from "lucide-react-native/icons/film";
import Music from "lucide-react-native/icons/music";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useIsOffline } from "../../data/account-provider";
import { useHasDownloads, useRecentDownloads } from "../../data/downloads/use-downloads";
import { activeAccountAtom } from "../../data/saved-servers";
import { CardRow } from "../../items/cards/card-row";
import { ItemCard } from "../../items/cards/item-card";
import { openDownloads } from "../../items/downloads/download-navigation";
import { KINDS } from "../../items/kinds";
import { useOpenRecentlyAdded } from "../../items/library-navigation";
import { NoLibraries } from "../../items/states/no-libraries";
import { QueryError } from "../../items/states/query-error";
import { Avatar } from "../../ui/avatar";
import { IconButton } from "../../ui/button";
import { useBottomInset, useLayout } from "../../ui/layout";
import { Logo } from "../../ui/logo";
import { Pressable } from "../../ui/pressable";
import { usePullToRefresh } from "../../ui/pull-to-refresh";
import { Screen } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { radii, spacing } from "../../ui/tokens";
import { TOP_BAR_HEIGHT, TopBar, useScrollThreshold } from "../../ui/top-bar";
import { CollectionsRow } from "./collections-row";
import { selectFeaturedItems } from "./featured-items";
import { HomeHeader } from "./home-header";
import { HomeSkeleton } from "./home-skeleton";
import { TelevisionHome } from "./television-home";
import { usePolledHome } from "./use-polled-home";

type LibrarySection = Home["recentlyAdded"][number];

export function HomeScreen(): ReactNode {
  const { data: home, error, refresh } = usePolledHome();
  const { formFactor, gutter } = useLayout();
  const isPhone = formFactor === "phone";
  const barBottom = useSafeAreaInsets().top + (isPhone ? TOP_BAR_HEIGHT : 0);
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = usePullToRefresh(refresh, barBottom);
  const [isScrolled, onScroll] = useScrollThreshold(spacing.sm);
  const list = useRef<FlatList<LibrarySection>>(null);
  useScrollToTop(list);

  const isOffline = useIsOffline();
  const downloadedItems = useRecentDownloads({ isMusic: false });
  const featuredItems = useMemo(() => {
    if (!home) return [];
    const featuredDownloads = isOffline ? selectFeaturedItems(downloadedItems, []) : [];
    const newItems = home.recentlyAdded.flatMap(({ items }) => items);
    return featuredDownloads.length > 0
      ? featuredDownloads
      : selectFeaturedItems(newItems, home.continueItems);
  }, [home, isOffline, downloadedItems]);
  const sections = home?.recentlyAdded.filter(({ items }) => items.length > 0) ?? [];
  const hasHero = featuredItems.length > 0;

  function renderPlaceholder(): ReactElement {
    if (!home && error) return <QueryError error={error} subject="your library" onRetry={refresh} />;
    if (!home) return <HomeSkeleton />;
    if (home.recentlyAdded.length === 0) return <NoLibraries />;
    return (
      <EmptyState
        icon={Film}
        secondaryIcon={Music}
        title="Nothing here yet"
        message="Your libraries fill up as the server scans their files."
      />
    );
  }

  if (formFactor === "television" && home && sections.length > 0) {
    return <TelevisionHome home={home} />;
  }
  return (
    <Screen isFullBleed hasDarkTop={isPhone && hasHero && !isScrolled}>
      {isPhone && (
        <TopBar isOpaque={isScrolled} isOverArtwork={hasHero} paddingHorizontal={gutter}>
          <Logo />
          <View style={styles.buttons}>
            <DownloadsShortcut />
            <AccountButton />
          </View>
        </TopBar>
      )}
      <FlatList
        ref={list}
        data={sections}
        keyExtractor={({ library }) => library.id}
        renderItem={({ item }) => <RecentlyAddedRow {...item} />}
        initialNumToRender={2}
        windowSize={5}
        onScroll={onScroll}
        scrollEventThrottle={32}
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingTop: hasHero ? 0 : barBottom, paddingBottom }]}
        ListHeaderComponent={
          home && sections.length > 0 ? <HomeHeader home={home} featuredItems={featuredItems} /> : null
        }
        ListEmptyComponent={renderPlaceholder()}
        ListFooterComponent={sections.length > 0 ? <CollectionsRow /> : null}
      />
    </Screen>
  );
}

function RecentlyAddedRow({ library, items }: LibrarySection): ReactNode {
  const openRecentlyAdded = useOpenRecentlyAdded(library);
  return (
    <CardRow
      title={`New in ${library.name}`}
      entries={items}
      shape={KINDS[PRIMARY_ITEM_KINDS[library.kind]].shape}
      renderCard={(item, width) => <ItemCard item={item} width={width} titleLineCount={1} />}
      onSeeAll={openRecentlyAdded}
    />
  );
}

function DownloadsShortcut(): ReactNode {
  if (!useHasDownloads()) return null;
  return <IconButton label="Downloads" icon={Download} size={34} iconSize={17} onPress={openDownloads} />;
}

function AccountButton(): ReactNode {
  const username = useAtomValue(activeAccountAtom)?.username ?? "";
  return (
    <Pressable
      role="button"
      label={`Account, ${username}`}
      compactSize={34}
      focusRadius={radii.round}
      onPress={() => router.navigate("/(app)/(tabs)/(more)/more")}
    >
      <Avatar name={username} size={34} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  buttons: { flexDirection: "row", alignItems: "center", gap: spacing.md },
});
