import { create } from 'zustand';

interface Toast {
  message: string | null;
  action?: { label: string; onPress: () => void };
}

export const useToast = create<Toast>(() => ({ message: null }));

/** A short note that something worked. Failures belong in a Notice, which stays. */
export const showToast = (message: string, action?: Toast['action']): void => useToast.setState({ message, action });

export const hideToast = (): void => useToast.setState({ message: null });
