import { use, useId, useLayoutEffect } from 'react';

import { setSheet, type SheetContent } from '@/lib/overlays/sheets';
import { MemberContext } from '@/lib/session/sessionStore';

/**
 * A bottom sheet, open while it is mounted. Its children render in `SheetHost`, because iOS presents one
 * modal at a time: they can use the member and translations, but no context of the surrounding screen.
 * They receive props one commit late, which makes a native input revert each keystroke: keep typed text in
 * a child's state or in a form.
 */
export function Sheet({ children, ...content }: SheetContent): null {
  const sheetId = useId();
  // The host renders these children once more after a sign-out has unmounted their owner.
  const member = use(MemberContext);
  useLayoutEffect(() =>
    setSheet(sheetId, { ...content, children: <MemberContext value={member}>{children}</MemberContext> }),
  );
  useLayoutEffect(() => () => setSheet(sheetId, null), [sheetId]);
  return null;
}
