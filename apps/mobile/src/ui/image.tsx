import { Image as ExpoImage, type ImageProps } from "expo-image";
import type { ReactNode } from "react";
import { usePlatform } from "../platform/context";
import { getCanvasScale } from "./canvas-scale";

/** expo-image downscales to the view's frame and ignores transforms, which would halve the resolution on Apple TV. */
export function Image(props: ImageProps): ReactNode {
  return <ExpoImage allowDownscaling={getCanvasScale(usePlatform().isTelevision) <= 1} {...props} />;
}
