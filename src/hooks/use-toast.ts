import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

export interface ToastAction {
	readonly label: string;
	readonly onPress: () => void;
}

export interface ToastOptions {
	readonly onUndo?: () => void;
	readonly action?: ToastAction;
}

export interface Toast {
	readonly id: number;
	readonly message: string;
	readonly action?: ToastAction;
}

export interface ToastControls {
	/** Replaces the visible toast, if there is one. */
	readonly showToast: (message: string, options?: ToastOptions) => void;
	readonly dismissToast: () => void;
}

interface ToastState {
	readonly toast: Toast | null;
	readonly bottomOffset: number;
}

export const useToastState = create<ToastState>(() => ({ toast: null, bottomOffset: 0 }));

let lastToastId = 0;

const toastControls: ToastControls = {
	showToast: (message, { onUndo, action } = {}) => {
		const undoAction = onUndo && { label: 'Undo', onPress: onUndo };
		useToastState.setState({
			toast: { id: ++lastToastId, message, action: undoAction ?? action },
		});
	},
	dismissToast: () => useToastState.setState({ toast: null }),
};

export function useToast(): ToastControls {
	return toastControls;
}

/** Raises toasts by `bottomOffset` while the calling screen is focused. */
export function useToastOffset(bottomOffset: number): void {
	useFocusEffect(
		useCallback(() => {
			useToastState.setState({ bottomOffset });
			return () => useToastState.setState({ bottomOffset: 0 });
		}, [bottomOffset])
	);
}
