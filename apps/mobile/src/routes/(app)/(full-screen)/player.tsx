import type { ReactNode } from "react";
import { AudioPlayerScreen } from "../../../features/audio/audio-player-screen";
import { ReadFromHere } from "../../../features/audio/read-from-here";

export default function PlayerRoute(): ReactNode {
  return <AudioPlayerScreen renderBookAction={({ item }) => <ReadFromHere audiobook={item} />} />;
}
