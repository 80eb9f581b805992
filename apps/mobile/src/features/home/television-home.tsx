import type { Collection } from "@mantel/contract/collections";
import type { Home } from "@mantel/contract/home";
import { PRIMARY_ITEM_KINDS, type Item } from "@mantel/contract/items";
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useReducedMotion } from "react-native-reanimated";
import { useCollections } from "../../data/collections/use-collections";
import { CardFocusContext } from "../../items/cards/card";
import { CardRow } from "../../items/cards/card-row";
import { CollectionCard } from "../../items/cards/collection-card";
import { ContinueCard } from "../../items/cards/continue-card";
import { ItemCard } from "../../items/cards/item-card";
import { KINDS } from "../../items/kinds";
import { useLayout, type CardShape } from "../../ui/layout";
import { Screen } from "../../ui/screen";
import { RefusalCallouts } from "./refusal-callouts";
import { Spotlight, SPOTLIGHT_HEIGHT } from "./television-spotlight";

interface Row {
  key: string;
  title: string;
  shape: CardShape;
  entries: (Item | Collection)[];
  footer?: ReactNode;
}

function listRows(home: Home, collections: Collection[]): Row[] {
  const rows: Row[] = [
    {
      key: "continue",
      title: "Continue",
      shape: "wide",
      entries: home.continueItems,
      footer: <RefusalCallouts continueItems={home.continueItems} />,
    },
    { key: "next", title: "Next up", shape: "wide", entries: home.nextEpisodes },
    ...home.recentlyAdded.map(({ library, items }) => ({
      key: library.id,
      title: `New in ${library.name}`,
      shape: KINDS[PRIMARY_ITEM_KINDS[library.kind]].shape,
      entries: items,
    })),
    { key: "collections", title: "Collections", shape: "collection", entries: collections },
  ];
  return rows.filter(({ entries }) => entries.length > 0);
}

function renderCard(entry: Item | Collection, shape: CardShape, width: number): ReactElement {
  if ("coverItems" in entry) return <CollectionCard collection={entry} width={width} />;
  if (shape === "wide") return <ContinueCard item={entry} width={width} />;
  return <ItemCard item={entry} width={width} titleLineCount={1} />;
}

/** The focused card's backdrop and text stay above the rows, and the focused row scrolls up to them. */
export function TelevisionHome({ home }: { home: Home }): ReactNode {
  const { height } = useLayout();
  const collections = useCollections().data;
  const rows = useMemo(() => listRows(home, collections ?? []), [home, collections]);
  const [focus, setFocus] = useState<{ rowKey: string; entryId: string } | null>(null);
  const focusedRow = rows.find(({ key }) => key === focus?.rowKey) ?? rows[0];
  const focusedEntry = focusedRow?.entries.find(({ id }) => id === focus?.entryId) ?? focusedRow?.entries[0];

  const scrollView = useRef<ScrollView>(null);
  const [rowOffsets] = useState(() => new Map<string, number>());
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!focus) return;
    scrollView.current?.scrollTo({ y: rowOffsets.get(focus.rowKey) ?? 0, animated: !isMotionReduced });
  }, [focus, rowOffsets, isMotionReduced]);

  const renderRow = useCallback(
    ({ key, title, shape, entries, footer }: Row) => (
      <View key={key} onLayout={({ nativeEvent }) => rowOffsets.set(key, nativeEvent.layout.y)}>
        <CardRow
          title={title}
          shape={shape}
          entries={entries}
          renderCard={(entry, width) => (
            <CardFocusContext value={() => setFocus({ rowKey: key, entryId: entry.id })}>
              {renderCard(entry, shape, width)}
            </CardFocusContext>
          )}
        />
        {footer}
      </View>
    ),
    [rowOffsets],
  );
  // Memoized, so that a move of the focus renders the spotlight alone.
  const rowElements = useMemo(() => rows.map(renderRow), [rows, renderRow]);

  return (
    <Screen isFullBleed>
      {focusedEntry && <Spotlight entry={focusedEntry} />}
      <ScrollView
        ref={scrollView}
        showsVerticalScrollIndicator={false}
        style={styles.rows}
        contentContainerStyle={{ paddingBottom: (height - SPOTLIGHT_HEIGHT) / 3 }}
      >
        {rowElements}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({ rows: { marginTop: SPOTLIGHT_HEIGHT } });
