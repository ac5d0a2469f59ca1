import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import PagerView from 'react-native-pager-view';

export interface PagerProps {
  pages: ReactElement[];
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

/** As high as its highest page, which the native view cannot work out by itself. */
export function Pager({ pages, pageIndex, onPageChange }: PagerProps): ReactNode {
  const pagerRef = useRef<PagerView>(null);
  const [height, setHeight] = useState(1);
  useEffect(() => pagerRef.current?.setPage(pageIndex), [pageIndex]);
  return (
    <PagerView
      ref={pagerRef}
      initialPage={pageIndex}
      style={{ height }}
      onPageSelected={({ nativeEvent }) => onPageChange(nativeEvent.position)}
    >
      {pages.map((page) => (
        <View key={page.key} collapsable={false}>
          <View
            style={styles.content}
            onLayout={({ nativeEvent }) =>
              setHeight((maxHeight) => Math.max(maxHeight, nativeEvent.layout.height))
            }
          >
            {page}
          </View>
        </View>
      ))}
    </PagerView>
  );
}

const styles = StyleSheet.create({ content: { position: 'absolute', top: 0, left: 0, right: 0 } });
