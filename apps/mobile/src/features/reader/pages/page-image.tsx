import { Image } from "expo-image";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { getPageText } from "../../../api/playback";
import { useQuery } from "../../../data/use-query";
import { ImageFailure } from "../../../items/viewer/image-failure";
import { useImageFailures } from "../../../items/viewer/use-image-failures";
import { Text } from "../../../ui/text";
import { useTheme } from "../../../ui/theme";
import type { GetPageSources } from "./use-page-sources";

/** The resolution of a zoomed page, as a multiple of its fitted size. */
const ZOOMED_SCALE = 3;

/** What the paged and the scrolling view both need to draw pages. */
export interface PageSet {
  count: number;
  getSources: GetPageSources;
  getAspectRatio: (pageIndex: number) => number;
  reportAspectRatio: (pageIndex: number, aspectRatio: number) => void;
  /** Set for a PDF, whose pages have text for screen readers. */
  textItemId: string | null;
}

interface PageImageProps {
  pages: PageSet;
  pageIndex: number;
  width: number;
  isCurrent: boolean;
  isZoomed: boolean;
}

export function PageImage({ pages, pageIndex, width, isCurrent, isZoomed }: PageImageProps): ReactNode {
  const { failedKeys: failedUris, addFailure } = useImageFailures(isCurrent);
  const { colors } = useTheme();
  const pageText = useQuery(isCurrent && pages.textItemId ? getPageText(pages.textItemId, pageIndex) : null, {
    isPersisted: false,
  }).data?.text;
  const findSource = (displayWidth: number): ReturnType<GetPageSources>[number] | undefined =>
    pages.getSources(pageIndex, displayWidth).find(({ uri }) => !failedUris.includes(uri));
  const source = findSource(width);

  return (
    <View
      accessible
      role="img"
      aria-label={pageText ? `Page ${pageIndex + 1}. ${pageText}` : `Page ${pageIndex + 1}`}
      aria-hidden={!isCurrent}
      style={[
        styles.page,
        { width, height: width / pages.getAspectRatio(pageIndex), backgroundColor: colors.surface },
      ]}
    >
      {source ? (
        <>
          <Text variant="title" color="textTertiary">
            {pageIndex + 1}
          </Text>
          <Image
            source={source}
            contentFit="contain"
            priority={isCurrent ? "high" : "low"}
            onLoad={({ source: size }) => pages.reportAspectRatio(pageIndex, size.width / size.height)}
            onError={() => addFailure(source.uri)}
            style={styles.image}
          />
          {isZoomed && (
            <Image
              source={findSource(width * ZOOMED_SCALE)}
              contentFit="contain"
              allowDownscaling={false}
              style={styles.image}
            />
          )}
        </>
      ) : (
        <ImageFailure noun="page" />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { alignItems: "center", justifyContent: "center" },
  image: { position: "absolute", width: "100%", height: "100%" },
});
