import { useState } from 'react';

import { getFailureReason } from '@/src/domain/files/failure-reason';
import type { FileOperationProgress } from '@/src/domain/files/file-operation';
import type { TagEdits } from '@/src/domain/tags/tag-edits';
import { TAG_FIELDS, type TagField } from '@/src/domain/tags/tag-fields';
import { formatOverwriteWarning, formatSavedCount } from '@/src/domain/tags/tag-messages';
import type { TagSaveResult, TagSelection } from '@/src/domain/tags/tag-selection';
import { useWriteAccess, type WriteAccessPrompt } from '@/src/hooks/files/use-write-access';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

export type TagSaveState =
	| { readonly phase: 'editing' | 'saved' }
	| {
			readonly phase: 'confirming';
			readonly warning: string;
			readonly respond: (isConfirmed: boolean) => void;
	  }
	| {
			readonly phase: 'saving';
			readonly progress?: FileOperationProgress;
			readonly cancel?: () => void;
	  }
	| { readonly phase: 'reporting'; readonly result: TagSaveResult; readonly dismiss: () => void };

export interface TagSaveControls {
	readonly state: TagSaveState;
	readonly writeAccessPrompt: WriteAccessPrompt | null;
	/** The shared fields whose loaded value a partial save has replaced in some files. */
	readonly staleFields: readonly TagField[];
	/** Ends in the phase `saved` only if every file was written. Never rejects. */
	readonly saveEdits: (edits: TagEdits) => Promise<void>;
}

export function useTagSave(selection: TagSelection): TagSaveControls {
	const { tags } = useServices();
	const { showToast } = useToast();
	const { prompt, ensureWriteAccess } = useWriteAccess();
	const [state, setState] = useState<TagSaveState>({ phase: 'editing' });
	const [writtenEdits, setWrittenEdits] = useState<TagEdits>({});
	const { trackIds, mixedFields, directoryPaths } = selection;

	async function confirmOverwrite(edits: TagEdits): Promise<boolean> {
		const warning = formatOverwriteWarning(selection, edits);
		if (warning === null) return true;
		const isConfirmed = await new Promise<boolean>((respond) =>
			setState({ phase: 'confirming', warning, respond })
		);
		setState({ phase: 'editing' });
		return isConfirmed;
	}

	function writeEdits(edits: TagEdits): Promise<TagSaveResult> {
		const controller = new AbortController();
		function cancel(): void {
			controller.abort();
			setState({ phase: 'saving' });
		}

		setState({ phase: 'saving' });
		return tags.saveTags(trackIds, edits, {
			signal: controller.signal,
			onProgress(progress) {
				if (progress.totalCount > 1) setState({ phase: 'saving', progress, cancel });
			},
		});
	}

	async function reportResult(result: TagSaveResult): Promise<void> {
		if (result.failures.length > 0 || result.hiddenTrackCount > 0) {
			await new Promise<void>((dismiss) => setState({ phase: 'reporting', result, dismiss }));
		} else {
			showToast(formatSavedCount(result.completedCount, trackIds.length));
		}
	}

	async function saveEdits(edits: TagEdits): Promise<void> {
		if (!(await confirmOverwrite(edits)) || !(await ensureWriteAccess(directoryPaths))) return;
		try {
			const result = await writeEdits(edits);
			if (result.completedCount > 0) setWrittenEdits({ ...writtenEdits, ...edits });
			await reportResult(result);
			setState({ phase: result.completedCount === trackIds.length ? 'saved' : 'editing' });
		} catch (error) {
			showToast(`Couldn't save. ${getFailureReason(error)}`);
			setState({ phase: 'editing' });
		}
	}

	const staleFields = TAG_FIELDS.filter(
		(field) => field in writtenEdits && !mixedFields.includes(field)
	);
	return { state, staleFields, writeAccessPrompt: prompt, saveEdits };
}
