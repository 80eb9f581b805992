import type { ReadingManifest } from "@mantel/contract/reading";
import type { BookPosition, PageEvent } from "@mantel/epub-view/messages";
import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useMemo, useState, type ComponentType, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { formatPercent } from "../../../items/format-position";
import { AdoptionNotice } from "../../../items/playback/adoption-notice";
import { HEADER_HEIGHT, NoticeArea, ReaderSurface } from "../../../items/viewer/reader-chrome";
import { PageSkeleton, StateScreen, UnreadableScreen } from "../../../items/viewer/reader-states";
import { usePlatform } from "../../../platform/context";
import type { WebViewProps } from "../../../platform/types";
import { themes } from "../../../ui/palettes";
import { ErrorState } from "../../../ui/state-view";
import { ThemeProvider } from "../../../ui/theme";
import { MINIMUM_TARGET_SIZE, spacing } from "../../../ui/tokens";
import { usePublishReader, type ActiveReader } from "../active-reader";
import { ListenFromHere } from "../listen-from-here";
import { READER_THEME_NAMES } from "../preferences";
import type { ReaderProps } from "../use-reading-progress";
import { EpubControls, RUNNING_FOOTER_HEIGHT, RunningHeads } from "./epub-controls";
import { EpubUnavailable } from "./epub-unavailable";
import { LinkReturnButtons } from "./link-return-buttons";
import { useEpubPage } from "./use-epub-page";
import { useEpubSource } from "./use-epub-source";
import { useTextSettings } from "./use-text-settings";

const FOOTER_ACTION_HEIGHT = MINIMUM_TARGET_SIZE + spacing.md;

type EpubReaderProps = ReaderProps & { manifest: ReadingManifest };

/** The book's documents are blob: frames; nothing else may load. */
function isPageUrl(url: string): boolean {
  return /^(blob|about):/.test(url);
}

export function EpubReader(props: EpubReaderProps): ReactNode {
  const { WebView } = usePlatform();
  const [attemptCount, setAttemptCount] = useState(0);
  if (!WebView) return <EpubUnavailable item={props.item} />;
  // After a restart, as when the system has ended the WebView's process, the stored position applies.
  const startProps = attemptCount > 0 && {
    fromStart: false,
    chapterIndex: undefined,
    audioPositionMs: undefined,
  };
  return (
    <EpubView
      key={attemptCount}
      {...props}
      {...startProps}
      WebView={WebView}
      onRestart={() => setAttemptCount(attemptCount + 1)}
    />
  );
}

function EpubView({
  manifest,
  WebView,
  onRestart,
  ...props
}: EpubReaderProps & { WebView: ComponentType<WebViewProps>; onRestart: () => void }): ReactNode {
  const { item } = props;
  const insets = useSafeAreaInsets();
  const footerHeight = Math.max(insets.bottom, spacing.lg) + RUNNING_FOOTER_HEIGHT;
  const { settings, theme } = useTextSettings();
  const themeName = READER_THEME_NAMES[theme];
  const { background, text, accent } = themes[themeName].colors;
  const appearance = useMemo(
    () => ({ ...settings, colors: { background, text, accent } }),
    [settings, background, text, accent],
  );
  const [areControlsVisible, setAreControlsVisible] = useState(true);
  const [linkOrigin, setLinkOrigin] = useState<BookPosition | null>(null);
  const [hasWebViewFailed, setHasWebViewFailed] = useState(false);
  const source = useEpubSource(item.id, manifest);

  function handleEvent(event: PageEvent): void {
    if (event.type === "centerTapped") setAreControlsVisible((isVisible) => !isVisible);
    if (event.type === "pageTurned") setAreControlsVisible(false);
    if (event.type === "linkFollowed") setLinkOrigin((origin) => origin ?? event.origin);
    if (event.type === "located" && event.isUserAction) setLinkOrigin(null);
    if (event.type === "externalLinkTapped")
      router.push({ pathname: "/reader-link", params: { url: event.url } });
  }

  const page = useEpubPage(props, source === "failed" ? null : source, appearance, handleEvent);
  const { goTo, search } = page;
  const { opened, located, searched, failed } = page.events;
  const chapterIndex = located?.position.chapterIndex ?? null;
  const reader = useMemo<ActiveReader>(
    () => ({
      item,
      themeName,
      chapterIndex,
      chapterLabels: opened?.chapterPercents.map(formatPercent) ?? [],
      goToChapter: (index) => goTo({ chapterIndex: index, percent: 0 }),
      action: item.alignment && located && <ListenFromHere item={item} position={located.position} />,
      search: {
        result: searched ?? null,
        start: search,
        goToMatch: ({ percent }) => goTo({ percent }, { shouldHighlight: true }),
      },
    }),
    [item, themeName, chapterIndex, opened, located, searched, goTo, search],
  );
  usePublishReader(reader);

  if (failed) return <UnreadableScreen />;
  if (source === "failed" || hasWebViewFailed) {
    return (
      <StateScreen>
        <ErrorState
          icon={CloudOff}
          title="This book didn’t load"
          message="Check your connection, and that this device has free space."
          onRetry={onRestart}
        />
      </StateScreen>
    );
  }

  return (
    <ThemeProvider name={themeName}>
      <ReaderSurface backgroundColor={background}>
        <View
          style={[
            styles.page,
            { marginTop: insets.top + HEADER_HEIGHT + spacing.sm, marginBottom: footerHeight },
          ]}
        >
          {source && (
            <WebView
              ref={page.webViewRef}
              source={source.page}
              accessibilityLabel={item.title}
              backgroundColor={background}
              shouldNavigate={isPageUrl}
              onMessage={page.handleMessage}
              onError={opened ? onRestart : () => setHasWebViewFailed(true)}
            />
          )}
          {!opened && (
            <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
              <PageSkeleton />
            </View>
          )}
        </View>
        {areControlsVisible ? (
          <EpubControls item={item} page={page} action={reader.action} />
        ) : (
          <RunningHeads item={item} page={page} onPress={() => setAreControlsVisible(true)} />
        )}
        {linkOrigin && located && (
          <LinkReturnButtons
            footerHeight={footerHeight + (areControlsVisible && reader.action ? FOOTER_ACTION_HEIGHT : 0)}
            onReturn={() => goTo(linkOrigin)}
            onStay={() => goTo(located.position)}
          />
        )}
        <NoticeArea>
          {page.progressHandle && <AdoptionNotice item={item} handle={page.progressHandle} />}
        </NoticeArea>
      </ReaderSurface>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
