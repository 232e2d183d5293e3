import type { ReactElement } from 'react';

import { TagEditorFallback } from '@/src/components/tags/tag-editor-fallback';
import { TagEditorHeader } from '@/src/components/tags/tag-editor-header';
import { TagForm } from '@/src/components/tags/tag-form';
import { Screen } from '@/src/components/ui/screen';
import { useTagSelection } from '@/src/hooks/tags/use-tag-selection';
import type { RootScreenProps } from '@/src/hooks/use-app-navigation';

export function TagEditorScreen({ route }: RootScreenProps<'TagEditor'>): ReactElement {
	const { collection, name } = route.params;
	const query = useTagSelection(collection);

	return (
		<Screen isWidthLimited>
			{query.data ? (
				<TagForm name={name} selection={query.data} />
			) : (
				<>
					<TagEditorHeader />
					<TagEditorFallback query={query} />
				</>
			)}
		</Screen>
	);
}
