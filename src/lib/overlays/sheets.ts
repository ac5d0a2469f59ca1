import type { ReactNode } from 'react';
import { create } from 'zustand';

export interface SheetContent {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** Open sheets by id, bottom to top. */
export const useSheetStore = create<{ sheets: ReadonlyMap<string, SheetContent> }>(() => ({
  sheets: new Map(),
}));

export function setSheet(sheetId: string, content: SheetContent | null): void {
  const sheets = new Map(useSheetStore.getState().sheets);
  if (content === null) sheets.delete(sheetId);
  else sheets.set(sheetId, content);
  useSheetStore.setState({ sheets });
}

export function closeSheets(): void {
  for (const { onClose } of useSheetStore.getState().sheets.values()) onClose();
}
