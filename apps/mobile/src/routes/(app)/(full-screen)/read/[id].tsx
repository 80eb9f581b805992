import { ReaderScreen } from "../../../../features/reader/reader-screen";
import { createRoute } from "../../../../shell/create-route";

function parseInteger(parameter = ""): number | undefined {
  return /^\d+$/.test(parameter) ? Number(parameter) : undefined;
}

type Params = { id: string; fromStart?: string; chapterIndex?: string; audioPositionMs?: string };

export default createRoute<Params>(({ id, fromStart, chapterIndex, audioPositionMs }) => (
  <ReaderScreen
    itemId={id}
    fromStart={fromStart === "true"}
    chapterIndex={parseInteger(chapterIndex)}
    audioPositionMs={parseInteger(audioPositionMs)}
  />
));
