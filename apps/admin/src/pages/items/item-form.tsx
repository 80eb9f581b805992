import { zodResolver } from "@hookform/resolvers/zod";
import { itemEditRequestSchema, type ItemEditRequest, type ManagedItem } from "@mantel/contract/management";
import {
  mapMetadataFields,
  METADATA_FIELD_NAMES,
  METADATA_FIELDS,
  type MetadataField,
  type MetadataFieldName,
} from "@mantel/contract/metadata-fields";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { sendRequest } from "../../api/client";
import { TextArea, TextField } from "../../ui/fields";
import { bindField, Form } from "../../ui/form";

/** Every control holds text. */
type FormValues = Record<MetadataFieldName, string>;

function formatValue(value: ManagedItem[MetadataFieldName]): string {
  return Array.isArray(value) ? value.join(", ") : String(value ?? "");
}

/** An empty `text` clears a field that isn't required. */
function parseValue(field: MetadataField, text: string): unknown {
  if (field.type === "list") return text.split(",").filter((entry) => entry.trim());
  if (text.trim() === "" && !field.isRequired) return null;
  // A text that isn't a number becomes one below the range, so that the message names the range.
  if (field.type === "integer") return Number.isNaN(Number(text)) ? field.minimum - 1 : Number(text);
  return text;
}

const formSchema = z
  .custom<FormValues>()
  .transform((values) => mapMetadataFields<ItemEditRequest>((field, name) => parseValue(field, values[name])))
  .pipe(itemEditRequestSchema);

type MetadataControlProps = { field: MetadataField } & ReturnType<typeof bindField>;

function MetadataControl({ field, error, ...inputProps }: MetadataControlProps): ReactNode {
  const { label } = field;
  switch (field.type) {
    case "text":
      return <TextField label={label} error={error} {...inputProps} />;
    case "paragraphs":
      return <TextArea label={label} error={error} {...inputProps} />;
    case "integer":
      return <TextField label={label} inputMode="numeric" error={error} {...inputProps} />;
    case "list":
      return (
        <TextField
          label={label}
          hint="Separate them with commas."
          error={error && { message: `Use at most ${field.maximumCount} short ${label.toLowerCase()}` }}
          {...inputProps}
        />
      );
  }
}

export function ItemForm({ item }: { item: ManagedItem }): ReactNode {
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: mapMetadataFields<FormValues>((_field, name) => formatValue(item[name])),
  });
  const { dirtyFields } = form.formState;

  // An unchanged field isn't sent, so that it keeps following the item's files.
  function saveChanges(values: ItemEditRequest): Promise<unknown> {
    const changes = METADATA_FIELD_NAMES.filter((name) => dirtyFields[name]).map((name) => [
      name,
      values[name],
    ]);
    return changes.length > 0
      ? sendRequest("PATCH", `/api/admin/items/${item.id}`, Object.fromEntries(changes))
      : Promise.resolve();
  }

  return (
    <Form form={form} submitLabel="Save" onSubmit={saveChanges}>
      {METADATA_FIELD_NAMES.map((name) => (
        <MetadataControl key={name} field={METADATA_FIELDS[name]} {...bindField(form, name)} />
      ))}
    </Form>
  );
}
