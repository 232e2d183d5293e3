import { useEffect } from 'react';
import { useStore } from 'zustand';

import type { EqSettings } from '@/src/domain/equalizer/eq-settings';
import type { EqScope, EqualizerState } from '@/src/domain/equalizer/equalizer-state';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

const APPLY_FAILURE_MESSAGE = "Couldn't apply the equalizer";
const SAVE_FAILURE_MESSAGE = "Couldn't save the equalizer";

export function useEqualizerState<Value>(selectValue: (state: EqualizerState) => Value): Value {
	return useStore(useServices().equalizer.store, selectValue);
}

interface EqualizerActions {
	readonly selectScope: (scope: EqScope) => void;
	readonly previewSettings: (changes: Partial<EqSettings>) => void;
	readonly saveSettings: () => void;
	readonly deleteTrackProfile: () => void;
}

export function useEqualizerActions(): EqualizerActions {
	const { equalizer } = useServices();
	const { showToast, showUndoToast, reportFailure } = useActionToasts();

	return {
		selectScope: (scope) => reportFailure(equalizer.selectScope(scope), APPLY_FAILURE_MESSAGE),
		previewSettings: (changes) =>
			reportFailure(equalizer.previewSettings(changes), APPLY_FAILURE_MESSAGE),
		saveSettings: () =>
			reportFailure(
				equalizer.saveSettings().then(() => showToast('Equalizer saved')),
				SAVE_FAILURE_MESSAGE
			),
		async deleteTrackProfile() {
			const undo = await reportFailure(equalizer.deleteTrackProfile(), SAVE_FAILURE_MESSAGE);
			if (undo) showUndoToast('This song now uses the global settings', undo);
		},
	};
}

/** Discards unsaved changes when the calling component unmounts. */
export function useRevertOnUnmount(): void {
	const { equalizer } = useServices();
	const { reportFailure } = useActionToasts();

	useEffect(() => {
		return () => void reportFailure(equalizer.revertSettings(), APPLY_FAILURE_MESSAGE);
	}, [equalizer, reportFailure]);
}
