import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { colors, COLUMN_WIDTH, spacing } from './tokens';
import { useBottomClearance } from './useBottomClearance';

/** How much of the earlier content stays above what `revealsEnd` scrolls to. */
const KEPT_IN_VIEW = 160;

export interface FrameProps {
  title: string;
  night?: boolean;
  headerStart?: ReactNode;
  headerEnd?: ReactNode;
  /** Stays on screen, at the thumb. */
  footer?: ReactNode;
  /** False where the content scrolls by itself: it then gets the whole body, with no padding. */
  scrolls?: boolean;
  /** When this changes, the content is new: it shows from its top. */
  contentKey?: string;
  /** Scrolls to what is added at the end of the content. */
  revealsEnd?: boolean;
  children: ReactNode;
}

/** A header, a body and a footer, clear of the system bars and in a readable column. */
export function Frame({
  title,
  night,
  headerStart,
  headerEnd,
  footer,
  scrolls = true,
  contentKey,
  revealsEnd,
  children,
}: FrameProps): ReactElement {
  const { top, left, right } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const clearance = useBottomClearance();
  const contentHeight = useRef(0);

  function followGrowth(_: number, height: number): void {
    if (revealsEnd) scroller.current?.scrollTo({ y: contentHeight.current - KEPT_IN_VIEW });
    contentHeight.current = height;
  }

  return (
    <View style={[styles.frame, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {!night && <Backdrop />}
      <View style={[styles.column, styles.header]}>
        {headerStart ? <View style={styles.headerStart}>{headerStart}</View> : null}
        <AppText role="heading" variant="bar" color={night ? 'white' : 'text'} style={styles.fill}>
          {title}
        </AppText>
        {headerEnd}
      </View>
      {scrolls ? (
        <ScrollView
          key={contentKey}
          ref={scroller}
          onContentSizeChange={followGrowth}
          automaticallyAdjustKeyboardInsets
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingBottom: footer ? spacing.sm : clearance },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.column, styles.fill]}>{children}</View>
      )}
      {footer ? (
        <View style={[styles.column, styles.footer, { paddingBottom: clearance }]}>{footer}</View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.night },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  headerStart: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
});
