import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import type { EqSettings } from '@/src/domain/equalizer/eq-settings';
import type { EqScope, EqualizerState } from '@/src/domain/equalizer/equalizer-state';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

const APPLY_FAILURE_MESSAGE = "Couldn't apply the equalizer";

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
	const { showToast, reportFailure } = useActionToasts();

	return useMemo(() => {
		function reportSave(operation: Promise<void>, successMessage: string): void {
			void reportFailure(
				operation.then(() => showToast(successMessage)),
				"Couldn't save the equalizer"
			);
		}

		return {
			selectScope: (scope) =>
				reportFailure(equalizer.selectScope(scope), APPLY_FAILURE_MESSAGE),
			previewSettings: (changes) =>
				reportFailure(equalizer.previewSettings(changes), APPLY_FAILURE_MESSAGE),
			saveSettings: () => reportSave(equalizer.saveSettings(), 'Equalizer saved'),
			deleteTrackProfile: () =>
				reportSave(
					equalizer.deleteTrackProfile(),
					'This song now uses the global settings'
				),
		};
	}, [equalizer, reportFailure, showToast]);
}

/** Discards unsaved changes when the calling component unmounts. */
export function useRevertOnUnmount(): void {
	const { equalizer } = useServices();
	const { reportFailure } = useActionToasts();

	useEffect(() => {
		return () => void reportFailure(equalizer.revertSettings(), APPLY_FAILURE_MESSAGE);
	}, [equalizer, reportFailure]);
}
