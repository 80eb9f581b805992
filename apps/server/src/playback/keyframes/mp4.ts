import { CustomSource, EncodedPacketSink, Input, Logging, LogLevel, MP4, QTFF } from "mediabunny";
import { withMediaFile, type OpenFile } from "../../storage/open-file";

// It would warn on the console about codecs that it can't decode, which doesn't matter for an index.
Logging.level = LogLevel.Silent;

async function readSyncSampleTimes(file: OpenFile): Promise<number[]> {
  const source = new CustomSource({
    getSize: async () => (await file.readStats()).size,
    read: (start, end) => file.readBytes(start, end - start),
  });
  const input = new Input({ source, formats: [MP4, QTFF] });
  try {
    const [track] = await input.getVideoTracks();
    if (!track) return [];
    const packets = new EncodedPacketSink(track);
    const options = { metadataOnly: true };
    const timesMs: number[] = [];
    let packet = await packets.getFirstPacket(options);
    while (packet) {
      timesMs.push(packet.timestamp * 1000);
      packet = await packets.getNextKeyPacket(packet, options);
    }
    return timesMs;
  } finally {
    input.dispose();
  }
}

/** The first video track's sync sample times, in milliseconds, read from the sample tables alone. */
export function readMp4Keyframes(filePath: string): Promise<number[]> {
  return withMediaFile(filePath, readSyncSampleTimes);
}
