import { useLayoutEffect, useRef, type CSSProperties, type ReactNode } from 'react';

import type { PagerProps } from './Pager';

const trackStyle: CSSProperties = {
  display: 'flex',
  overflowX: 'auto',
  scrollSnapType: 'x mandatory',
  scrollbarWidth: 'none',
};
const pageStyle: CSSProperties = {
  flex: '0 0 100%',
  minWidth: 0,
  scrollSnapAlign: 'center',
  scrollSnapStop: 'always',
};

export function Pager({ pages, pageIndex, onPageChange }: PagerProps): ReactNode {
  const trackRef = useRef<HTMLDivElement>(null);
  const scrolledIndexRef = useRef(0);
  useLayoutEffect(() => {
    const track = trackRef.current;
    if (track !== null && scrolledIndexRef.current !== pageIndex)
      track.scrollLeft = pageIndex * track.clientWidth;
  }, [pageIndex]);

  function handleScroll({ scrollLeft, clientWidth }: HTMLDivElement): void {
    if (clientWidth === 0) return;
    scrolledIndexRef.current = Math.round(scrollLeft / clientWidth);
    onPageChange(scrolledIndexRef.current);
  }

  return (
    <div
      ref={trackRef}
      tabIndex={0}
      style={trackStyle}
      onScroll={({ currentTarget }) => handleScroll(currentTarget)}
    >
      {pages.map((page, index) => (
        <div key={page.key} aria-hidden={index !== pageIndex} style={pageStyle}>
          {page}
        </div>
      ))}
    </div>
  );
}
