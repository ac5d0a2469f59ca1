import type { ReactNode } from 'react';

import { runInBackground } from '@/lib/logging';
import { confirmDiscard } from '@/lib/overlays/confirmDiscard';
import type { SheetContent } from '@/lib/overlays/sheets';

import { Sheet } from './Sheet';

/** A sheet that asks before it closes with unsaved text, since a tap outside the keyboard can land on the scrim. */
export function FormSheet({
  hasUnsavedText,
  onClose,
  ...content
}: SheetContent & { hasUnsavedText: boolean }): ReactNode {
  async function confirmClose(): Promise<void> {
    if (!hasUnsavedText || (await confirmDiscard())) onClose();
  }
  return <Sheet {...content} onClose={() => runInBackground('Closing the sheet', confirmClose())} />;
}
