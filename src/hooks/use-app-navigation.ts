import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
	NativeStackNavigationProp,
	NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { CollectionRef, NamedCollection } from '@/src/domain/collection';

export type TabParamList = {
	Home: undefined;
	Library: undefined;
	Search: undefined;
	Files: undefined;
};

export type RootStackParamList = {
	FirstRun: undefined;
	/** Edits the active library unless `libraryId` is given. */
	DirectoryPicker: { libraryId: string } | undefined;
	ScanProgress: undefined;
	Tabs: NavigatorScreenParams<TabParamList> | undefined;
	Detail: { collection: CollectionRef };
	NowPlaying: undefined;
	Queue: undefined;
	Lyrics: undefined;
	Equalizer: undefined;
	PlaylistEditor: { playlistId: string };
	TagEditor: NamedCollection;
	Settings: undefined;
	Theme: undefined;
	Libraries: undefined;
	Blacklist: undefined;
	Locker: undefined;
	Backup: undefined;
	About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
	RootStackParamList,
	Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RootStackParamList> {
	return useNavigation();
}
