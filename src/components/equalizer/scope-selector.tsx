import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { TrackLabel } from '@/src/components/player/track-label';
import { AppText } from '@/src/components/ui/app-text';
import { SegmentedButtons } from '@/src/components/ui/segmented-buttons';
import { getActiveScope, type EqualizerState } from '@/src/domain/equalizer/equalizer-state';
import { useEqualizerActions, useEqualizerState } from '@/src/hooks/equalizer/use-equalizer';
import { useCurrentTrack } from '@/src/hooks/player/use-player-state';

const DESCRIPTION_MIN_HEIGHT = 44;

const SCOPE_OPTIONS = [
	{ value: 'global', label: 'Global' },
	{ value: 'track', label: 'This song' },
] as const;

const DISABLED_MESSAGE =
	"The equalizer is off, so your phone's own sound effects apply. Turn it on to make changes.";
const NO_TRACK_MESSAGE =
	'These settings apply to every song. Play a song from your library to give it its own.';

function describeTrackProfile(state: EqualizerState): string {
	const isTrackScope = getActiveScope(state) === 'track';
	if (state.trackSettings)
		return isTrackScope ? 'Uses its own settings' : 'Keeps its own settings';
	return isTrackScope ? 'Save to give it its own settings' : 'Uses the global settings';
}

interface ScopeSelectorProps {
	readonly isDisabled: boolean;
}

export function ScopeSelector({ isDisabled }: ScopeSelectorProps): ReactElement {
	const track = useCurrentTrack();
	const scope = useEqualizerState(getActiveScope);
	const description = useEqualizerState(describeTrackProfile);
	const { selectScope } = useEqualizerActions();
	const hasLibraryTrack = track !== null && track.id !== null;

	return (
		<View style={styles.selector}>
			{hasLibraryTrack && (
				<SegmentedButtons
					options={SCOPE_OPTIONS}
					value={scope}
					isDisabled={isDisabled}
					onChange={selectScope}
				/>
			)}
			<View style={styles.description}>
				{hasLibraryTrack && !isDisabled ? (
					<TrackLabel track={track} subtitle={description} />
				) : (
					<AppText color="onSurfaceVariant">
						{isDisabled ? DISABLED_MESSAGE : NO_TRACK_MESSAGE}
					</AppText>
				)}
			</View>
		</View>
	);
}

const styles = StyleSheet.create({
	selector: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs },
	description: { minHeight: DESCRIPTION_MIN_HEIGHT, justifyContent: 'center' },
});
