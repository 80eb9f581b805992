import type { Home } from "@mantel/contract/home";
import { PRIMARY_ITEM_KINDS } from "@mantel/contract/items";
import { router, useScrollToTop } from "expo-router";
import { useAtomValue } from "jotai";
import Film from "lucide-react-native/icons/film";
import Music from "lucide-react-native/icons/music";
import { useMemo, useRef, type ReactElement, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useHome } from "../../api/home";
import { activeAccountAtom } from "../../api/saved-servers";
import { Avatar } from "../../ui/avatar";
import { useBottomInset, useLayout } from "../../ui/layout";
import { Logo } from "../../ui/logo";
import { Pressable } from "../../ui/pressable";
import { usePullToRefresh } from "../../ui/pull-to-refresh";
import { Screen } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { radii, spacing } from "../../ui/tokens";
import { TOP_BAR_HEIGHT, TopBar, useScrollThreshold } from "../../ui/top-bar";
import { CardRow } from "../cards/card-row";
import { ItemCard } from "../cards/item-card";
import { KIND_APPEARANCES } from "../cards/kinds";
import { CollectionsRow } from "../collections/collections-row";
import { useStoreCollections } from "../collections/use-collections";
import { useOpenRecentlyAdded } from "../library/library-navigation";
import { useContinueItems } from "../progress/use-current-progress";
import { NoLibraries } from "../shell/no-libraries";
import { QueryError } from "../shell/query-error";
import { selectFeaturedItems } from "./featured-items";
import { HomeHeader } from "./home-header";
import { HomeSkeleton } from "./home-skeleton";
import { TelevisionHome } from "./television-home";
import { useFirstScanPolling } from "./use-first-scan-polling";

type LibrarySection = Home["recentlyAdded"][number];

export function HomeScreen(): ReactNode {
  const storeCollections = useStoreCollections();
  const query = useHome(({ collections }) => storeCollections(collections));
  useFirstScanPolling(query);
  const { data: home, error, refresh } = query;
  const { formFactor, gutter } = useLayout();
  const isPhone = formFactor === "phone";
  const barBottom = useSafeAreaInsets().top + (isPhone ? TOP_BAR_HEIGHT : 0);
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = usePullToRefresh(refresh, barBottom);
  const [isScrolled, onScroll] = useScrollThreshold(spacing.sm);
  const list = useRef<FlatList<LibrarySection>>(null);
  useScrollToTop(list);

  const featuredItems = useMemo(() => (home ? selectFeaturedItems(home) : []), [home]);
  const sections = home?.recentlyAdded.filter(({ items }) => items.length > 0) ?? [];
  const continueItems = useContinueItems(home?.continueItems ?? []);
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
    return <TelevisionHome home={home} continueItems={continueItems} />;
  }
  return (
    <Screen isFullBleed hasDarkTop={isPhone && hasHero && !isScrolled}>
      {isPhone && (
        <TopBar isOpaque={isScrolled} isOverArtwork={hasHero} paddingHorizontal={gutter}>
          <Logo />
          <AccountButton />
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
          home && sections.length > 0 ? (
            <HomeHeader home={home} featuredItems={featuredItems} continueItems={continueItems} />
          ) : null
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
      shape={KIND_APPEARANCES[PRIMARY_ITEM_KINDS[library.kind]].shape}
      renderCard={(item, width) => <ItemCard item={item} width={width} titleLineCount={1} />}
      onSeeAll={openRecentlyAdded}
    />
  );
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

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
