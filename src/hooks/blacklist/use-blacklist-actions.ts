import { isSingleBlacklistItem, type BlacklistEntry } from '@/src/domain/blacklist';
import type { NamedCollection } from '@/src/domain/collection';
import { formatCount } from '@/src/domain/format';
import { useFailureToast } from '@/src/hooks/player/use-failure-toast';
import { useServices } from '@/src/hooks/use-services';
import { useToast } from '@/src/hooks/use-toast';

/** Each action reports its outcome in a toast, and finishes even if its caller unmounts. */
export interface BlacklistActions {
	readonly hideCollection: (target: NamedCollection) => void;
	readonly restoreEntry: (entry: BlacklistEntry) => void;
	readonly restoreAllEntries: () => void;
}

export function useBlacklistActions(): BlacklistActions {
	const { blacklist } = useServices();
	const { showToast } = useToast();
	const reportFailure = useFailureToast();

	function runChange(change: Promise<unknown>): void {
		void reportFailure(change, "Couldn't change the blacklist");
	}

	async function hideCollection({ collection, name }: NamedCollection): Promise<void> {
		const entryIds = await blacklist.hideCollection(collection);
		const subject = isSingleBlacklistItem(collection)
			? `“${name}”`
			: formatCount(entryIds.length, collection.kind === 'albums' ? 'album' : 'song');
		showToast(`${subject} hidden`, {
			onUndo: () => runChange(blacklist.removeEntries(entryIds)),
		});
	}

	async function restoreEntry({ id, type, key, name }: BlacklistEntry): Promise<void> {
		await blacklist.removeEntries([id]);
		showToast(`“${name}” restored`, {
			onUndo: () => runChange(blacklist.addEntries({ type, keys: [key] })),
		});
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
