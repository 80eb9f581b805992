import type { ChapterPair } from "@mantel/contract/editions";
import type { Chapter } from "@mantel/contract/items";
import type { ReactNode } from "react";
import { EmptyRow } from "../../ui/row";

const UNPAIRED_LABEL = "Not paired";

interface PairEditorProps {
  textChapters: Chapter[];
  audioChapters: Chapter[];
  pairs: ChapterPair[];
  isEditable: boolean;
  onChange: (pairs: ChapterPair[]) => void;
}

export function PairEditor({
  textChapters,
  audioChapters,
  pairs,
  isEditable,
  onChange,
}: PairEditorProps): ReactNode {
  if (textChapters.length === 0 || audioChapters.length === 0) {
    return (
      <EmptyRow>
        One edition has no chapters, so the position is carried over by the fraction of the whole book.
      </EmptyRow>
    );
  }

  function changePair(textChapterIndex: number, selectedValue: string): void {
    const otherPairs = pairs.filter((pair) => pair.textChapterIndex !== textChapterIndex);
    const newPairs =
      selectedValue === "" ? [] : [{ textChapterIndex, audioChapterIndex: Number(selectedValue) }];
    onChange(
      [...otherPairs, ...newPairs].sort((left, right) => left.textChapterIndex - right.textChapterIndex),
    );
  }

  const pairedChapters = new Map(
    pairs.map((pair) => [pair.textChapterIndex, audioChapters[pair.audioChapterIndex]]),
  );
  const options = audioChapters.map(({ index, title }) => (
    <option key={index} value={index}>
      {title}
    </option>
  ));
  return (
    <div className="card">
      <div className="row pair overline">
        <span>Ebook</span>
        <span>Audiobook</span>
      </div>
      {textChapters.map(({ index, title }) => (
        <label key={index} className="row pair">
          <span>{title}</span>
          {isEditable ? (
            <select
              value={pairedChapters.get(index)?.index ?? ""}
              onChange={(event) => changePair(index, event.target.value)}
            >
              <option value="">{UNPAIRED_LABEL}</option>
              {options}
            </select>
          ) : (
            <span className="secondary">{pairedChapters.get(index)?.title ?? UNPAIRED_LABEL}</span>
          )}
        </label>
      ))}
    </div>
  );
}
