import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Makes the Escape key act as Android's Back button, which react-native-web does not provide. */
export function installBackButton(): void {
	const listeners = new Set<BackListener>();
	BackHandler.addEventListener = (_eventName, listener) => {
		listeners.add(listener);
		return { remove: () => listeners.delete(listener) };
	};

	window.addEventListener(
		'keydown',
		({ key, timeStamp }) => {
			if (key !== 'Escape') return;
			[...listeners]
				.reverse()
				.some((listener) => listener({ type: 'hardwareBackPress', timeStamp }));
		},
		{ capture: true }
	);
}
