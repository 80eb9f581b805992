import type { LucideIcon } from "lucide-react-native";
import Clock from "lucide-react-native/icons/clock";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Download from "lucide-react-native/icons/download";
import Pause from "lucide-react-native/icons/pause";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import Server from "lucide-react-native/icons/server";
import Square from "lucide-react-native/icons/square";
import Wifi from "lucide-react-native/icons/wifi";
import { useEffect, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle } from "react-native-svg";
import { Icon } from "../../ui/icon";
import { useTheme } from "../../ui/theme";
import type { DownloadStatus } from "./download-status";
import { STATUS_COLORS } from "./download-text";
import { DownloadedMark } from "./offline-marks";

const SIZE = 28;
const STROKE_WIDTH = 2.2;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const RING = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, fill: "none", strokeWidth: STROKE_WIDTH };
const DASH_COUNT = 10;
const ROTATION_DURATION_MS = 4000;

const ICONS: Record<Exclude<DownloadStatus["type"], "none" | "complete">, LucideIcon> = {
  queued: Clock,
  paused: Pause,
  waitingForWifi: Wifi,
  waitingForServer: CloudOff,
  preparing: Server,
  transferring: Square,
  failed: RotateCw,
};

function RotatingRing({ color }: { color: string }): ReactNode {
  const degrees = useSharedValue(0);
  const isMotionReduced = useReducedMotion();
  useEffect(() => {
    if (!isMotionReduced)
      degrees.set(withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1));
  }, [degrees, isMotionReduced]);
  const rotation = useAnimatedStyle(() => ({ transform: [{ rotate: `${degrees.get()}deg` }] }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, rotation]}>
      <Svg width={SIZE} height={SIZE}>
        <Circle {...RING} stroke={color} strokeDasharray={CIRCUMFERENCE / DASH_COUNT / 2} />
      </Svg>
    </Animated.View>
  );
}

function ProgressRing({ color, fraction }: { color: string; fraction: number }): ReactNode {
  return (
    <Svg width={SIZE} height={SIZE} style={[StyleSheet.absoluteFill, styles.fromTop]}>
      <Circle {...RING} stroke={useTheme().colors.track} />
      {fraction > 0 && (
        <Circle
          {...RING}
          stroke={color}
          strokeLinecap="round"
          strokeDasharray={[fraction * CIRCUMFERENCE, CIRCUMFERENCE]}
        />
      )}
    </Svg>
  );
}

function getFraction(status: DownloadStatus): number {
  if (status.type === "transferring") return status.receivedBytes / Math.max(1, status.totalBytes);
  return status.type === "failed" ? 1 : 0;
}

/** The symbol of a download's status. Its control says the same in words. */
export function DownloadIndicator({ status }: { status: DownloadStatus }): ReactNode {
  const { type } = status;
  const colorName = STATUS_COLORS[type];
  const color = useTheme().colors[colorName];
  if (type === "none") return <Icon icon={Download} />;
  if (type === "complete") return <DownloadedMark size={24} />;
  const isFilled = type === "transferring" || type === "paused";
  return (
    <View aria-hidden style={styles.frame}>
      {type === "preparing" ? (
        <RotatingRing color={color} />
      ) : (
        <ProgressRing color={color} fraction={getFraction(status)} />
      )}
      <Icon
        icon={ICONS[type]}
        size={isFilled ? 11 : 14}
        color={colorName}
        filled={isFilled}
        strokeWidth={2.2}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  fromTop: { transform: [{ rotate: "-90deg" }] },
});
