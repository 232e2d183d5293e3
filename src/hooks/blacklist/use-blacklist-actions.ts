import { isSingleBlacklistItem, type BlacklistEntry } from '@/src/domain/blacklist';
import type { NamedCollection } from '@/src/domain/collection';
import { formatCount } from '@/src/domain/format';
import { useActionToasts } from '@/src/hooks/use-action-toasts';
import { useServices } from '@/src/hooks/use-services';

/** Each action reports its outcome in a toast, and finishes even if its caller unmounts. */
export interface BlacklistActions {
	readonly hideCollection: (target: NamedCollection) => void;
	readonly restoreEntry: (entry: BlacklistEntry) => void;
	readonly restoreAllEntries: () => void;
}

export function useBlacklistActions(): BlacklistActions {
	const { blacklist } = useServices();
	const { showToast, showUndoToast, reportFailure } = useActionToasts();

	function runChange(change: Promise<unknown>): void {
		void reportFailure(change, "Couldn't change the blacklist");
	}

	async function hideCollection({ collection, name }: NamedCollection): Promise<void> {
		const entryIds = await blacklist.hideCollection(collection);
		const subject = isSingleBlacklistItem(collection)
			? `“${name}”`
			: formatCount(entryIds.length, collection.kind === 'albums' ? 'album' : 'song');
		showUndoToast(`${subject} hidden`, () => blacklist.removeEntries(entryIds));
	}

	async function restoreEntry({ id, type, key, name }: BlacklistEntry): Promise<void> {
		await blacklist.removeEntries([id]);
		showUndoToast(`“${name}” restored`, () => blacklist.addEntries({ type, keys: [key] }));
	}

	async function restoreAllEntries(): Promise<void> {
		await blacklist.removeAllEntries();
		showToast('Everything restored');
	}

	return {
		hideCollection: (target) => runChange(hideCollection(target)),
		restoreEntry: (entry) => runChange(restoreEntry(entry)),
		restoreAllEntries: () => runChange(restoreAllEntries()),
	};
}
