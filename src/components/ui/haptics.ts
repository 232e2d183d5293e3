import { AndroidHaptics, performAndroidHapticsAsync } from 'expo-haptics';

export function triggerLongPressHaptic(): void {
	void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
}

export function triggerTickHaptic(): void {
	void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
}
