import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { FilesScreen } from '@/app/screens/files-screen';
import { HomeScreen } from '@/app/screens/home-screen';
import { LibraryScreen } from '@/app/screens/library-screen';
import { SearchScreen } from '@/app/screens/search-screen';
import { BOTTOM_BAR_HEIGHT, COMPACT_BOTTOM_BAR_HEIGHT } from '@/lib/theme/layout';
import { FloatingMiniPlayer } from '@/src/components/shell/floating-mini-player';
import { TabBar, type TabBarItem } from '@/src/components/shell/tab-bar';
import type { IconName } from '@/src/components/ui/icon';
import type { TabParamList } from '@/src/hooks/use-app-navigation';
import { useToastOffset } from '@/src/hooks/use-toast';
import { useWindowClass } from '@/src/hooks/use-window-class';

type TabName = keyof TabParamList;

const TAB_ICONS: Record<TabName, { readonly selected: IconName; readonly unselected: IconName }> = {
	Home: { selected: 'home-variant', unselected: 'home-variant-outline' },
	Library: { selected: 'music-box-multiple', unselected: 'music-box-multiple-outline' },
	Search: { selected: 'magnify', unselected: 'magnify' },
	Files: { selected: 'folder', unselected: 'folder-outline' },
};

const Tab = createBottomTabNavigator<TabParamList>();

function getTabBarItems({ state, navigation }: BottomTabBarProps): TabBarItem[] {
	return state.routes.map((route, index) => {
		const isSelected = index === state.index;
		const icons = TAB_ICONS[route.name as TabName];
		return {
			label: route.name,
			icon: isSelected ? icons.selected : icons.unselected,
			isSelected,
			onPress: () => {
				const event = navigation.emit({
					type: 'tabPress',
					target: route.key,
					canPreventDefault: true,
				});
				if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name);
			},
		};
	});
}

interface TabSceneProps {
	readonly tabName: TabName;
	readonly children: ReactNode;
}

/** Adds the mini player, and removes the safe area inset that the bar or rail already covers. */
function TabScene({ tabName, children }: TabSceneProps): ReactElement {
	const { hasRail, hasDetailPane } = useWindowClass();
	const isSelectedTab = useNavigationState(
		({ routes, index }) => routes[index]?.name === tabName
	);
	const windowInsets = useSafeAreaInsets();
	const insets = useMemo(
		() => (hasRail ? { ...windowInsets, left: 0 } : { ...windowInsets, bottom: 0 }),
		[windowInsets, hasRail]
	);
	// The Library places the mini player in its detail pane.
	const hasMiniPlayer = isSelectedTab && !(hasDetailPane && tabName === 'Library');

	return (
		<SafeAreaInsetsContext value={insets}>
			{children}
			{hasMiniPlayer && <FloatingMiniPlayer />}
		</SafeAreaInsetsContext>
	);
}

export function TabNavigator(): ReactElement {
	const { hasRail, isCompactHeight } = useWindowClass();
	const bottomBarHeight = isCompactHeight ? COMPACT_BOTTOM_BAR_HEIGHT : BOTTOM_BAR_HEIGHT;
	useToastOffset(hasRail ? 0 : bottomBarHeight);

	return (
		<Tab.Navigator
			initialRouteName="Library"
			backBehavior="initialRoute"
			screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
			screenLayout={({ route, children }) => (
				<TabScene tabName={route.name}>{children}</TabScene>
			)}
			tabBar={(props) => <TabBar items={getTabBarItems(props)} />}
		>
			<Tab.Screen name="Home" component={HomeScreen} />
			<Tab.Screen name="Library" component={LibraryScreen} />
			<Tab.Screen name="Search" component={SearchScreen} />
			<Tab.Screen name="Files" component={FilesScreen} />
		</Tab.Navigator>
	);
}
