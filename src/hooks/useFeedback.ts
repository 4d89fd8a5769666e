import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  showSuccess(message: string): void;
  showError(message: string): void;
}

export interface ConfirmationRequest {
  title: string;
  message: string;
  confirmLabel: string;
  /** Defaults to "Cancel". */
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** Opens a dialog. Resolves with false when the user cancels or dismisses it. */
export type RequestConfirmation = (request: ConfirmationRequest) => Promise<boolean>;

export const [ToastContext, useToast] = createRequiredContext<Toast>('Toast');
export const [ConfirmationContext, useConfirmation] = createRequiredContext<RequestConfirmation>('Confirmation');
