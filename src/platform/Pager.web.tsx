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

function getScrolledIndex({ scrollLeft, clientWidth }: HTMLDivElement): number {
  return Math.round(scrollLeft / clientWidth);
}

export function Pager({ pages, pageIndex, onPageChange }: PagerProps): ReactNode {
  const trackRef = useRef<HTMLDivElement>(null);
  const pagesKey = pages.map(({ key }) => key).join();

  useLayoutEffect(() => {
    const track = trackRef.current;
    if (track !== null && getScrolledIndex(track) !== pageIndex)
      track.scrollLeft = pageIndex * track.clientWidth;
  }, [pageIndex, pagesKey]);

  function handleScroll(track: HTMLDivElement): void {
    if (track.clientWidth > 0) onPageChange(getScrolledIndex(track));
  }

  return (
    <div
      // A browser would otherwise snap back to the page that was in view before the change.
      key={pagesKey}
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
