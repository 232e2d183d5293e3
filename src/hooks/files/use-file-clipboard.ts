import { useState } from 'react';

import { getAccessDirectory, type FileEntry } from '@/src/domain/files/file-entry';
import type { FileClipboard } from '@/src/domain/files/file-operation';

import { useFileOperation, type FileOperationState } from './use-file-operation';
import type { WriteAccessControls } from './use-write-access';

export interface ClipboardContents {
	readonly mode: FileClipboard['mode'];
	readonly entries: readonly FileEntry[];
}

interface FileClipboardControls {
	readonly contents: ClipboardContents | null;
	readonly pasteState: FileOperationState;
	readonly setContents: (contents: ClipboardContents | null) => void;
	readonly pasteInto: (directoryPath: string) => Promise<void>;
}

export function useFileClipboard({
	ensureWriteAccess,
}: WriteAccessControls): FileClipboardControls {
	const [contents, setContents] = useState<ClipboardContents | null>(null);
	const { state, pasteFiles } = useFileOperation();

	async function pasteInto(directoryPath: string): Promise<void> {
		if (!contents) return;
		const { mode, entries } = contents;
		// Emptying the clipboard first makes a second tap on Paste harmless.
		setContents(null);
		const hasAccess = await ensureWriteAccess([
			directoryPath,
			...entries.map(getAccessDirectory),
		]);
		const paths = entries.map(({ path }) => path);
		const result = hasAccess ? await pasteFiles({ mode, paths }, directoryPath) : null;

		const isInterrupted = !result || result.isCancelled || result.failures.length > 0;
		if (isInterrupted && !result?.completedCount) setContents(contents);
	}

	return { contents, pasteState: state, setContents, pasteInto };
}
