import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Keyboard, type TextInput } from 'react-native';

import { SelectionBar } from '@/src/components/item-actions/selection-bar';
import { SearchField } from '@/src/components/search/search-field';
import { SearchResultsView } from '@/src/components/search/search-results-view';
import { SearchSuggestions } from '@/src/components/search/search-suggestions';
import { Screen } from '@/src/components/ui/screen';
import { TabHeader } from '@/src/components/ui/tab-header';
import { SelectionContext, useSelection } from '@/src/hooks/browse/use-selection';
import { useSearchSelectionSource } from '@/src/hooks/browse/use-selection-sources';
import type { TabParamList } from '@/src/hooks/use-app-navigation';
import { useWindowClass } from '@/src/hooks/use-window-class';

export function SearchScreen({
	navigation,
}: BottomTabScreenProps<TabParamList, 'Search'>): ReactElement {
	const { isCompactHeight } = useWindowClass();
	const inputRef = useRef<TextInput>(null);
	const [text, setText] = useState('');
	const query = text.trim();
	const selection = useSelection(useSearchSelectionSource(query));

	useEffect(() => navigation.addListener('blur', () => Keyboard.dismiss()), [navigation]);
	useEffect(
		() =>
			navigation.addListener('tabPress', () => {
				if (navigation.isFocused()) inputRef.current?.focus();
			}),
		[navigation]
	);

	const handleChangeText = (nextText: string): void => {
		selection.clearSelection();
		setText(nextText);
	};
	const handleNewSearch = (): void => {
		handleChangeText('');
		inputRef.current?.focus();
	};

	return (
		<Screen>
			{selection.isActive && <SelectionBar selection={selection} />}
			{!selection.isActive && !isCompactHeight && <TabHeader title="Search" />}
			<SearchField inputRef={inputRef} text={text} onChangeText={handleChangeText} />
			{query === '' ? (
				<SearchSuggestions />
			) : (
				<SelectionContext value={selection}>
					<SearchResultsView
						query={query}
						onClearQuery={() => handleChangeText('')}
						onNewSearch={handleNewSearch}
					/>
				</SelectionContext>
			)}
		</Screen>
	);
}
