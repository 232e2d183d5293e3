import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, type Role } from 'react-native';

type AccessibleName = string | RegExp;

/** Waits until the control is on screen and enabled, then presses it. */
export async function pressByRole(role: Role, name: AccessibleName) {
	await fireEventAsync.press(await screen.findByRole(role, { name, disabled: false }));
}

export function pressButton(name: AccessibleName) {
	return pressByRole('button', name);
}

export function openTab(name: string) {
	return pressByRole('tab', name);
}

export async function longPressButton(name: AccessibleName) {
	await fireEventAsync(await screen.findByRole('button', { name }), 'longPress');
}

export async function pressSystemBack() {
	await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
