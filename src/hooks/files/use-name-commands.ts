import { getFailureReason } from '@/src/domain/files/failure-reason';
import { useServices } from '@/src/hooks/use-services';

/** Each command rejects with a message for users, which `TextInputDialog` shows under its field. */
export interface NameCommands {
	readonly createDirectory: (parentPath: string, name: string) => Promise<void>;
	readonly renameEntry: (path: string, newName: string) => Promise<void>;
}

export function useNameCommands(): NameCommands {
	const { files } = useServices();
	return {
		createDirectory: (parentPath, name) =>
			files.createDirectory(parentPath, name).catch(throwFailureReason),
		renameEntry: (path, newName) => files.renameEntry(path, newName).catch(throwFailureReason),
	};
}

function throwFailureReason(error: unknown): never {
	throw new Error(getFailureReason(error), { cause: error });
}
