/** Timestamps of MPEG streams (ISO/IEC 13818-1) have 33 bits at 90 kHz, so they wrap after 26.5 hours. */
const TICKS_PER_SECOND = 90_000;
export const CLOCK_PERIOD_SECONDS = 2 ** 33 / TICKS_PER_SECOND;

const SYNC_BYTE = 0x47;
const TRANSPORT_PACKET_BYTES = 188;
/** M2TS adds 4 bytes to each packet, and error correction 16. */
const TRANSPORT_PACKET_STRIDES = [TRANSPORT_PACKET_BYTES, 192, 204];
const PES_HEADER_BYTES = 19;
const PACK_START_CODE = Buffer.from([0, 0, 1, 0xba]);
const PACK_HEADER_BYTES = 12;

export interface TimedPacket {
  /** In the file. */
  offset: number;
  seconds: number;
  /** The reference stream's timestamps increase in file order; those of other streams are only near them. */
  isReference: boolean;
}

/** `bytes` start at `fileOffset`, which may be inside a packet. */
export type PacketParser = (bytes: Buffer, fileOffset: number) => TimedPacket[];

/** The shorter way around the clock, so a wrap is no jump. */
export function getElapsedSeconds(from: TimedPacket, to: TimedPacket): number {
  const difference = to.seconds - from.seconds;
  return difference - Math.round(difference / CLOCK_PERIOD_SECONDS) * CLOCK_PERIOD_SECONDS;
}

/** Groups of 3, 15 and 15 bits, each followed by a marker bit. */
function readTimestamp(bytes: Buffer, offset: number): number {
  const high = (bytes.readUInt8(offset) >> 1) & 7;
  const middle = bytes.readUInt16BE(offset + 1) >> 1;
  return (high * 2 ** 30 + middle * 2 ** 15 + (bytes.readUInt16BE(offset + 3) >> 1)) / TICKS_PER_SECOND;
}

/** The audio or video PES packet that starts in a transport packet. Its decode time is preferred. */
function readPesStart(packet: Buffer): { seconds: number; isVideo: boolean } | undefined {
  const start = packet.readUInt8(3) & 0x20 ? 5 + packet.readUInt8(4) : 4;
  if (start + PES_HEADER_BYTES > packet.length || packet.readUIntBE(start, 3) !== 1) return undefined;
  const streamId = packet.readUInt8(start + 3);
  const timestampFlags = packet.readUInt8(start + 7) >> 6;
  if (timestampFlags < 2) return undefined;
  const seconds = readTimestamp(packet, start + (timestampFlags === 3 ? 14 : 9));
  return { seconds, isVideo: streamId >> 4 === 0xe };
}

/** For MPEG-TS. The reference is the video with `videoPid`, or without it any video. */
export function createTransportStreamParser(videoPid: number | undefined): PacketParser {
  return (bytes, fileOffset) => {
    const packets: TimedPacket[] = [];
    const isPacketStart = (offset: number): boolean =>
      TRANSPORT_PACKET_STRIDES.some((stride) =>
        [stride, 2 * stride].every((distance) => (bytes[offset + distance] ?? SYNC_BYTE) === SYNC_BYTE),
      );
    let offset = bytes.indexOf(SYNC_BYTE);
    while (offset >= 0 && offset + TRANSPORT_PACKET_BYTES <= bytes.length) {
      const isPacket = isPacketStart(offset);
      const header = bytes.readUInt16BE(offset + 1);
      // The first bit marks a reception error, and the second the start of a PES packet.
      const isIntactStart = isPacket && header >> 14 === 1;
      const pes = isIntactStart && readPesStart(bytes.subarray(offset, offset + TRANSPORT_PACKET_BYTES));
      if (pes) {
        const isReference = pes.isVideo && (videoPid === undefined || videoPid === (header & 0x1fff));
        packets.push({ offset: fileOffset + offset, seconds: pes.seconds, isReference });
      }
      offset = bytes.indexOf(SYNC_BYTE, offset + (isPacket ? TRANSPORT_PACKET_BYTES : 1));
    }
    return packets;
  };
}

/** Undefined unless the marker bits of an MPEG-2 or MPEG-1 pack header are set. */
function readSystemClock(bytes: Buffer, offset: number): number | undefined {
  const field = BigInt(bytes.readUIntBE(offset, 5));
  if ((field & 0xf1_0001_0001n) === 0x21_0001_0001n) return readTimestamp(bytes, offset);
  if ((field & 0xc4_0004_0004n) !== 0x44_0004_0004n) return undefined;
  const ticks =
    (((field >> 35n) & 7n) << 30n) | (((field >> 19n) & 0x7fffn) << 15n) | ((field >> 3n) & 0x7fffn);
  return Number(ticks) / TICKS_PER_SECOND;
}

/** For MPEG-PS. The reference is the system clock in each pack's header. */
export const parseProgramStream: PacketParser = (bytes, fileOffset) => {
  const packets: TimedPacket[] = [];
  let offset = bytes.indexOf(PACK_START_CODE);
  while (offset >= 0 && offset + PACK_HEADER_BYTES <= bytes.length) {
    const seconds = readSystemClock(bytes, offset + PACK_START_CODE.length);
    if (seconds !== undefined) packets.push({ offset: fileOffset + offset, seconds, isReference: true });
    offset = bytes.indexOf(PACK_START_CODE, offset + PACK_HEADER_BYTES);
  }
  return packets;
};
