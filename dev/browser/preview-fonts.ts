import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { GoogleSansFlex_400Regular } from '@expo-google-fonts/google-sans-flex/400Regular';
import { GoogleSansFlex_500Medium } from '@expo-google-fonts/google-sans-flex/500Medium';
import { GoogleSansFlex_700Bold } from '@expo-google-fonts/google-sans-flex/700Bold';
import { Oswald_600SemiBold } from '@expo-google-fonts/oswald/600SemiBold';

/** The fonts that app.json embeds in the phone app. */
export const PREVIEW_FONTS = {
	GoogleSansFlex_400Regular,
	GoogleSansFlex_500Medium,
	GoogleSansFlex_700Bold,
	Oswald_600SemiBold,
	...MaterialCommunityIcons.font,
};
