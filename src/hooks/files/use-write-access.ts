import { getFailureReason } from '@/src/domain/files/failure-reason';
import { usePrompt, type Prompt } from '@/src/hooks/use-prompt';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

interface WriteAccessRequest {
	readonly directoryName: string;
	/** True after the system picker closed without granting the directory. */
	readonly isRetry: boolean;
}

export type WriteAccessPrompt = Prompt<WriteAccessRequest, boolean>;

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
	const [prompt, confirmRequest] = usePrompt<WriteAccessRequest, boolean>();

	async function ensureWriteAccess(directoryPaths: readonly string[]): Promise<boolean> {
		try {
			let isRetry = false;
			for (;;) {
				const directoryPath = await files.findUngrantedDirectory(directoryPaths);
				if (directoryPath === null) return true;
				const directoryName = await files.getDirectoryName(directoryPath);
				if (!(await confirmRequest({ directoryName, isRetry }))) return false;
				isRetry = !(await files.requestWriteAccess(directoryPath));
			}
		} catch (error) {
			showToast(getFailureReason(error));
			return false;
		}
	}

	return { prompt, ensureWriteAccess };
}
