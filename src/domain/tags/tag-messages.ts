import { formatCount, formatNumber } from '@/src/domain/format';

import { TAG_FIELD_LABELS, type TagField } from './tag-fields';
import type { TagSaveResult } from './tag-selection';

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

export function formatOverwriteWarning(fields: readonly TagField[], fileCount: number): string {
	const labels = fields.map((field) => TAG_FIELD_LABELS[field]).join(', ');
	return `${labels} will be the same in all ${formatCount(fileCount, 'song')}. This can't be undone.`;
}
