import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

export interface Toast {
	readonly id: number;
	readonly message: string;
	readonly onUndo?: () => void;
}

export interface ToastControls {
	/** Replaces the visible toast, if there is one. */
	readonly showToast: (message: string, options?: Pick<Toast, 'onUndo'>) => void;
	readonly dismissToast: () => void;
}

interface ToastState {
	readonly toast: Toast | null;
	/** The total height of the bars above the bottom safe area inset. */
	readonly bottomOffset: number;
}

export const useToastState = create<ToastState>(() => ({ toast: null, bottomOffset: 0 }));

let lastToastId = 0;

const toastControls: ToastControls = {
	showToast: (message, options) =>
		useToastState.setState({ toast: { ...options, id: ++lastToastId, message } }),
	dismissToast: () => useToastState.setState({ toast: null }),
};

export function useToast(): ToastControls {
	return toastControls;
}

function addBottomOffset(height: number): void {
	useToastState.setState(({ bottomOffset }) => ({ bottomOffset: bottomOffset + height }));
}

/** Raises toasts by `barHeight` while the calling screen is focused. Stacked bars add up. */
export function useToastOffset(barHeight: number): void {
	useFocusEffect(
		useCallback(() => {
			addBottomOffset(barHeight);
			return () => addBottomOffset(-barHeight);
		}, [barHeight])
	);
}
