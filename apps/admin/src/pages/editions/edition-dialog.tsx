import type { ChapterPair, EditionLink, LinkMode } from "@mantel/contract/editions";
import type { Chapter, ItemDetail } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { useForm } from "react-hook-form";
import { sendRequest } from "../../api/client";
import { useQuery } from "../../api/queries";
import { Dialog } from "../../ui/dialog";
import { Choice, Switch } from "../../ui/fields";
import { Form } from "../../ui/form";

const MODE_OPTIONS: { value: LinkMode; label: string }[] = [
  { value: "shared", label: "One shared position" },
  { value: "separate", label: "Separate positions" },
];

interface FormValues {
  linkMode: LinkMode;
  hasManualPairs: boolean;
  chapterPairs: ChapterPair[];
}

interface PairEditorProps {
  textChapters: Chapter[];
  audioChapters: Chapter[];
  pairs: ChapterPair[];
  isDisabled: boolean;
  onChange: (pairs: ChapterPair[]) => void;
}

function PairEditor({
  textChapters,
  audioChapters,
  pairs,
  isDisabled,
  onChange,
}: PairEditorProps): ReactNode {
  function changePair(textChapterIndex: number, selectedValue: string): void {
    const otherPairs = pairs.filter((pair) => pair.textChapterIndex !== textChapterIndex);
    const newPairs =
      selectedValue === "" ? [] : [{ textChapterIndex, audioChapterIndex: Number(selectedValue) }];
    onChange(
      [...otherPairs, ...newPairs].sort((left, right) => left.textChapterIndex - right.textChapterIndex),
    );
  }

  if (textChapters.length === 0 || audioChapters.length === 0) {
    return (
      <p className="hint">
        One edition has no chapters, so the position is carried over by the fraction of the whole book.
      </p>
    );
  }
  return (
    <div className="card">
      {textChapters.map(({ index, title }) => (
        <label key={index} className="row pair">
          <span>{title}</span>
          <select
            disabled={isDisabled}
            value={pairs.find((pair) => pair.textChapterIndex === index)?.audioChapterIndex ?? ""}
            onChange={(event) => changePair(index, event.target.value)}
          >
            <option value="">Not paired</option>
            {audioChapters.map((chapter) => (
              <option key={chapter.index} value={chapter.index}>
                {chapter.title}
              </option>
            ))}
          </select>
        </label>
      ))}
    </div>
  );
}

export function EditionDialog({ link, onClose }: { link: EditionLink; onClose: () => void }): ReactNode {
  const { ebookId, audiobookId } = link;
  const textChapters = useQuery<ItemDetail>(`/api/items/${ebookId}`).data?.chapters;
  const audioChapters = useQuery<ItemDetail>(`/api/items/${audiobookId}`).data?.chapters;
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
        {textChapters && audioChapters && (
          <PairEditor
            {...{ textChapters, audioChapters }}
            pairs={values.chapterPairs}
            isDisabled={!values.hasManualPairs}
            onChange={(pairs) => form.setValue("chapterPairs", pairs)}
          />
        )}
      </Form>
    </Dialog>
  );
}
