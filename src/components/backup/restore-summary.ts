import type { IconName } from '@/src/components/ui/icon';
import type { BackupSettings } from '@/src/domain/backup/backup-format';
import type { LibraryChange } from '@/src/domain/backup/merge-libraries';
import type { RestorePlan } from '@/src/domain/backup/restore-plan';
import { formatCount, formatNumber, joinDetails } from '@/src/domain/format';

const MAX_LISTED_NAMES = 3;

const SETTING_LABELS: Readonly<Record<keyof BackupSettings, string>> = {
	themeId: 'Theme',
	isSystemModeEnabled: 'Theme',
	isArtColorEnabled: 'Theme',
	crossfadeSec: 'Crossfade',
	gapless: 'Gapless playback',
	lockscreenControls: 'Lock screen controls',
	isLockScreenExtensionEnabled: 'Lock screen extension',
	playbackSpeed: 'Playback speed',
	replayGainMode: 'ReplayGain',
	eqMasterEnabled: 'Equalizer',
	artFetch: 'Fetch missing art',
	sortOrders: 'Sort order',
};

export interface SummaryRow {
	readonly icon: IconName;
	readonly title: string;
	readonly subtitle: string;
}

/** Returns a row for each kind of data that `plan` changes. */
export function summarizeChanges(plan: RestorePlan): SummaryRow[] {
	const rows: SummaryRow[] = [
		{
			icon: 'bookshelf',
			title: 'Libraries',
			subtitle: plan.libraryChanges.map(formatLibraryChange).join('\n'),
		},
		{ icon: 'playlist-music', title: 'Playlists', subtitle: formatPlaylistChanges(plan) },
		{ icon: 'star-outline', title: 'Ratings', subtitle: formatRatingChanges(plan) },
		{
			icon: 'history',
			title: 'Play counts',
			subtitle: formatNonzeroCount(plan.trackChanges.playHistories, 'song'),
		},
		{ icon: 'tune-vertical', title: 'Equalizer', subtitle: formatEqProfileChanges(plan) },
		{ icon: 'eye-off-outline', title: 'Blacklist', subtitle: formatBlacklistChanges(plan) },
		{ icon: 'cog-outline', title: 'Settings', subtitle: formatSettingChanges(plan) },
	];
	return rows.filter(({ subtitle }) => subtitle !== '');
}

/** Returns a row for each changed setting that sends data outside the app. */
export function summarizePrivacyChanges(
	{ changedSettings }: RestorePlan,
	isRestored: boolean
): SummaryRow[] {
	const verb = isRestored ? 'Turned on' : 'Turns on';
	const { artFetch = 'off', isLockScreenExtensionEnabled } = changedSettings;
	const rows: SummaryRow[] = [];
	if (artFetch !== 'off') {
		const networkText = artFetch === 'wifi' ? 'Wi-Fi' : 'Wi-Fi and mobile data';
		rows.push({
			icon: 'earth',
			title: `${verb} Fetch missing art`,
			subtitle: `Album and artist names are sent online to find covers, over ${networkText}.`,
		});
	}
	if (isLockScreenExtensionEnabled) {
		rows.push({
			icon: 'cellphone-lock',
			title: `${verb} Lock screen extension`,
			subtitle: 'DashClock widgets can see the song that is playing.',
		});
	}
	return rows;
}

/** Returns an empty string when there are no `items`. */
export function formatNonzeroCount(items: readonly unknown[], singular: string): string {
	return items.length > 0 ? formatCount(items.length, singular) : '';
}

function formatReplacedCount(items: readonly unknown[]): string {
	return items.length > 0 ? `replaces ${formatNumber(items.length)} set on this device` : '';
}

function formatNames(items: readonly { readonly name: string }[]): string {
	const names = items
		.slice(0, MAX_LISTED_NAMES)
		.map(({ name }) => name)
		.join(', ');
	const unlistedCount = items.length - MAX_LISTED_NAMES;
	return unlistedCount > 0 ? `${names} and ${formatNumber(unlistedCount)} more` : names;
}

function formatLibraryChange({
	name,
	isNew,
	isActivated,
	addedDirectories,
}: LibraryChange): string {
	const details = joinDetails([
		isNew && 'new library',
		formatNonzeroCount(addedDirectories, 'added folder'),
		isActivated && 'in use',
	]);
	return `${name}: ${details}`;
}

function formatPlaylistChanges({ playlistChanges }: RestorePlan): string {
	const newPlaylists = playlistChanges.filter(({ isNew }) => isNew);
	const extendedPlaylists = playlistChanges.filter(({ isNew }) => !isNew);
	const addedCount = extendedPlaylists.reduce((sum, change) => sum + change.addedCount, 0);
	return [
		newPlaylists.length > 0 && `New: ${formatNames(newPlaylists)}`,
		addedCount > 0 &&
			`${formatCount(addedCount, 'more song')} in ${formatNames(extendedPlaylists)}`,
	]
		.filter(Boolean)
		.join('\n');
}

function formatRatingChanges({ trackChanges: { ratings } }: RestorePlan): string {
	return joinDetails([
		formatNonzeroCount(ratings, 'song'),
		formatReplacedCount(ratings.filter(({ current }) => current.rating > 0)),
	]);
}

function formatEqProfileChanges({
	globalEqProfile,
	trackChanges: { eqProfiles },
}: RestorePlan): string {
	return joinDetails([
		globalEqProfile && 'Global settings',
		formatNonzeroCount(eqProfiles, 'song'),
		formatReplacedCount(eqProfiles.filter(({ current }) => current.eqProfile)),
	]);
}

function formatBlacklistChanges({ newBlacklistEntries, trackChanges }: RestorePlan): string {
	return joinDetails([
		formatNonzeroCount(
			newBlacklistEntries.filter(({ type }) => type === 'artist'),
			'artist'
		),
		formatNonzeroCount(
			newBlacklistEntries.filter(({ type }) => type === 'album'),
			'album'
		),
		formatNonzeroCount(trackChanges.blacklistEntries, 'song'),
	]);
}

function formatSettingChanges({ changedSettings }: RestorePlan): string {
	const labels = Object.entries(SETTING_LABELS)
		.filter(([name]) => name in changedSettings)
		.map(([, label]) => label);
	return [...new Set(labels)].join(', ');
}
