import type { VideoStream } from "./media-streams";

/** An ffmpeg filter chain from HDR to 8-bit BT.709. It states the input's colours, which a frame may lack. */
export function createToneMapFilter(hdrFormat: NonNullable<VideoStream["hdrFormat"]>): string {
  const transfer = hdrFormat === "hlg" ? "arib-std-b67" : "smpte2084";
  return [
    // The colours of Dolby Vision without a base layer can't be recovered, so its stills are grey.
    ...(hdrFormat === "dolby-vision" ? ["hue=s=0"] : []),
    `setparams=color_primaries=bt2020:color_trc=${transfer}:colorspace=bt2020nc`,
    "zscale=transfer=linear:npl=100",
    "format=gbrpf32le",
    "zscale=primaries=bt709",
    "tonemap=hable:desat=0",
    "zscale=transfer=bt709:matrix=bt709:range=tv",
    "format=yuv420p",
  ].join(",");
}
