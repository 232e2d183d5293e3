import type { ServiceContext } from '@/src/application/service-context';
import type { CatalogService } from '@/src/application/services/catalog/catalog-service';
import {
	countBlacklistEntries,
	deleteAllBlacklistEntries,
	deleteBlacklistEntries,
	getBlacklistPage,
	insertBlacklistEntries,
} from '@/src/database/blacklist/blacklist-repository';
import type { SqlTransaction } from '@/src/database/sql-client';
import {
	getGroupBlacklistKeys,
	type BlacklistEntry,
	type BlacklistKeys,
} from '@/src/domain/blacklist';
import type { PageRange } from '@/src/domain/catalog/library-list';
import type { CollectionRef } from '@/src/domain/collection';

/** Hides tracks in every library. It changes no file, rating, play count or playlist entry. */
export interface BlacklistService {
	/** Counts a track once, even when a playlist repeats it. */
	countTracksToHide(collection: CollectionRef): Promise<number>;
	/**
	 * Hides artists and albums by key, which covers tracks added later, and any other collection
	 * by its current tracks. Resolves with the ids of the new entries.
	 */
	hideCollection(collection: CollectionRef): Promise<string[]>;
	/** Resolves with the ids of the new entries. */
	addEntries(keys: BlacklistKeys): Promise<string[]>;
	removeEntries(entryIds: readonly string[]): Promise<void>;
	removeAllEntries(): Promise<void>;
	countEntries(): Promise<number>;
	/** Lists entries newest first. */
	getEntryPage(range: PageRange): Promise<BlacklistEntry[]>;
}

type BlacklistDependencies = Pick<ServiceContext, 'sql' | 'changes'> & {
	readonly catalog: CatalogService;
};

export function createBlacklistService({
	sql,
	changes,
	catalog,
}: BlacklistDependencies): BlacklistService {
	async function changeEntries<Result>(
		write: (transaction: SqlTransaction) => Promise<Result>
	): Promise<Result> {
		const result = await sql.runTransaction(write);
		await changes.publish('trackVisibility');
		return result;
	}

	function addEntries(keys: BlacklistKeys): Promise<string[]> {
		return changeEntries((transaction) => insertBlacklistEntries(transaction, keys));
	}

	return {
		countTracksToHide: async (collection) =>
			new Set(await catalog.getTrackIds(collection)).size,
		async hideCollection(collection) {
			const groupKeys = getGroupBlacklistKeys(collection);
			return addEntries(
				groupKeys ?? { type: 'track', keys: await catalog.getTrackIds(collection) }
			);
		},
		addEntries,
		removeEntries: (entryIds) =>
			changeEntries((transaction) => deleteBlacklistEntries(transaction, entryIds)),
		removeAllEntries: () => changeEntries(deleteAllBlacklistEntries),
		countEntries: () => countBlacklistEntries(sql),
		getEntryPage: (range) => getBlacklistPage(sql, range),
	};
}
