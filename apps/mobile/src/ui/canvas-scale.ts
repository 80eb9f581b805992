import { Dimensions, PixelRatio } from "react-native";

/** Android TV's width in points. Apple TV reports 1920. */
export const TELEVISION_CANVAS_WIDTH = 960;

/** The factor by which a transform enlarges the layout: 2 on Apple TV, and 1 on other devices. */
export function getCanvasScale(isTelevision: boolean): number {
  return isTelevision ? Dimensions.get("window").width / TELEVISION_CANVAS_WIDTH : 1;
}

/** The display's pixels per layout point. `PixelRatio` alone ignores the canvas's transform. */
export function getPixelsPerPoint(isTelevision: boolean): number {
  return PixelRatio.get() * getCanvasScale(isTelevision);
}
