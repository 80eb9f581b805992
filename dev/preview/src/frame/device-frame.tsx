import type { ReactElement } from "react";
import { useWindowDimensions } from "react-native";
import { DEVICES, getViewportSize, type DeviceName } from "../devices";

export type ColorScheme = "dark" | "light";

/** The space that the toolbar, the bezel and the page's margins take. */
const RESERVED_WIDTH = 56;
const RESERVED_HEIGHT = 112;

interface DeviceFrameProps {
  deviceName: DeviceName;
  colorScheme: ColorScheme;
  isRotated: boolean;
}

export function DeviceFrame({ deviceName, colorScheme, isRotated }: DeviceFrameProps): ReactElement {
  const device = DEVICES[deviceName];
  const { width, height } = getViewportSize(device, isRotated);
  const insets = width > height ? device.landscapeInsets : device.portraitInsets;
  const page = useWindowDimensions();
  const scale = Math.min(1, (page.width - RESERVED_WIDTH) / width, (page.height - RESERVED_HEIGHT) / height);

  return (
    <main className="frame-stage">
      <div className="frame-screen" style={{ width, height, scale, borderRadius: device.cornerRadius }}>
        {/* The iframe's color-scheme sets prefers-color-scheme for the document inside it. */}
        <iframe
          name={deviceName}
          title="Mantel"
          src={window.location.pathname + window.location.search}
          allow="autoplay; fullscreen; picture-in-picture"
          style={{ colorScheme }}
        />
        {device.hasIsland && <div className="frame-island" data-rotated={isRotated} />}
        {insets.bottom > 0 && <div className="frame-home-indicator" />}
      </div>
    </main>
  );
}
