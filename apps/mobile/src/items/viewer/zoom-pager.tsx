import {
  createContext,
  use,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";
import { useLayout } from "../../ui/layout";

const GAP = 16;
const PULL_DISTANCE = 110;
const MAXIMUM_SCALE = 4;
/** The visible slide and two on each side are mounted, which preloads their images. */
const WINDOW_SIZE = 5;

interface ZoomPagerProps<Slide> {
  slides: Slide[];
  /** The pager follows it, so a slider, a remote or a slideshow turns pages by changing it. */
  index: number;
  isRightToLeft?: boolean;
  renderSlide: (slide: Slide, isZoomed: boolean) => ReactElement;
  /** The user swiped to another slide. */
  onIndexChange: (index: number) => void;
  /** `fraction` runs from 0 at the left edge to 1 at the right. It is null while zoomed. */
  onTap: (fraction: number | null) => void;
  /** Called once, when the user has dragged an unzoomed slide down and let go. */
  onPullDown?: () => void;
}

const RenderSlideContext = createContext<(slideIndex: number) => ReactNode>(() => null);

function SlideContent({ slideIndex }: { slideIndex: number }): ReactNode {
  return use(RenderSlideContext)(slideIndex);
}

/** Swipes between slides, with pinch and double-tap zoom. */
export function ZoomPager<Slide extends object>({
  slides,
  index,
  isRightToLeft,
  renderSlide,
  ...callbacks
}: ZoomPagerProps<Slide>): ReactNode {
  const { width } = useLayout();
  const gallery = useRef<GalleryRefType>(null);
  const shownIndex = useRef(index);
  /** Indexes passed to `setIndex`, which the gallery reports back later, as it does a swipe. */
  const requestedIndexes = useRef(new Set<number>());
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  const pullDistance = useSharedValue(0);
  const latest = useRef({ ...callbacks, width, zoomedIndex });
  latest.current = { ...callbacks, width, zoomedIndex };

  useEffect(() => {
    if (shownIndex.current === index) return;
    shownIndex.current = index;
    requestedIndexes.current.add(index);
    gallery.current?.setIndex(index);
  }, [index]);

  // Gallery resets its zoom whenever it renders, so the element is memoized and slides update through a context.
  const galleryElement = useMemo(() => {
    let isPulledDown = false;
    function reportPullDown(): void {
      if (isPulledDown || latest.current.zoomedIndex !== null) return;
      isPulledDown = true;
      latest.current.onPullDown?.();
    }
    return (
      <Gallery
        ref={gallery}
        data={slides}
        initialIndex={shownIndex.current}
        rtl={isRightToLeft}
        gap={GAP}
        maxScale={MAXIMUM_SCALE}
        windowSize={WINDOW_SIZE}
        tapOnEdgeToItem={false}
        renderItem={(_, slideIndex) => <SlideContent slideIndex={slideIndex} />}
        onIndexChange={(nextIndex) => {
          if (nextIndex === shownIndex.current) return requestedIndexes.current.clear();
          if (requestedIndexes.current.has(nextIndex)) return;
          shownIndex.current = nextIndex;
          latest.current.onIndexChange(nextIndex);
        }}
        onZoomBegin={setZoomedIndex}
        onZoomEnd={() => setZoomedIndex(null)}
        onTap={({ absoluteX }) =>
          latest.current.onTap(latest.current.zoomedIndex === null ? absoluteX / latest.current.width : null)
        }
        onVerticalPull={({ translateY, released }) => {
          "worklet";
          // After the release, `translateY` is already on its way back to 0.
          if (released && pullDistance.get() >= PULL_DISTANCE) scheduleOnRN(reportPullDown);
          pullDistance.set(released ? 0 : translateY);
        }}
        // A drag that starts without vertical velocity isn't a pull, and ends as a swipe or a pan.
        onSwipe={(direction) => direction === "down" && reportPullDown()}
        onPanEnd={({ translationX, translationY }) =>
          translationY > Math.max(PULL_DISTANCE, Math.abs(translationX)) && reportPullDown()
        }
      />
    );
  }, [slides, isRightToLeft, pullDistance]);

  function renderSlideAt(slideIndex: number): ReactNode {
    const slide = slides[slideIndex];
    return slide && renderSlide(slide, slideIndex === zoomedIndex);
  }

  return (
    <View style={styles.pager}>
      <RenderSlideContext value={renderSlideAt}>{galleryElement}</RenderSlideContext>
    </View>
  );
}

// The gallery gives its gesture layer the highest z-index, which must not cover the controls.
const styles = StyleSheet.create({ pager: { flex: 1, zIndex: 0 } });
