import type { ChapterPair, EditionLink, LinkMode } from "@mantel/contract/editions";
import type { ItemDetail } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { useQuery } from "../../api/queries";
import { Dialog } from "../../ui/dialog";
import { Choice, Switch } from "../../ui/fields";
import { Form } from "../../ui/form";
import { Loaded } from "../../ui/loaded";
import { PairEditor } from "./pair-editor";

const MODE_OPTIONS: { value: LinkMode; label: string }[] = [
  { value: "shared", label: "One shared position" },
  { value: "separate", label: "Separate positions" },
];

interface FormValues {
  linkMode: LinkMode;
  hasManualPairs: boolean;
  chapterPairs: ChapterPair[];
}

export function EditionDialog({ link, onClose }: { link: EditionLink; onClose: () => void }): ReactNode {
  const { ebookId, audiobookId } = link;
  const ebookQuery = useQuery<ItemDetail>(`/api/items/${ebookId}`);
  const audiobookQuery = useQuery<ItemDetail>(`/api/items/${audiobookId}`);
  const form = useForm<FormValues>({ defaultValues: link });
  const values = form.watch();

  function saveLink({ linkMode, hasManualPairs, chapterPairs }: FormValues): Promise<unknown> {
    return sendRequest("PUT", "/api/admin/edition-links", {
      ebookId,
      audiobookId,
      linkMode,
      chapterPairs: hasManualPairs ? chapterPairs : null,
    });
  }

  return (
    <Dialog title={link.ebookTitle} onClose={onClose}>
      <Form form={form} submitLabel="Save" onSubmit={saveLink} onSuccess={onClose}>
        <Choice
          label="Progress"
          options={MODE_OPTIONS}
          value={values.linkMode}
          onChange={(linkMode) => form.setValue("linkMode", linkMode)}
        />
        <Switch
          label="Pair chapters by hand"
          hint="Choose the track at which each chapter starts."
          {...form.register("hasManualPairs")}
        />
        <Loaded query={ebookQuery}>
          {(ebook) => (
            <Loaded query={audiobookQuery}>
              {(audiobook) => (
                <PairEditor
                  textChapters={ebook.chapters}
                  audioChapters={audiobook.chapters}
                  pairs={values.chapterPairs}
                  isEditable={values.hasManualPairs}
                  onChange={(pairs) => form.setValue("chapterPairs", pairs)}
                />
              )}
            </Loaded>
          )}
        </Loaded>
      </Form>
    </Dialog>
  );
}
