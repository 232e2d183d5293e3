import { formatCount, formatNumber } from '@/src/domain/format';

import type { TagEdits } from './tag-edits';
import { TAG_FIELD_LABELS } from './tag-fields';
import type { TagSaveResult, TagSelection } from './tag-selection';

export const UNMODIFIABLE_FILE_TITLE = "File can't be modified";

export function formatSavedCount(savedCount: number, trackCount: number): string {
	if (savedCount === 0) return 'No tags saved';
	if (trackCount === 1) return 'Tags saved';
	const prefix = savedCount < trackCount ? `${formatNumber(savedCount)} of ` : '';
	return `Tags saved in ${prefix}${formatCount(trackCount, 'song')}`;
}

export function formatReportTitle({ failures, hiddenTrackCount }: TagSaveResult): string {
	if (failures.length === 0) return `${formatCount(hiddenTrackCount, 'song')} now hidden`;
	if (failures.length === 1) return UNMODIFIABLE_FILE_TITLE;
	return `${formatCount(failures.length, 'file')} can't be modified`;
}

export function formatReportMessage(result: TagSaveResult, trackCount: number): string {
	const savedText = `${formatSavedCount(result.completedCount, trackCount)}.`;
	if (result.hiddenTrackCount === 0) return `${savedText} Your edits are still in the editor.`;
	const hiddenText = formatCount(result.hiddenTrackCount, 'song');
	return `${savedText} The new tags put ${hiddenText} under an artist or album that you've hidden. You can restore it in Settings, under Blacklist.`;
}

/** Returns null unless `edits` overwrite values that differ between the selected files. */
export function formatOverwriteWarning(selection: TagSelection, edits: TagEdits): string | null {
	const mixedEdits = [
		...selection.mixedFields.map((field) => ({
			label: TAG_FIELD_LABELS[field],
			value: edits[field],
		})),
		...(selection.isCoverMixed ? [{ label: 'Cover', value: edits.cover }] : []),
	].filter(({ value }) => value !== undefined);
	if (mixedEdits.length === 0) return null;

	const countText = formatCount(selection.fileCount, 'song');
	const sentences = mixedEdits.map(({ label, value }) =>
		value === null
			? `${label} will be removed from all ${countText}.`
			: `${label} will be the same in all ${countText}.`
	);
	return `${sentences.join(' ')} This can't be undone.`;
}
