import type { Item, ItemKind } from "@mantel/contract/items";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View, type ScrollViewProps } from "react-native";
import { useItemNavigation } from "../../items/item-navigation";
import { KINDS } from "../../items/kinds";
import type { DetailProps } from "../../items/states/detail-loader";
import { InlineError } from "../../items/states/inline-error";
import { IconButton } from "../../ui/button";
import { useBottomInset, useLayout } from "../../ui/layout";
import { usePullToRefresh } from "../../ui/pull-to-refresh";
import { BackButton, Screen } from "../../ui/screen";
import { EmptyState } from "../../ui/state-view";
import { spacing } from "../../ui/tokens";
import { TopBar, TopBarTitle, useScrollThreshold } from "../../ui/top-bar";
import { getHeroImage } from "./hero-image";

/** The scroll offset at which the hero's title nears the top bar. */
const TITLE_OFFSET = 230;

interface DetailFrameProps {
  item: Item;
  /** Renders the scrolling content with the given props. */
  children: (scrollProps: Pick<ScrollViewProps, "onScroll" | "scrollEventThrottle">) => ReactNode;
}

/** Back and "…" float over the content; the title joins them once the hero has scrolled away. */
export function DetailFrame({ item, children }: DetailFrameProps): ReactNode {
  const [isScrolled, onScroll] = useScrollThreshold(TITLE_OFFSET);
  const { openItemActions } = useItemNavigation();
  const hasBackdrop = getHeroImage(item) !== null;
  const variant = hasBackdrop && !isScrolled ? "overlay" : undefined;
  return (
    <Screen isFullBleed hasDarkTop={hasBackdrop && !isScrolled}>
      <TopBar isOpaque={isScrolled} isOverArtwork={hasBackdrop} paddingHorizontal={14}>
        <BackButton variant={variant} />
        {isScrolled && <TopBarTitle title={item.title} />}
        <IconButton
          label="More actions"
          icon={Ellipsis}
          variant={variant}
          onPress={() => openItemActions(item, "detail")}
        />
      </TopBar>
      {children({ onScroll, scrollEventThrottle: 32 })}
    </Screen>
  );
}

/** A `DetailFrame` for content with no long list. */
export function ScrollingDetail({ item, query, children }: DetailProps & { children: ReactNode }): ReactNode {
  const paddingBottom = useBottomInset() + spacing.lg;
  const refreshControl = usePullToRefresh(query.refresh);
  return (
    <DetailFrame item={item}>
      {(scrollProps) => (
        <ScrollView
          {...scrollProps}
          refreshControl={refreshControl}
          contentContainerStyle={{ paddingBottom }}
        >
          {children}
          {!query.data && query.error && <InlineError error={query.error} onRetry={query.refresh} />}
        </ScrollView>
      )}
    </DetailFrame>
  );
}

export function NoChildren({ kind }: { kind: ItemKind }): ReactNode {
  const { icon, noun } = KINDS[kind];
  return (
    <EmptyState
      icon={icon}
      title={`No ${noun[1]} yet`}
      message="They appear here as your server finds them."
    />
  );
}

/** A column of blocks with gutters, below the hero. */
export function DetailBody({ children }: { children: ReactNode }): ReactNode {
  return <View style={[styles.body, { paddingHorizontal: useLayout().gutter }]}>{children}</View>;
}

export function ActionRow({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { gap: spacing.lg, paddingTop: spacing.xs },
  actions: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 10 },
});
