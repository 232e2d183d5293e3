import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '@/lib/theme/shapes';
import { SPACING } from '@/lib/theme/spacing';
import { useAppTheme } from '@/lib/theme/use-app-theme';
import { getDetailLayout } from '@/src/components/detail/detail-layout';
import { DetailSkeleton } from '@/src/components/detail/detail-skeleton';
import { DetailView } from '@/src/components/detail/detail-view';
import { FloatingMiniPlayer } from '@/src/components/shell/floating-mini-player';
import { serializeCollection } from '@/src/domain/browse/collection-identity';
import type { DetailPaneState } from '@/src/hooks/browse/use-detail-pane';
import { useLayoutWidth } from '@/src/hooks/browse/use-layout-width';
import { OpenInPaneContext } from '@/src/hooks/browse/use-open-collection';
import { useBackHandler } from '@/src/hooks/use-back-handler';
import { useToastOffset } from '@/src/hooks/use-toast';
import { useWindowClass } from '@/src/hooks/use-window-class';

const DETAIL_PANE_MARGIN = SPACING.md;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

function PaneSurface({ children }: PropsWithChildren): ReactElement {
	const backgroundColor = useAppTheme().colors.surfaceContainer;
	return (
		<View style={[styles.surface, { backgroundColor }]}>
			{children}
			<FloatingMiniPlayer surface="surfaceContainer" />
		</View>
	);
}

export function LibraryDetailPane({ pane }: { readonly pane: DetailPaneState }): ReactElement {
	const { collection, hasPreviousCollection, pushCollection, replaceCollection } = pane;
	const { width: windowWidth, height } = useWindowClass();
	const [width, handleLayout] = useLayoutWidth(windowWidth / 2);
	const marginBottom = useSafeAreaInsets().bottom + DETAIL_PANE_MARGIN;
	const handleBack = (): void => replaceCollection(null);
	useBackHandler(hasPreviousCollection, handleBack);
	useToastOffset(DETAIL_PANE_MARGIN);

	return (
		<View testID="detail-pane" onLayout={handleLayout} style={[styles.pane, { marginBottom }]}>
			<SafeAreaInsetsContext value={NO_INSETS}>
				<OpenInPaneContext value={pushCollection}>
					{collection ? (
						<DetailView
							key={serializeCollection(collection)}
							collection={collection}
							width={width}
							renderContainer={(content) => <PaneSurface>{content}</PaneSurface>}
							onBack={hasPreviousCollection ? handleBack : undefined}
							onMissing={replaceCollection}
						/>
					) : (
						<PaneSurface>
							<DetailSkeleton layout={getDetailLayout({ width, height })} />
						</PaneSurface>
					)}
				</OpenInPaneContext>
			</SafeAreaInsetsContext>
		</View>
	);
}

const styles = StyleSheet.create({
	pane: { flex: 1, marginTop: SPACING.sm, marginRight: DETAIL_PANE_MARGIN },
	surface: { flex: 1, borderRadius: RADIUS.sheet, overflow: 'hidden' },
});
