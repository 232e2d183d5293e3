import { renderAsync } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '@/app/app';

import type { TestApp } from './test-app';

export const PHONE_SIZE = { width: 390, height: 844 };
export const TABLET_SIZE = { width: 1280, height: 800 };

export function renderApp({ services }: TestApp, windowSize = PHONE_SIZE) {
	const dimensions = { ...windowSize, scale: 2, fontScale: 1 };
	Dimensions.set({ window: dimensions, screen: dimensions });
	return renderAsync(<App services={services} />);
}
