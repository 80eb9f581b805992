import type { ImageProps } from "expo-image";
import { useAtomValue } from "jotai";
import ImageOff from "lucide-react-native/icons/image-off";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useAccount, useIsOffline } from "../../data/account-provider";
import { getImageLocation, useImageSource, type ImageReference } from "../../media/use-image-source";
import { Icon } from "../../ui/icon";
import { Image } from "../../ui/image";
import { Footnote, Text } from "../../ui/text";
import { useTheme } from "../../ui/theme";
import { spacing } from "../../ui/tokens";

interface ViewerImageProps extends Pick<ImageProps, "contentFit" | "placeholder" | "transition" | "onLoad"> {
  noun: "page" | "photo";
  label: string;
  width: number;
  aspectRatio: number;
  isCurrent: boolean;
  /** In the order in which to try them. */
  sources: (ImageReference | null)[];
  /** Of a higher resolution, drawn over the first. Empty unless the image is zoomed. */
  zoomedSources: (ImageReference | null)[];
  /** Runs before a failure is shown, and may replace sources whose signature has expired. It never rejects. */
  renewSources?: () => Promise<void>;
  /** Shown on a plain background until the image loads. */
  loadingText?: string;
}

/** A page or a photo. After a failure it loads again when reachability, the address or `isCurrent` changes. */
export function ViewerImage(props: ViewerImageProps): ReactNode {
  const {
    noun,
    label,
    width,
    aspectRatio,
    isCurrent,
    sources,
    zoomedSources,
    renewSources,
    loadingText,
    ...imageProps
  } = props;
  const { colors } = useTheme();
  const isOffline = useIsOffline();
  const attemptKey = `${isOffline} ${useAtomValue(useAccount().addressAtom).url} ${isCurrent}`;
  const [attempt, setAttempt] = useState({ attemptKey, failedLocations: [] as string[] });
  if (attempt.attemptKey !== attemptKey) setAttempt({ attemptKey, failedLocations: [] });
  const [image, zoomedImage] = [sources, zoomedSources].map((candidates) =>
    candidates.find(
      (candidate) => candidate && !attempt.failedLocations.includes(getImageLocation(candidate)),
    ),
  );
  const source = useImageSource(image);
  const zoomedSource = useImageSource(zoomedImage);

  async function recordFailure(): Promise<void> {
    if (!image) return;
    if ("path" in image) await renewSources?.();
    setAttempt((current) =>
      current.attemptKey === attemptKey
        ? { attemptKey, failedLocations: [...current.failedLocations, getImageLocation(image)] }
        : current,
    );
  }

  const backgroundColor = loadingText || source === null ? colors.surface : undefined;
  const layerProps = {
    contentFit: props.contentFit ?? "contain",
    transition: props.transition,
    style: styles.image,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      aria-hidden={!isCurrent}
      style={[styles.frame, { width, height: width / aspectRatio, backgroundColor }]}
    >
      {source !== null ? (
        <>
          <Text variant="title" color="textTertiary">
            {loadingText}
          </Text>
          <Image
            {...imageProps}
            {...layerProps}
            source={source}
            placeholderContentFit="cover"
            priority={isCurrent ? "high" : "low"}
            onError={() => void recordFailure()}
          />
          {zoomedSource && <Image {...layerProps} source={zoomedSource} allowDownscaling={false} />}
        </>
      ) : (
        <View style={[styles.frame, styles.failure]}>
          <Icon icon={ImageOff} size={28} color="textTertiary" />
          <Text color="textSecondary" align="center">
            {isOffline ? `This ${noun} will load when you’re back online` : `This ${noun} didn’t load`}
          </Text>
          {!isOffline && <Footnote align="center">Move to another {noun} and back to try again.</Footnote>}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: "center", justifyContent: "center" },
  image: { position: "absolute", width: "100%", height: "100%" },
  failure: { gap: spacing.md, padding: spacing.xl },
});
