import { runMediaTool } from "../../formats/ffmpeg";

export interface VideoEncoder {
  name: string;
  /** Before the inputs. */
  globalArguments: string[];
  /** The end of the filter chain, which hands frames to the encoder. */
  outputFilter: string;
  createArguments: (maxBitrate: number) => string[];
}

export const SOFTWARE_ENCODER: VideoEncoder = {
  name: "libx264",
  globalArguments: [],
  outputFilter: "format=yuv420p",
  createArguments: () => ["-preset", "veryfast", "-crf", "22", "-sc_threshold", "0", "-forced-idr", "1"],
};

function createAverageBitrateArguments(maxBitrate: number): string[] {
  return ["-b:v", String(Math.round(maxBitrate * 0.75))];
}

const HARDWARE_ENCODERS: VideoEncoder[] = [
  {
    name: "h264_nvenc",
    globalArguments: [],
    outputFilter: "format=yuv420p",
    createArguments: (maxBitrate) => [
      ...createAverageBitrateArguments(maxBitrate),
      ...["-forced-idr", "1", "-no-scenecut", "1"],
    ],
  },
  {
    name: "h264_qsv",
    globalArguments: [],
    outputFilter: "format=nv12",
    createArguments: (maxBitrate) => [...createAverageBitrateArguments(maxBitrate), "-forced_idr", "1"],
  },
  {
    name: "h264_vaapi",
    globalArguments: ["-vaapi_device", "/dev/dri/renderD128"],
    outputFilter: "format=nv12,hwupload",
    createArguments: createAverageBitrateArguments,
  },
  {
    name: "h264_videotoolbox",
    globalArguments: [],
    outputFilter: "format=yuv420p",
    createArguments: createAverageBitrateArguments,
  },
];

async function passesTrialEncode(encoder: VideoEncoder): Promise<boolean> {
  const trial = runMediaTool("ffmpeg", [
    ...encoder.globalArguments,
    ...["-nostdin", "-f", "lavfi", "-i", "color=size=640x360:duration=0.2", "-vf", encoder.outputFilter],
    ...["-c:v", encoder.name, ...encoder.createArguments(1_000_000)],
    ...["-profile:v", "high", "-level:v", "41", "-f", "null", "-"],
  ]);
  return trial.then(
    () => true,
    () => false,
  );
}

/** The first hardware encoder that really encodes on this machine, or libx264. */
export async function detectVideoEncoder(): Promise<VideoEncoder> {
  const results = await Promise.all(HARDWARE_ENCODERS.map(passesTrialEncode));
  return HARDWARE_ENCODERS[results.indexOf(true)] ?? SOFTWARE_ENCODER;
}
