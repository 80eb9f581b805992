import { EncodedPacketSink, FilePathSource, Input, Logging, LogLevel, MP4, QTFF } from "mediabunny";

// It would warn on the console about codecs that it can't decode, which doesn't matter for an index.
Logging.level = LogLevel.Silent;

/** The first video track's sync sample times, in milliseconds, read from the sample tables alone. */
export async function readMp4Keyframes(filePath: string): Promise<number[]> {
  const input = new Input({ source: new FilePathSource(filePath), formats: [MP4, QTFF] });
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
