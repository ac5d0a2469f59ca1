import { useId, useLayoutEffect } from 'react';

import { setSheet, type SheetContent } from '@/lib/overlays/sheets';

/**
 * A bottom sheet, open while it is mounted. Its children render in `SheetHost`, because iOS presents one
 * modal at a time: they can use the member and translations, but no context of the surrounding screen.
 */
export function Sheet(content: SheetContent): null {
  const sheetId = useId();
  useLayoutEffect(() => setSheet(sheetId, content), [sheetId, content]);
  useLayoutEffect(() => () => setSheet(sheetId, null), [sheetId]);
  return null;
}
