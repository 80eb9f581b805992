import type { LibraryKind } from "@mantel/contract/libraries";
import BookOpen from "lucide-react-native/icons/book-open";
import Search from "lucide-react-native/icons/search";
import { useMemo, useState, type ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { useItemPages, useLibraries, useSearch } from "../../data/use-items";
import { CardRow } from "../../items/cards/card-row";
import { RowsSkeleton } from "../../items/cards/card-skeletons";
import { ItemCard } from "../../items/cards/item-card";
import { ItemRow } from "../../items/cards/item-row";
import { PagedList } from "../../items/cards/paged-list";
import { LIBRARY_KIND_LABELS } from "../../items/kinds";
import { getKindTabs } from "../../items/library-navigation";
import { NoSearchResults } from "../../items/states/library-empty-state";
import { ChipRow, RadioChips } from "../../ui/chip";
import { Columns } from "../../ui/columns";
import { useLayout } from "../../ui/layout";
import { Screen, ScreenHeader, ScreenScrollView } from "../../ui/screen";
import { SearchField, useSearchQuery } from "../../ui/search-field";
import { SectionHeader } from "../../ui/section-header";
import { EmptyState } from "../../ui/state-view";
import { spacing } from "../../ui/tokens";
import { groupSearchResults, type SearchSection } from "./search-sections";
import { TopResult } from "./top-result";

const SKELETON = <RowsSkeleton width={52} height={52} />;

export function SearchScreen(): ReactNode {
  const [typedText, setTypedText] = useState("");
  const [libraryKind, setLibraryKind] = useState<LibraryKind | null>(null);
  const searchText = useSearchQuery(typedText);
  const { formFactor } = useLayout();
  const kindTabs = getKindTabs(useLibraries().data ?? []);

  function cancelSearch(): void {
    setTypedText("");
    setLibraryKind(null);
    Keyboard.dismiss();
  }

  function renderResults(): ReactNode {
    if (!searchText) {
      return (
        <ScreenScrollView keyboardDismissMode="on-drag">
          <EmptyState
            icon={Search}
            secondaryIcon={BookOpen}
            title="Find anything"
            message="Search every library by title, artist, author or series."
          />
        </ScreenScrollView>
      );
    }
    if (libraryKind) return <KindResults key={libraryKind} text={searchText} libraryKind={libraryKind} />;
    return <AllResults searchText={searchText} onSelectKind={setLibraryKind} />;
  }

  return (
    <Screen>
      {formFactor === "tablet" && <ScreenHeader title="Search" />}
      <SearchField
        label="Search your library"
        value={typedText}
        onChange={setTypedText}
        onCancel={typedText ? cancelSearch : undefined}
      />
      {kindTabs.length > 1 && (
        <ChipRow>
          <RadioChips
            options={[{ value: null, label: "All" }, ...kindTabs]}
            value={libraryKind}
            onChange={setLibraryKind}
          />
        </ChipRow>
      )}
      {renderResults()}
    </Screen>
  );
}

function KindResults({ text, libraryKind }: { text: string; libraryKind: LibraryKind }): ReactNode {
  return (
    <PagedList
      hasColumns
      query={useItemPages({ q: text, libraryKind })}
      subject="the results"
      skeleton={SKELETON}
      emptyState={<NoSearchResults searchText={text} />}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <ItemRow item={item} highlight={text} />}
    />
  );
}

interface AllResultsProps {
  searchText: string;
  onSelectKind: (libraryKind: LibraryKind) => void;
}

function AllResults({ searchText, onSelectKind }: AllResultsProps): ReactNode {
  const search = useSearch(searchText);
  // After a failure, `data` still holds the results of the previous text.
  const results = search.error ? undefined : search.data;
  const sections = useMemo(() => results && groupSearchResults(results), [results]);
  const topItem = results?.[0]?.items[0];
  return (
    <PagedList
      query={{ ...search, data: sections }}
      subject="the results"
      skeleton={SKELETON}
      emptyState={<NoSearchResults searchText={searchText} />}
      ListHeaderComponent={topItem && <TopResult item={topItem} />}
      keyExtractor={({ libraryKind }) => libraryKind}
      renderItem={({ item: section }) => (
        <ResultSection
          section={section}
          searchText={searchText}
          onSeeAll={() => onSelectKind(section.libraryKind)}
        />
      )}
    />
  );
}

interface ResultSectionProps {
  section: SearchSection;
  searchText: string;
  onSeeAll: () => void;
}

function ResultSection({ section, searchText, onSeeAll }: ResultSectionProps): ReactNode {
  const title = LIBRARY_KIND_LABELS[section.libraryKind];
  return (
    <View style={section.rowItems.length > 0 && styles.section}>
      {section.cardItems.length > 0 ? (
        <CardRow
          title={title}
          entries={section.cardItems}
          shape={section.cardShape}
          renderCard={(item, width) => <ItemCard item={item} width={width} />}
          onSeeAll={onSeeAll}
        />
      ) : (
        <SectionHeader title={title} onPress={onSeeAll} />
      )}
      <Columns>
        {section.rowItems.map((item) => (
          <ItemRow key={item.id} item={item} highlight={searchText} />
        ))}
      </Columns>
    </View>
  );
}

const styles = StyleSheet.create({ section: { paddingBottom: spacing.sm } });
