import type { ItemKind } from "@mantel/contract/items";
import { type Suggestion } from "@mantel/contract/plugins";
import type { ReactNode } from "react";
import { getSuggestions } from "../../api/requests";
import { useQuery } from "../../data/use-query";
import { joinMetadataFields } from "../../items/item-text";
import { useDebouncedValue } from "../../ui/debounced-value";
import { ListGroup, RadioRow } from "../../ui/list";
import { MAXIMUM_QUERY_LENGTH } from "../../ui/search-field";

/** Each search reaches another application, so it waits for a pause in typing. */
const SEARCH_DELAY_MS = 400;
const MINIMUM_QUERY_LENGTH = 2;
const VISIBLE_SUGGESTION_COUNT = 4;

/** A movie's file states its year, which tells a remake from the original when the request is fulfilled. */
export function formatRequestTitle({ title, year }: Suggestion, kind: ItemKind): string {
  return kind === "movie" && year ? `${title} (${year})` : title;
}

function useSuggestions(kind: ItemKind, typedTitle: string): Suggestion[] {
  const q = useDebouncedValue(typedTitle.trim().slice(0, MAXIMUM_QUERY_LENGTH), SEARCH_DELAY_MS);
  const endpoint = q.length >= MINIMUM_QUERY_LENGTH ? getSuggestions(kind, q) : null;
  return useQuery(endpoint, { isPersisted: false }).data ?? [];
}

interface SuggestionsProps {
  kind: ItemKind;
  typedTitle: string;
  selected: Suggestion | null;
  onSelect: (suggestion: Suggestion | null) => void;
}

/** Titles that the server can download. Draws nothing when there are none, as free text works too. */
export function Suggestions({ kind, typedTitle, selected, onSelect }: SuggestionsProps): ReactNode {
  const matches = useSuggestions(kind, selected ? "" : typedTitle);
  const suggestions = selected ? [selected] : matches.slice(0, VISIBLE_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;
  return (
    <ListGroup title={selected ? "Downloads once approved" : "Is it one of these?"} isTranslucent>
      {suggestions.map((suggestion) => (
        <RadioRow
          key={`${suggestion.pluginId} ${suggestion.candidateId}`}
          isSelected={suggestion === selected}
          title={suggestion.title}
          subtitle={
            joinMetadataFields(suggestion.year && String(suggestion.year), suggestion.creator) || undefined
          }
          onPress={() => onSelect(selected ? null : suggestion)}
        />
      ))}
    </ListGroup>
  );
}
