import { useState, type ReactElement } from 'react';

import { SearchField } from '@/src/components/search/search-field';
import { SearchResultsView } from '@/src/components/search/search-results-view';
import { SearchSuggestions } from '@/src/components/search/search-suggestions';
import { Screen } from '@/src/components/ui/screen';
import { TabHeader } from '@/src/components/ui/tab-header';
import { useWindowClass } from '@/src/hooks/use-window-class';

/** In a shorter window, such as a phone in landscape, the results need the header's space. */
const MIN_HEADER_WINDOW_HEIGHT = 480;

export function SearchScreen(): ReactElement {
	const hasHeader = useWindowClass().height >= MIN_HEADER_WINDOW_HEIGHT;
	const [text, setText] = useState('');
	const query = text.trim();

	return (
		<Screen isWidthLimited>
			{hasHeader && <TabHeader title="Search" />}
			<SearchField text={text} onChangeText={setText} />
			{query === '' ? (
				<SearchSuggestions />
			) : (
				<SearchResultsView query={query} onClearQuery={() => setText('')} />
			)}
		</Screen>
	);
}
