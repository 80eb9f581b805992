export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface Device {
  label: string;
  formFactor: "phone" | "tablet" | "tv";
  /** Points, in the default orientation. */
  width: number;
  height: number;
  cornerRadius: number;
  hasIsland?: boolean;
  /** The system's text size setting. Default: 1. */
  fontScale?: number;
  portraitInsets: Insets;
  landscapeInsets: Insets;
}

const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };
const TABLET_INSETS: Insets = { ...NO_INSETS, top: 24, bottom: 20 };

const PHONE: Device = {
  label: "Phone",
  formFactor: "phone",
  width: 390,
  height: 844,
  cornerRadius: 48,
  hasIsland: true,
  portraitInsets: { ...NO_INSETS, top: 54, bottom: 34 },
  landscapeInsets: { top: 0, right: 54, bottom: 21, left: 54 },
};

export const DEVICES: Record<"phone" | "largeTextPhone" | "smallPhone" | "tablet" | "tv", Device> = {
  phone: PHONE,
  // The largest accessibility size of iOS.
  largeTextPhone: { ...PHONE, label: "Large text", fontScale: 3.571 },
  smallPhone: {
    label: "Small phone",
    formFactor: "phone",
    width: 320,
    height: 568,
    cornerRadius: 4,
    portraitInsets: { ...NO_INSETS, top: 20 },
    landscapeInsets: NO_INSETS,
  },
  tablet: {
    label: "Tablet",
    formFactor: "tablet",
    width: 1180,
    height: 820,
    cornerRadius: 18,
    portraitInsets: TABLET_INSETS,
    landscapeInsets: TABLET_INSETS,
  },
  tv: {
    label: "TV",
    formFactor: "tv",
    width: 960,
    height: 540,
    cornerRadius: 2,
    portraitInsets: NO_INSETS,
    landscapeInsets: NO_INSETS,
  },
};

export type DeviceName = keyof typeof DEVICES;

export function isDeviceName(name: string): name is DeviceName {
  return Object.hasOwn(DEVICES, name);
}

/** Posted to the top window when the app locks or releases the orientation. */
export interface OrientationMessage {
  type: "orientation";
  isRotated: boolean;
}

export function getViewportSize(device: Device, isRotated: boolean): { width: number; height: number } {
  const { width, height } = device;
  return isRotated ? { width: height, height: width } : { width, height };
}
