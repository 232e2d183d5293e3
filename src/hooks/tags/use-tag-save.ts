import { useState } from 'react';

import { getFailureReason } from '@/src/domain/files/failure-reason';
import type { TagEdits } from '@/src/domain/tags/tag-edits';
import { TAG_FIELDS, type TagField } from '@/src/domain/tags/tag-fields';
import { formatOverwriteWarning, formatSavedCount } from '@/src/domain/tags/tag-messages';
import type { TagSaveResult, TagSelection } from '@/src/domain/tags/tag-selection';
import { useFileBatch, type RunningBatch } from '@/src/hooks/files/use-file-batch';
import { useWriteAccess, type WriteAccessPrompt } from '@/src/hooks/files/use-write-access';
import { usePrompt, type Prompt } from '@/src/hooks/use-prompt';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

export interface TagSaveState {
	/** Its content is the warning that names the mixed values. */
	readonly overwritePrompt: Prompt<string, boolean> | null;
	readonly writeAccessPrompt: WriteAccessPrompt | null;
	readonly runningBatch: RunningBatch | null;
	readonly reportPrompt: Prompt<TagSaveResult> | null;
}

interface TagSaveControls {
	/** Pass to `TagSaveDialog`. */
	readonly state: TagSaveState;
	/** True once every file has been written. */
	readonly isSaved: boolean;
	/** The shared fields whose loaded value a partial save has replaced in some files. */
	readonly staleFields: readonly TagField[];
	/** Never rejects. */
	readonly saveEdits: (edits: TagEdits) => Promise<void>;
}

export function useTagSave(selection: TagSelection): TagSaveControls {
	const { tags } = useServices();
	const { showToast } = useToast();
	const { prompt: writeAccessPrompt, ensureWriteAccess } = useWriteAccess();
	const { runningBatch, runBatch } = useFileBatch<TagSaveResult>();
	const [overwritePrompt, confirmOverwrite] = usePrompt<string, boolean>();
	const [reportPrompt, showReport] = usePrompt<TagSaveResult>();
	const [writtenEdits, setWrittenEdits] = useState<TagEdits>({});
	const [isSaved, setIsSaved] = useState(false);
	const { trackIds, mixedFields, directoryPaths } = selection;

	async function saveEdits(edits: TagEdits): Promise<void> {
		const warning = formatOverwriteWarning(selection, edits);
		if (warning !== null && !(await confirmOverwrite(warning))) return;
		if (!(await ensureWriteAccess(directoryPaths))) return;

		try {
			const result = await runBatch((options) => tags.saveTags(trackIds, edits, options));
			if (result.completedCount > 0) setWrittenEdits({ ...writtenEdits, ...edits });
			if (result.failures.length > 0 || result.hiddenTrackCount > 0) await showReport(result);
			else showToast(formatSavedCount(result.completedCount, trackIds.length));
			setIsSaved(result.completedCount === trackIds.length);
		} catch (error) {
			showToast(`Couldn't save. ${getFailureReason(error)}`);
		}
	}

	return {
		state: { overwritePrompt, writeAccessPrompt, runningBatch, reportPrompt },
		isSaved,
		staleFields: TAG_FIELDS.filter(
			(field) => field in writtenEdits && !mixedFields.includes(field)
		),
		saveEdits,
	};
}
