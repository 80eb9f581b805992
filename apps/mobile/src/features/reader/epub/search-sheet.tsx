import { useAtomValue } from "jotai";
import { useEffect, useState, type ReactNode } from "react";
import { FlatList, StyleSheet } from "react-native";
import { formatPercent } from "../../../items/format-position";
import { formatCount, joinMetadataFields } from "../../../items/item-text";
import type { EpubController, EpubState } from "../../../media/reading/epub-controller";
import { GutterContext, useHasLargeText } from "../../../ui/layout";
import { Divider } from "../../../ui/list";
import { goBack } from "../../../ui/navigation";
import { Pressable } from "../../../ui/pressable";
import { SearchField, useSearchQuery } from "../../../ui/search-field";
import { Sheet } from "../../../ui/sheet";
import { Caption, Footnote, Text } from "../../../ui/text";
import { spacing } from "../../../ui/tokens";
import type { ReaderProps } from "../reader-sheet-frame";

function summarizeResult({ query, matches, hasMore }: NonNullable<EpubState["searched"]>): string {
  if (matches.length === 0) return `Nothing in this book matches “${query}”.`;
  return hasMore ? `The first ${matches.length} matches` : formatCount(matches.length, ["match", "matches"]);
}

export function SearchSheet({ reader, item }: ReaderProps): ReactNode {
  return reader.type === "epub" && <EpubSearch reader={reader} item={item} />;
}

function EpubSearch({ reader, item }: ReaderProps<EpubController>): ReactNode {
  const { searched } = useAtomValue(reader.stateAtom);
  const result = searched?.query ? searched : null;
  const [text, setText] = useState(result?.query ?? "");
  const query = useSearchQuery(text);
  const hasLargeText = useHasLargeText();
  useEffect(() => reader.sendCommand({ type: "search", query }), [reader, query]);

  return (
    <Sheet title="Search" hasOwnList>
      <GutterContext value={spacing.xl}>
        <SearchField label="Word or phrase" value={text} onChange={setText} autoFocus={!result} />
      </GutterContext>
      <FlatList
        data={result?.matches}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={
          <Footnote role="status" style={styles.summary}>
            {result ? summarizeResult(result) : `Find a name, a word or a line in ${item.title}.`}
          </Footnote>
        }
        renderItem={({ item: match }) => (
          <Pressable
            role="button"
            label={match.textBefore + match.text + match.textAfter}
            onPress={() => {
              reader.goTo({ percent: match.percent }, "lookup", { shouldHighlight: true });
              goBack();
            }}
            style={styles.match}
          >
            <Caption numberOfLines={1}>
              {joinMetadataFields(
                formatPercent(reader.calculatePercentAt(match.percent)),
                item.chapters[match.chapterIndex ?? -1]?.title,
              )}
            </Caption>
            <Text numberOfLines={hasLargeText ? 4 : 2}>
              {match.textBefore}
              <Text weight="semibold" color="accent">
                {match.text}
              </Text>
              {match.textAfter}
            </Text>
          </Pressable>
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.xl },
  summary: { paddingTop: spacing.md },
  match: { gap: 2, paddingVertical: spacing.md },
});
