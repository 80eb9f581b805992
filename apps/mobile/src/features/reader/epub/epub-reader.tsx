import { router } from "expo-router";
import { useAtomValue } from "jotai";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useEffect, useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { HEADER_HEIGHT, ReaderSurface } from "../../../items/viewer/reader-chrome";
import { PageSkeleton, StateScreen, UnreadableScreen } from "../../../items/viewer/reader-states";
import type { EpubController } from "../../../media/reading/epub-controller";
import { usePlatform } from "../../../platform/context";
import { themes } from "../../../ui/palettes";
import { ErrorState } from "../../../ui/state-view";
import { spacing } from "../../../ui/tokens";
import { TEXT_SETTINGS } from "../preferences";
import { ReaderNotice } from "../reader-controls";
import type { ReaderProps } from "../reader-sheet-frame";
import { ReturnButtons, useFooterHeight } from "../return-buttons";
import { useSettings, useTextThemeName } from "../use-settings";
import { EpubControls, RunningHeads } from "./epub-controls";

/** The book's documents are blob: frames; nothing else may load. */
function isPageUrl(url: string): boolean {
  return /^(blob|about):/.test(url);
}

export function EpubReader(props: ReaderProps<EpubController>): ReactNode {
  const { reader, item } = props;
  const { WebView } = usePlatform();
  const insets = useSafeAreaInsets();
  const marginTop = insets.top + HEADER_HEIGHT + spacing.sm;
  const footerHeight = useFooterHeight();
  const [settings] = useSettings(TEXT_SETTINGS);
  const themeName = useTextThemeName();
  const { background, text, accent } = themes[themeName].colors;
  const appearance = useMemo(
    () => ({ ...settings, colors: { background, text, accent } }),
    [settings, background, text, accent],
  );
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const { loadCount, page, opened, located, failed, hasLoadFailed } = useAtomValue(reader.stateAtom);

  useEffect(() => {
    if (opened) reader.sendCommand({ type: "setAppearance", appearance });
  }, [reader, opened, appearance]);

  function handleMessage(message: string): void {
    const event = reader.handleMessage(message, appearance);
    if (event?.type === "centerTapped") setAreControlsVisible((isVisible) => !isVisible);
    if (event?.type === "pageTurned") setAreControlsVisible(false);
    if (event?.type === "externalLinkTapped")
      router.push({ pathname: "/reader-link", params: { url: event.url } });
  }

  if (failed) return <UnreadableScreen />;
  if (hasLoadFailed) {
    return (
      <StateScreen>
        <ErrorState
          icon={CloudOff}
          title="This book didn’t load"
          message="Check your connection, and that this device has free space."
          onRetry={() => void reader.loadBook()}
        />
      </StateScreen>
    );
  }

  return (
    <ReaderSurface textThemeName={themeName}>
      <View style={{ flex: 1, marginTop, marginBottom: footerHeight }}>
        {WebView && page && (
          <WebView
            key={loadCount}
            ref={reader.webViewRef}
            source={page}
            accessibilityLabel={item.title}
            backgroundColor={background}
            shouldNavigate={isPageUrl}
            onMessage={handleMessage}
            onError={() => reader.handleWebViewError()}
          />
        )}
        {!opened && (
          <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
            <PageSkeleton />
          </View>
        )}
      </View>
      {areControlsVisible ? (
        <EpubControls {...props} />
      ) : (
        <RunningHeads {...props} onPress={() => setAreControlsVisible(true)} />
      )}
      {located && (
        <ReturnButtons reader={reader} actionCount={areControlsVisible && item.alignment ? 1 : 0} />
      )}
      <ReaderNotice {...props} />
    </ReaderSurface>
  );
}
