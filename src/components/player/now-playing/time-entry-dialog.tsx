import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { Button } from '@/src/components/ui/button';
import { Dialog, DialogActions } from '@/src/components/ui/dialog';
import { FormTextField } from '@/src/components/ui/form-text-field';
import { formatDuration } from '@/src/domain/format';
import { isAbRangeComplete } from '@/src/domain/playback/ab-range';
import {
	createTimeEntrySchema,
	formatExactTime,
	type TimeEntry,
	type TimeEntryFields,
} from '@/src/domain/playback/time-entry';
import { usePlayerControls } from '@/src/hooks/player/use-player-controls';
import { useGetProgress, usePlayerState, useProgress } from '@/src/hooks/player/use-player-state';

interface TimeEntryFormProps {
	readonly onDismiss: () => void;
}

function TimeEntryForm({ onDismiss }: TimeEntryFormProps): ReactElement {
	const { seekTo, setAbRange } = usePlayerControls();
	const getProgress = useGetProgress();
	const durationMs = useProgress((progress) => progress.durationMs);
	const abRange = usePlayerState((state) => state.abRange);
	const [defaultValues] = useState(() => ({
		position: formatDuration(getProgress().positionMs),
		start: abRange ? formatExactTime(abRange.startMs) : '',
		end: isAbRangeComplete(abRange) ? formatExactTime(abRange.endMs) : '',
	}));
	const {
		control,
		handleSubmit,
		formState: { dirtyFields },
	} = useForm<TimeEntryFields, unknown, TimeEntry>({
		defaultValues,
		resolver: zodResolver(createTimeEntrySchema(durationMs)),
	});

	// Playback continues under the dialog, so applying an unedited position would rewind it.
	const handleSave = handleSubmit(async (entry) => {
		onDismiss();
		if (dirtyFields.position) await seekTo(entry.positionMs);
		if (dirtyFields.start || dirtyFields.end) await setAbRange(entry.abRange);
	});

	// Android's numeric keypads have no colon. This type adds a number row and disables suggestions.
	const fieldProps = {
		control,
		keyboardType: 'visible-password',
		surface: 'surfaceContainerHigh',
		selectTextOnFocus: true,
		onSubmitEditing: () => handleSave(),
	} as const;

	return (
		<>
			<FormTextField {...fieldProps} name="position" label="Position" />
			<View style={styles.range}>
				<FormTextField
					{...fieldProps}
					name="start"
					label="A"
					containerStyle={styles.rangeField}
				/>
				<FormTextField
					{...fieldProps}
					name="end"
					label="B"
					containerStyle={styles.rangeField}
				/>
			</View>
			<DialogActions>
				<Button label="Cancel" variant="text" onPress={onDismiss} />
				<Button label="Set" onPress={handleSave} />
			</DialogActions>
		</>
	);
}

interface TimeEntryDialogProps extends TimeEntryFormProps {
	readonly isVisible: boolean;
}

export function TimeEntryDialog({ isVisible, onDismiss }: TimeEntryDialogProps): ReactElement {
	const currentItemId = usePlayerState((state) => state.currentItemId);

	return (
		<Dialog
			isVisible={isVisible}
			isScrimPressable={false}
			onDismiss={onDismiss}
			title="Exact time"
			message="Go to a position, or repeat from A to B. Enter times like 2:34 or 2:34.5."
		>
			<TimeEntryForm key={currentItemId} onDismiss={onDismiss} />
		</Dialog>
	);
}

const styles = StyleSheet.create({
	range: { flexDirection: 'row', gap: SPACING.md },
	rangeField: { flex: 1 },
});
