import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { LibraryDetailPane } from '@/src/components/library/library-detail-pane';
import { LibraryListPane } from '@/src/components/library/library-list-pane';
import { FloatingMiniPlayer } from '@/src/components/shell/floating-mini-player';
import { Screen } from '@/src/components/ui/screen';
import type { LibraryTabKey } from '@/src/hooks/browse/use-default-pane-collection';
import { useDetailPane } from '@/src/hooks/browse/use-detail-pane';
import {
	CurrentCollectionContext,
	OpenInPaneContext,
} from '@/src/hooks/browse/use-open-collection';
import { useWindowClass } from '@/src/hooks/use-window-class';

export function LibraryScreen(): ReactElement {
	const { hasDetailPane } = useWindowClass();
	const [tabKey, setTabKey] = useState<LibraryTabKey>('tracks');
	const paneState = useDetailPane(tabKey, hasDetailPane);
	// An empty list takes the whole width instead of leaving a blank pane beside it.
	const pane = hasDetailPane && paneState.collection !== null ? paneState : null;

	return (
		<Screen>
			<View style={styles.panes}>
				<View style={pane ? styles.listPane : styles.fullWidthPane}>
					<OpenInPaneContext value={pane?.resetToCollection ?? null}>
						<CurrentCollectionContext value={pane?.collection ?? null}>
							<LibraryListPane tabKey={tabKey} onTabChange={setTabKey} />
						</CurrentCollectionContext>
					</OpenInPaneContext>
				</View>
				{pane && <LibraryDetailPane pane={pane} />}
			</View>
			{hasDetailPane && !pane && <FloatingMiniPlayer />}
		</Screen>
	);
}

const styles = StyleSheet.create({
	panes: { flex: 1, flexDirection: 'row' },
	listPane: { width: '46%', minWidth: 300, paddingRight: SPACING.sm },
	fullWidthPane: { flex: 1 },
});
