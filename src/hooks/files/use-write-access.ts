import { useCallback, useState } from 'react';

import { getFailureReason } from '@/src/domain/files/failure-reason';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

export interface WriteAccessPrompt {
	readonly directoryName: string;
	/** True after the system picker closed without granting the directory. */
	readonly isRetry: boolean;
	readonly respond: (isAccepted: boolean) => void;
}

export interface WriteAccessControls {
	/** Pass to `WriteAccessDialog`. */
	readonly prompt: WriteAccessPrompt | null;
	/**
	 * Explains and requests each missing tree grant, and resolves with false if one is not given.
	 * A restricted directory passes; writing to it then fails with the reason.
	 */
	readonly ensureWriteAccess: (directoryPaths: readonly string[]) => Promise<boolean>;
}

export function useWriteAccess(): WriteAccessControls {
	const { files } = useServices();
	const { showToast } = useToast();
	const [prompt, setPrompt] = useState<WriteAccessPrompt | null>(null);

	const ensureWriteAccess = useCallback(
		async (directoryPaths: readonly string[]) => {
			try {
				let isRetry = false;
				for (;;) {
					const directoryPath = await files.findUngrantedDirectory(directoryPaths);
					if (directoryPath === null) return true;
					const directoryName = await files.getDirectoryName(directoryPath);
					const isAccepted = await new Promise<boolean>((respond) =>
						setPrompt({ directoryName, isRetry, respond })
					);
					setPrompt(null);
					if (!isAccepted) return false;
					isRetry = !(await files.requestWriteAccess(directoryPath));
				}
			} catch (error) {
				showToast(getFailureReason(error));
				return false;
			}
		},
		[files, showToast]
	);

	return { prompt, ensureWriteAccess };
}
