import { create } from 'zustand';

export const useToast = create<{ message: string | null }>(() => ({ message: null }));

/** A short note that something worked. Failures belong in a Notice, which stays. */
export const showToast = (message: string): void => useToast.setState({ message });

export const hideToast = (): void => useToast.setState({ message: null });
