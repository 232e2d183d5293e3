import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/spacing';
import { ConnectedView } from '@/src/components/locker/connected-view';
import { SignInView } from '@/src/components/locker/sign-in-view';
import { Screen } from '@/src/components/ui/screen';
import { ScreenHeader } from '@/src/components/ui/screen-header';
import { ScreenScrollView } from '@/src/components/ui/screen-scroll-view';
import { useLockerState } from '@/src/hooks/locker/use-locker';

export function LockerScreen(): ReactElement {
	const state = useLockerState();

	return (
		<Screen isWidthLimited>
			<ScreenHeader title="Online locker" />
			<ScreenScrollView contentContainerStyle={styles.content}>
				{state.status === 'connected' ? (
					<ConnectedView state={state} />
				) : (
					<SignInView state={state} />
				)}
			</ScreenScrollView>
		</Screen>
	);
}

const styles = StyleSheet.create({
	content: { gap: SPACING.lg },
});
