import {create} from 'zustand';

interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export const useToast = create<{
  current?: {message: string; action?: ToastAction};
  /** The add button on screen, which a toast stays above. */
  above?: string;
}>(() => ({}));

/** Shows a short message for a few seconds, with an optional action such as Undo. */
export function toast(message: string, action?: ToastAction): void {
  useToast.setState({current: {message, action}});
}

export function dismissToast(): void {
  useToast.setState({current: undefined});
}
