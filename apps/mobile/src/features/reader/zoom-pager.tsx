import { useEffect, useRef, useState, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Gallery, type GalleryProps, type GalleryRefType } from "react-native-zoom-toolkit";
import { useLayout } from "../../ui/layout";

const GAP = 16;
const MAXIMUM_SCALE = 4;
/** The visible slide and two on each side are mounted, which preloads their images. */
const WINDOW_SIZE = 5;

interface ZoomPagerProps<Slide> extends Pick<GalleryProps, "onVerticalPull"> {
  slides: Slide[];
  /** The pager follows it, so a slider, a remote or a slideshow turns pages by changing it. */
  index: number;
  isRightToLeft?: boolean;
  renderSlide: (slide: Slide, isZoomed: boolean) => ReactElement;
  /** The user swiped to another slide. */
  onIndexChange: (index: number) => void;
  /** `fraction` runs from 0 at the left edge to 1 at the right. It is null while zoomed. */
  onTap: (fraction: number | null) => void;
}

/** Swipes between slides, with pinch and double-tap zoom. */
export function ZoomPager<Slide>({
  slides,
  index,
  isRightToLeft,
  renderSlide,
  onIndexChange,
  onTap,
  onVerticalPull,
}: ZoomPagerProps<Slide>): ReactNode {
  const { width } = useLayout();
  const gallery = useRef<GalleryRefType>(null);
  const shownIndex = useRef(index);
  /** Indexes passed to `setIndex`, which the gallery reports back later, as it does a swipe. */
  const requestedIndexes = useRef(new Set<number>());
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);

  useEffect(() => {
    if (shownIndex.current === index) return;
    shownIndex.current = index;
    requestedIndexes.current.add(index);
    gallery.current?.setIndex(index);
  }, [index]);

  // The gallery keeps calling the `onIndexChange` of its first render.
  const latestOnIndexChange = useRef(onIndexChange);
  latestOnIndexChange.current = onIndexChange;

  function handleIndexChange(nextIndex: number): void {
    if (nextIndex === shownIndex.current) return requestedIndexes.current.clear();
    if (requestedIndexes.current.has(nextIndex)) return;
    shownIndex.current = nextIndex;
    latestOnIndexChange.current(nextIndex);
  }

  return (
    <View style={styles.pager}>
      <Gallery
        ref={gallery}
        data={slides}
        initialIndex={index}
        rtl={isRightToLeft}
        gap={GAP}
        maxScale={MAXIMUM_SCALE}
        windowSize={WINDOW_SIZE}
        tapOnEdgeToItem={false}
        renderItem={(slide, slideIndex) => renderSlide(slide, slideIndex === zoomedIndex)}
        onIndexChange={handleIndexChange}
        onZoomBegin={setZoomedIndex}
        onZoomEnd={() => setZoomedIndex(null)}
        onTap={({ absoluteX }) => onTap(zoomedIndex === null ? absoluteX / width : null)}
        onVerticalPull={onVerticalPull}
      />
    </View>
  );
}

// The gallery gives its gesture layer the highest z-index, which must not cover the controls.
const styles = StyleSheet.create({ pager: { flex: 1, zIndex: 0 } });
