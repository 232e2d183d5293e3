import { useState, type ReactElement } from 'react';

import { SearchField } from '@/src/components/search/search-field';
import { SearchResultsView } from '@/src/components/search/search-results-view';
import { SearchSuggestions } from '@/src/components/search/search-suggestions';
import { Screen } from '@/src/components/ui/screen';
import { TabHeader } from '@/src/components/ui/tab-header';
import { useWindowClass } from '@/src/hooks/use-window-class';

export function SearchScreen(): ReactElement {
	const { isCompactHeight } = useWindowClass();
	const [text, setText] = useState('');
	const query = text.trim();

	return (
		<Screen isWidthLimited>
			{!isCompactHeight && <TabHeader title="Search" />}
			<SearchField text={text} onChangeText={setText} />
			{query === '' ? (
				<SearchSuggestions />
			) : (
				<SearchResultsView query={query} onClearQuery={() => setText('')} />
			)}
		</Screen>
	);
}
