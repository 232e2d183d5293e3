import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AboutScreen } from '@/app/screens/about-screen';
import { BackupScreen } from '@/app/screens/backup-screen';
import { BlacklistScreen } from '@/app/screens/blacklist-screen';
import { DetailScreen } from '@/app/screens/detail-screen';
import { DirectoryPickerScreen } from '@/app/screens/directory-picker-screen';
import { EqualizerScreen } from '@/app/screens/equalizer-screen';
import { FirstRunScreen } from '@/app/screens/first-run-screen';
import { LibrariesScreen } from '@/app/screens/libraries-screen';
import { LockerScreen } from '@/app/screens/locker-screen';
import { LyricsScreen } from '@/app/screens/lyrics-screen';
import { NowPlayingScreen } from '@/app/screens/now-playing-screen';
import { PlaylistEditorScreen } from '@/app/screens/playlist-editor-screen';
import { QueueScreen } from '@/app/screens/queue-screen';
import { ScanProgressScreen } from '@/app/screens/scan-progress-screen';
import { SettingsScreen } from '@/app/screens/settings-screen';
import { TagEditorScreen } from '@/app/screens/tag-editor-screen';
import { ThemeScreen } from '@/app/screens/theme-screen';
import type { RootStackParamList } from '@/src/hooks/use-app-navigation';
import { useInitialRouteName } from '@/src/hooks/use-initial-route-name';

import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
	const initialRouteName = useInitialRouteName();

	return (
		<Stack.Navigator
			initialRouteName={initialRouteName}
			screenOptions={{ headerShown: false, presentation: 'card' }}
		>
			<Stack.Screen name="FirstRun" component={FirstRunScreen} />
			<Stack.Screen name="DirectoryPicker" component={DirectoryPickerScreen} />
			<Stack.Screen name="ScanProgress" component={ScanProgressScreen} />
			<Stack.Screen name="Tabs" component={TabNavigator} />
			<Stack.Screen name="Detail" component={DetailScreen} />
			<Stack.Screen name="Equalizer" component={EqualizerScreen} />
			<Stack.Screen name="PlaylistEditor" component={PlaylistEditorScreen} />
			<Stack.Screen name="Settings" component={SettingsScreen} />
			<Stack.Screen name="Theme" component={ThemeScreen} />
			<Stack.Screen name="Libraries" component={LibrariesScreen} />
			<Stack.Screen name="Blacklist" component={BlacklistScreen} />
			<Stack.Screen name="Locker" component={LockerScreen} />
			<Stack.Screen name="Backup" component={BackupScreen} />
			<Stack.Screen name="About" component={AboutScreen} />
			<Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
				<Stack.Screen
					name="NowPlaying"
					component={NowPlayingScreen}
					options={{ presentation: 'transparentModal' }}
				/>
				<Stack.Screen name="Queue" component={QueueScreen} />
				<Stack.Screen name="Lyrics" component={LyricsScreen} />
				<Stack.Screen name="TagEditor" component={TagEditorScreen} />
			</Stack.Group>
		</Stack.Navigator>
	);
}
