import { create } from 'zustand';

interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface PendingConfirmation extends ConfirmationRequest {
  settleRequest: (isConfirmed: boolean) => void;
}

export const useConfirmationStore = create<{ confirmation: PendingConfirmation | null }>(() => ({
  confirmation: null,
}));

/** Asks in a sheet, and resolves to false when the member dismisses it. */
export function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
  useConfirmationStore.getState().confirmation?.settleRequest(false);
  return new Promise((resolve) => {
    function settleRequest(isConfirmed: boolean): void {
      useConfirmationStore.setState({ confirmation: null });
      resolve(isConfirmed);
    }
    useConfirmationStore.setState({ confirmation: { ...request, settleRequest } });
  });
}
