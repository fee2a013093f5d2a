import { create } from 'zustand';
import type { Tone } from '@/styles/theme';

export interface Question {
  title: string;
  text?: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  /** The user must type this, such as a company's name, before confirming. */
  typeToConfirm?: { label: string; expected: string };
}

export interface ToastMessage {
  text: string;
  tone: Tone;
  onPress?: () => void;
}

interface Overlays {
  question: (Question & { answer: (confirmed: boolean) => void }) | null;
  toast: ToastMessage | null;
}

export const useOverlays = create<Overlays>(() => ({ question: null, toast: null }));

/** Asks in a modal, and resolves to the user's answer. */
export function askToConfirm(question: Question): Promise<boolean> {
  useOverlays.getState().question?.answer(false);
  return new Promise((resolve) => {
    const answer = (confirmed: boolean): void => {
      useOverlays.setState({ question: null });
      resolve(confirmed);
    };
    useOverlays.setState({ question: { ...question, answer } });
  });
}

export function showToast(text: string, { tone = 'success', onPress }: Partial<Omit<ToastMessage, 'text'>> = {}): void {
  useOverlays.setState({ toast: { text, tone, onPress } });
}

export function hideToast(): void {
  useOverlays.setState({ toast: null });
}
