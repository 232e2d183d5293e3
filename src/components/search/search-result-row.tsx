import type { ReactElement } from 'react';

import { CollectionRow } from '@/src/components/browse/collection-row';
import { TrackRow } from '@/src/components/browse/track-row';
import type { CollectionSummary } from '@/src/domain/catalog/collection-summary';
import type { TrackSummary } from '@/src/domain/track';
import { usePlaySearchResult } from '@/src/hooks/search/use-play-search-result';

interface SearchResultRowProps {
	readonly query: string;
	readonly result: TrackSummary | CollectionSummary;
}

export function SearchResultRow({ query, result }: SearchResultRowProps): ReactElement {
	const playSearchResult = usePlaySearchResult();
	if ('collection' in result) return <CollectionRow summary={result} />;

	return (
		<TrackRow track={result} onPress={() => playSearchResult({ query, trackId: result.id })} />
	);
}
