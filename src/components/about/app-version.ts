import Constants from 'expo-constants';

export function getVersionLabel(): string {
	return `Version ${Constants.expoConfig?.version ?? 'unknown'}`;
}
