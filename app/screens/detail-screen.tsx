import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DetailView } from '@/src/components/detail/detail-view';
import { FloatingMiniPlayer } from '@/src/components/shell/floating-mini-player';
import { Screen } from '@/src/components/ui/screen';
import { serializeCollection } from '@/src/domain/browse/collection-identity';
import type { CollectionRef } from '@/src/domain/collection';
import type { RootScreenProps } from '@/src/hooks/use-app-navigation';
import { useWindowClass } from '@/src/hooks/use-window-class';

function renderContainer(content: ReactNode): ReactElement {
	return (
		<>
			<Screen edges={['left', 'right']}>{content}</Screen>
			<FloatingMiniPlayer />
		</>
	);
}

export function DetailScreen({ route, navigation }: RootScreenProps<'Detail'>): ReactElement {
	const { collection } = route.params;
	const { width } = useWindowClass();
	const insets = useSafeAreaInsets();

	const handleMissing = (successor: CollectionRef | null): void => {
		if (successor) navigation.setParams({ collection: successor });
	};

	return (
		<DetailView
			key={serializeCollection(collection)}
			collection={collection}
			width={width - insets.left - insets.right}
			topInset={insets.top}
			renderContainer={renderContainer}
			onBack={navigation.goBack}
			onMissing={handleMissing}
		/>
	);
}
