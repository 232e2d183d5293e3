import type { ReactElement } from 'react';

import { THUMBNAIL_SIZE } from '@/lib/theme/layout';
import { describeSleepTimer, formatSpeed } from '@/src/components/player/player-labels';
import { SpeedSheet } from '@/src/components/player/speed-sheet';
import { TrackArtwork } from '@/src/components/player/track-artwork';
import { Sheet } from '@/src/components/ui/sheet';
import { SheetAction } from '@/src/components/ui/sheet-action';
import { SheetHeader } from '@/src/components/ui/sheet-header';
import { toTrackCollection } from '@/src/domain/browse/collection-identity';
import { joinDetails } from '@/src/domain/format';
import type { PlayerTrack } from '@/src/domain/playback/player-state';
import { UNKNOWN_ARTIST, type Track } from '@/src/domain/track';
import { useItemActions } from '@/src/hooks/browse/use-item-actions';
import { useSleepTimer } from '@/src/hooks/player/use-player-state';
import { useSetting } from '@/src/hooks/use-settings';

import { SleepTimerSheet } from './sleep-timer-sheet';
import { TimeEntryDialog } from './time-entry-dialog';

export type PlayerOverlayName = 'options' | 'sleepTimer' | 'speed' | 'timeEntry';

interface PlayerOverlaysProps {
	readonly track: PlayerTrack;
	readonly openOverlay: PlayerOverlayName | null;
	readonly onChange: (name: PlayerOverlayName | null) => void;
}

export function PlayerOverlays({
	track,
	openOverlay,
	onChange,
}: PlayerOverlaysProps): ReactElement {
	const { openItemActions } = useItemActions();
	const sleepTimerDescription = useSleepTimer(describeSleepTimer);
	const speed = useSetting('playbackSpeed');
	const details = joinDetails([track.artist ?? UNKNOWN_ARTIST, track.format.toUpperCase()]);

	const handleDismiss = (): void => onChange(null);

	const handleTrackActionsPress = (libraryTrack: Track): void => {
		handleDismiss();
		openItemActions(toTrackCollection(libraryTrack));
	};

	return (
		<>
			<Sheet isVisible={openOverlay === 'options'} onDismiss={handleDismiss}>
				<SheetHeader
					title={track.title}
					subtitle={details}
					leading={<TrackArtwork track={track} size={THUMBNAIL_SIZE} />}
				/>
				<SheetAction
					icon="power-sleep"
					label="Sleep timer"
					description={sleepTimerDescription}
					onPress={() => onChange('sleepTimer')}
				/>
				<SheetAction
					icon="speedometer"
					label="Playback speed"
					description={formatSpeed(speed)}
					onPress={() => onChange('speed')}
				/>
				<SheetAction
					icon="timer-edit-outline"
					label="Exact time"
					description="Position and A-B repeat"
					onPress={() => onChange('timeEntry')}
				/>
				{track.id !== null && (
					<SheetAction
						icon="music-note"
						label="Song actions"
						description="Add to playlist, go to album, edit tags"
						onPress={() => handleTrackActionsPress(track)}
					/>
				)}
			</Sheet>
			<SleepTimerSheet isVisible={openOverlay === 'sleepTimer'} onDismiss={handleDismiss} />
			<SpeedSheet isVisible={openOverlay === 'speed'} onDismiss={handleDismiss} />
			<TimeEntryDialog isVisible={openOverlay === 'timeEntry'} onDismiss={handleDismiss} />
		</>
	);
}
