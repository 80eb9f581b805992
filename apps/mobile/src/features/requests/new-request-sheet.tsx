import { zodResolver } from "@hookform/resolvers/zod";
import type { ItemKind } from "@mantel/contract/items";
import type { Suggestion } from "@mantel/contract/plugins";
import { newRequestSchema, type NewRequest } from "@mantel/contract/requests";
import { atom, useAtomValue } from "jotai";
import { useEffect, useState, type ReactNode } from "react";
import { useController, useForm } from "react-hook-form";
import { getErrorMessage } from "../../api/errors";
import { activeStoresAtom } from "../../data/session";
import { useRequestActions } from "../../data/use-requests";
import { Button } from "../../ui/button";
import { goBack } from "../../ui/navigation";
import { Sheet } from "../../ui/sheet";
import { FieldError, FormField } from "../../ui/text-field";
import { useToast } from "../../ui/toast";
import { LinkedItems } from "./linked-items";
import { OptionField } from "./option-field";
import { getRequestKindLabel, REQUEST_KINDS } from "./request-text";
import { formatRequestTitle, Suggestions } from "./suggestions";
import { useOwnedItems } from "./use-owned-items";

const KIND_OPTIONS = REQUEST_KINDS.map((value) => ({ value, label: getRequestKindLabel(value) }));
const EMPTY_REQUEST: NewRequest = { title: "", kind: "movie", note: "" };

/** What was typed and not sent, so that dismissing the sheet loses nothing. It starts empty for each account. */
const draftAtom = atom((get) => {
  get(activeStoresAtom);
  return { values: EMPTY_REQUEST };
});

export function NewRequestSheet(): ReactNode {
  const draft = useAtomValue(draftAtom);
  const { createRequest } = useRequestActions();
  const showToast = useToast();
  const form = useForm<NewRequest>({ resolver: zodResolver(newRequestSchema), defaultValues: draft.values });
  const { field: title } = useController({ control: form.control, name: "title" });
  const { field: kind } = useController({ control: form.control, name: "kind" });
  const { field: note } = useController({ control: form.control, name: "note" });
  const { errors, isSubmitting } = form.formState;
  const ownedItems = useOwnedItems(title.value);
  const [choice, setChoice] = useState<{ suggestion: Suggestion; kind: ItemKind } | null>(null);
  // Editing the title or the kind returns to free text.
  const isChoiceCurrent =
    choice?.kind === kind.value && formatRequestTitle(choice.suggestion, choice.kind) === title.value;
  const suggestion = isChoiceCurrent ? choice.suggestion : null;

  function selectSuggestion(selected: Suggestion | null): void {
    setChoice(selected && { suggestion: selected, kind: kind.value });
    if (selected) title.onChange(formatRequestTitle(selected, kind.value));
  }
  useEffect(() => {
    draft.values = { title: title.value, kind: kind.value, note: note.value };
  }, [draft, title.value, kind.value, note.value]);

  async function sendRequest(request: NewRequest): Promise<void> {
    try {
      await createRequest({ ...request, suggestion });
      draft.values = EMPTY_REQUEST;
      goBack();
      showToast({ message: "Request sent" });
    } catch (error) {
      form.setError("root", { message: getErrorMessage(error) });
    }
  }

  return (
    <Sheet
      title="New request"
      footer={
        <>
          <FieldError message={errors.root?.message} />
          <Button
            label="Send request"
            isLoading={isSubmitting}
            onPress={() => void form.handleSubmit(sendRequest)()}
          />
        </>
      }
    >
      <FormField control={form.control} name="title" label="Title" autoFocus autoCapitalize="words" />
      <LinkedItems title="Already in your library" items={ownedItems} />
      <Suggestions
        kind={kind.value}
        typedTitle={title.value}
        selected={suggestion}
        onSelect={selectSuggestion}
      />
      <OptionField label="Kind" options={KIND_OPTIONS} value={kind.value} onChange={kind.onChange} />
      <FormField control={form.control} name="note" label="Note (optional)" multiline />
    </Sheet>
  );
}
