import type { ItemGroup } from "@mantel/contract/items";
import type { Library, LibraryKind } from "@mantel/contract/libraries";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { useEffect, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useItemGroups, useItemPages, useLibraries } from "../../data/use-items";
import { CardGrid } from "../../items/cards/card-grid";
import { GridSkeleton } from "../../items/cards/card-skeletons";
import { CoverStackCard } from "../../items/cards/cover-stack-card";
import { ItemCard } from "../../items/cards/item-card";
import { formatCount, formatKindCount } from "../../items/item-text";
import { KINDS, LIBRARY_KIND_LABELS } from "../../items/kinds";
import { displayedKindAtom, getKindTabs, useLibraryView } from "../../items/library-navigation";
import { buildItemQuery, getLibraryFilter, getListedKind } from "../../items/library-view";
import { LibraryEmptyState, NoSearchResults } from "../../items/states/library-empty-state";
import { NoLibraries } from "../../items/states/no-libraries";
import { QueryError } from "../../items/states/query-error";
import { useBottomInset, useLayout } from "../../ui/layout";
import { Screen, ScreenHeader } from "../../ui/screen";
import { SearchField, useSearchQuery } from "../../ui/search-field";
import { Footnote } from "../../ui/text";
import { TextTabs } from "../../ui/text-tabs";
import { spacing } from "../../ui/tokens";
import { LibraryToolbar } from "./library-toolbar";
import { useScrollMemory } from "./scroll-memory";

const GROUP_NOUNS = { author: ["author", "authors"], seriesTitle: KINDS.series.noun } as const;
const getGroupName = (group: ItemGroup): string => group.name;

export function LibraryScreen({ requestedKind }: { requestedKind?: string }): ReactNode {
  const { data: libraries, error, refresh } = useLibraries();
  const paddingBottom = useBottomInset();
  const tabs = getKindTabs(libraries ?? []);
  const kind = (tabs.find(({ value }) => value === requestedKind) ?? tabs[0])?.value;
  if (libraries && kind) return <LibraryBrowser kind={kind} libraries={libraries} />;

  const pendingState = error ? (
    <QueryError error={error} subject="your libraries" onRetry={refresh} />
  ) : (
    <GridSkeleton shape="poster" />
  );
  return (
    <Screen style={{ paddingBottom }}>
      <ScreenHeader title="Library" />
      <View style={styles.content}>{libraries ? <NoLibraries /> : pendingState}</View>
    </Screen>
  );
}

function LibraryBrowser({ kind, libraries }: { kind: LibraryKind; libraries: Library[] }): ReactNode {
  const isPhone = useLayout().formFactor === "phone";
  const setDisplayedKind = useSetAtom(displayedKindAtom);
  useEffect(() => setDisplayedKind(kind), [kind, setDisplayedKind]);

  const [view] = useLibraryView(kind);
  const [search, setSearch] = useState<{ kind: LibraryKind; text: string } | null>(null);
  const typedText = search?.kind === kind ? search.text : null;
  const searchText = useSearchQuery(typedText ?? "");

  const groupBy =
    !searchText && (view.browseBy === "author" || view.browseBy === "seriesTitle") ? view.browseBy : null;
  const libraryFilter = getLibraryFilter(kind, view, libraries);
  const itemQuery = buildItemQuery(kind, view, libraries, searchText);
  const items = useItemPages(groupBy ? null : itemQuery);
  const groups = useItemGroups(groupBy && { ...libraryFilter, by: groupBy });

  const itemKind = getListedKind(kind, view);
  const totalCount = (groupBy ? groups : items).totalCount;
  const listKey = JSON.stringify([groupBy, searchText ? "search" : itemQuery]);
  const scrollMemory = useScrollMemory(listKey);

  return (
    <Screen>
      <ScreenHeader
        title={isPhone ? "Library" : LIBRARY_KIND_LABELS[kind]}
        trailing={
          totalCount !== undefined && (
            <Footnote>
              {formatCount(totalCount, groupBy ? GROUP_NOUNS[groupBy] : KINDS[itemKind].noun)}
            </Footnote>
          )
        }
      />
      {isPhone && (
        <TextTabs
          label="Media kinds"
          tabs={getKindTabs(libraries)}
          value={kind}
          onChange={(nextKind) => router.setParams({ kind: nextKind })}
        />
      )}
      {typedText === null ? (
        <LibraryToolbar
          key={kind}
          kind={kind}
          libraries={libraries.filter((library) => library.kind === kind)}
          onSearch={() => setSearch({ kind, text: "" })}
        />
      ) : (
        <SearchField
          autoFocus
          label={`Search ${LIBRARY_KIND_LABELS[kind].toLowerCase()}`}
          value={typedText}
          onChange={(text) => setSearch({ kind, text })}
          onCancel={() => setSearch(null)}
        />
      )}
      <View testID="library-grid" style={styles.content}>
        {groupBy ? (
          <CardGrid
            key={listKey}
            {...scrollMemory}
            query={groups}
            subject="this library"
            shape="collection"
            getKey={getGroupName}
            renderCard={(group, width) => (
              <CoverStackCard
                title={group.name}
                subtitle={formatKindCount(group.itemCount, itemKind)}
                items={group.items}
                width={width}
                onPress={() =>
                  router.push({ pathname: "/item-group", params: { kind, by: groupBy, name: group.name } })
                }
              />
            )}
            emptyState={<LibraryEmptyState kind={kind} />}
          />
        ) : (
          <CardGrid
            key={listKey}
            {...scrollMemory}
            query={items}
            subject="this library"
            shape={KINDS[itemKind].shape}
            getKey={({ id }) => id}
            renderCard={(item, width) => <ItemCard item={item} width={width} />}
            emptyState={
              searchText ? <NoSearchResults searchText={searchText} /> : <LibraryEmptyState kind={kind} />
            }
          />
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flex: 1, overflow: "hidden", paddingTop: spacing.sm } });
