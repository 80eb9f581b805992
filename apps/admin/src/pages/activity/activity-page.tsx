import type { ActivePlayback, StorageUse } from "@mantel/contract/management";
import type { PlaybackMode } from "@mantel/contract/playback";
import type { ReactNode } from "react";
import { useQuery } from "../../api/queries";
import { Cover } from "../../ui/cover";
import { formatBytes, joinFacts } from "../../ui/format";
import { Loaded, LoadedList } from "../../ui/loaded";
import { Page, Section } from "../../ui/page";
import { EmptyRow, Row, Status, type Tone } from "../../ui/row";

const REFRESH_INTERVAL_MS = 3000;
const MODES: Record<PlaybackMode, { label: string; tone: Tone }> = {
  direct: { label: "Direct", tone: "success" },
  remux: { label: "Remux", tone: "info" },
  transcode: { label: "Transcode", tone: "accent" },
};

function PlaybackRow({ playback }: { playback: ActivePlayback }): ReactNode {
  const { item, username, deviceName, percent, mode, reason } = playback;
  const detail = (
    <>
      <Status tone={MODES[mode].tone}>
        {joinFacts([MODES[mode].label, reason ?? "The original file, unchanged"])}
      </Status>
      {percent !== null && <progress aria-label="Position" value={percent} max={100} />}
    </>
  );
  return (
    <Row
      leading={<Cover item={item} />}
      title={joinFacts([item.seriesTitle, item.title])}
      subtitle={joinFacts([username, deviceName])}
      detail={detail}
    />
  );
}

function Storage({ storage, disk }: StorageUse): ReactNode {
  return (
    <ul className="card">
      <Row
        title={`${formatBytes(disk.freeBytes)} free of ${formatBytes(disk.totalBytes)}`}
        subtitle="On the disk of the data folder"
        detail={
          <progress aria-label="Disk use" value={disk.totalBytes - disk.freeBytes} max={disk.totalBytes} />
        }
      />
      {storage.map(({ name, sizeBytes }) => (
        <Row key={name} title={name}>
          <span className="secondary">{formatBytes(sizeBytes)}</span>
        </Row>
      ))}
    </ul>
  );
}

export function ActivityPage(): ReactNode {
  const playbacks = useQuery<ActivePlayback[]>("/api/admin/playbacks", {
    refreshInterval: REFRESH_INTERVAL_MS,
  });
  const storage = useQuery<StorageUse>("/api/admin/storage", { revalidateOnFocus: false });
  return (
    <Page title="Activity">
      <Section title="Playing now">
        <LoadedList
          query={playbacks}
          skeleton="line"
          empty={<EmptyRow>Nobody is playing anything.</EmptyRow>}
        >
          {(playback) => <PlaybackRow key={playback.id} playback={playback} />}
        </LoadedList>
      </Section>
      <Section title="Storage">
        <Loaded query={storage}>{(data) => <Storage {...data} />}</Loaded>
      </Section>
    </Page>
  );
}
