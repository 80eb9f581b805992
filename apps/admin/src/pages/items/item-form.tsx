import { zodResolver } from "@hookform/resolvers/zod";
import { itemEditRequestSchema, type ItemEditRequest, type ManagedItem } from "@mantel/contract/management";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { sendRequest } from "../../api/client";
import { TextArea, TextField } from "../../ui/fields";
import { bindField, Form } from "../../ui/form";

const { title, year, overview, genres } = itemEditRequestSchema.shape;

/** Every control holds text, and an empty one clears its field. */
const formSchema = z.object({
  title,
  year: z
    .string()
    .transform((text): number | null | undefined => (text.trim() === "" ? null : Number(text) || 0))
    .pipe(year),
  overview: z
    .string()
    .transform((text): string | null | undefined => text.trim() || null)
    .pipe(overview),
  genres: z
    .string()
    .transform((text): string[] | null | undefined => text.split(",").filter((genre) => genre.trim()))
    .pipe(genres),
});

export function ItemForm({ item }: { item: ManagedItem }): ReactNode {
  const form = useForm({
    resolver: zodResolver(formSchema),
    values: {
      title: item.title,
      year: String(item.year ?? ""),
      overview: item.overview ?? "",
      genres: item.genres.join(", "),
    },
  });
  const { errors, dirtyFields } = form.formState;

  // An unchanged field isn't sent, so that it keeps following the item's files.
  function saveChanges(values: ItemEditRequest): Promise<unknown> {
    const changes = Object.entries(values).filter(([name]) => dirtyFields[name as keyof ItemEditRequest]);
    return changes.length > 0
      ? sendRequest("PATCH", `/api/admin/items/${item.id}`, Object.fromEntries(changes))
      : Promise.resolve();
  }

  return (
    <Form form={form} submitLabel="Save" onSubmit={saveChanges}>
      <TextField label="Title" {...bindField(form, "title")} />
      <TextField label="Year" inputMode="numeric" {...bindField(form, "year")} />
      <TextField
        label="Genres"
        hint="Separate them with commas."
        error={errors.genres && { message: "Use at most 20 short genres" }}
        {...form.register("genres")}
      />
      <TextArea label="Overview" {...bindField(form, "overview")} />
    </Form>
  );
}
