import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Carousel, type CarouselRef } from 'react-native-reanimated-carousel';
import { durations, spacing } from './tokens';

/** A drag turns the page only past this, which leaves vertical drags to the page itself. */
const SWIPE_SLOP = 16;

interface Props<Item> {
  pages: Item[];
  index: number;
  onSwipe: (index: number) => void;
  renderPage: (page: Item, index: number) => ReactElement;
}

/** Swipeable pages that each scroll. The carousel hides those off screen from screen readers. */
export function Pager<Item>({ pages, index, onSwipe, renderPage }: Props<Item>): ReactElement {
  const carousel = useRef<CarouselRef>(null);
  useEffect(() => {
    if (carousel.current?.getCurrentIndex() !== index)
      carousel.current?.scrollTo({ index, animated: false });
  }, [index]);

  return (
    <Carousel
      ref={carousel}
      data={pages}
      defaultIndex={index}
      loop={false}
      animation={{ type: 'timing', duration: durations.slow }}
      onConfigurePanGesture={(gesture) => gesture.activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])}
      onSnapToItem={onSwipe}
      style={styles.pager}
      renderItem={(page) => (
        <ScrollView contentContainerStyle={styles.page}>
          {renderPage(page.item, page.index)}
        </ScrollView>
      )}
    />
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1 },
  page: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
});
