import {
  useEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  /** Each page needs a unique `key`. */
  pages: ReactElement[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

function ControlledPagerView({
  pageIndex,
  onPageChange,
  height,
  children,
}: PropsWithChildren<Omit<PagerProps, 'pages'> & { height: number }>): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const nativeIndexRef = useRef(pageIndex);

  useEffect(() => {
    // Echoing a swipe to the native view would reverse a second swipe that has begun since.
    if (nativeIndexRef.current !== pageIndex) pagerRef.current?.setPage(pageIndex);
    nativeIndexRef.current = pageIndex;
  }, [pageIndex]);

  function handleSelection(selectedIndex: number): void {
    // Android also reports the initial page.
    if (selectedIndex === nativeIndexRef.current) return;
    nativeIndexRef.current = selectedIndex;
    onPageChange(selectedIndex);
  }

  return (
    <PagerView
      ref={pagerRef}

      initialPage={pageIndex}
      style={{ height }}
      onPageSelected={({ nativeEvent }) => handleSelection(nativeEvent.position)}
    >
      {children}
    </PagerView>
  );
}

/** As high as its highest page, because the native view has no intrinsic height. */
export function Pager({ pages, ...selection }: PagerProps): ReactNode {
  const [pageHeights, setPageHeights] = useState<ReadonlyMap<string | null, number>>(new Map());

  function storePageHeight(pageKey: string | null, height: number): void {
    // A page that is out of view may be empty, and keeps its last height.
    if (height > 0) setPageHeights((heights) => new Map(heights).set(pageKey, height));
  }

  return (
    <ControlledPagerView
      // Both native views select by index, so they are recreated when a page is added or removed.
      key={pages.map(({ key }) => key).join()}
      {...selection}
      height={Math.max(1, ...pages.map(({ key }) => pageHeights.get(key) ?? 0))}
    >
      {pages.map((page) => (
        // The library overrides this view's style to fill the pager, so the inner view is the measured one.
        <View key={page.key} collapsable={false}>
          <View
            style={styles.content}
            onLayout={({ nativeEvent }) => storePageHeight(page.key, nativeEvent.layout.height)}
          >
            {page}
          </View>
        </View>
      ))}
    </ControlledPagerView>
  );
}

const styles = StyleSheet.create({ content: { position: 'absolute', top: 0, left: 0, right: 0 } });
