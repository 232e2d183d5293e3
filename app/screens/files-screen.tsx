import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LIST_BOTTOM_PADDING, MINI_PLAYER_HEIGHT, MINI_PLAYER_MARGIN } from '@/lib/theme/layout';
import { DirectoryBrowser } from '@/src/components/files/directory-browser';
import { FileOperationDialog } from '@/src/components/files/file-operation-dialog';
import { InlinePasteActions, PASTE_BAR_HEIGHT, PasteBar } from '@/src/components/files/paste-bar';
import { RootList } from '@/src/components/files/root-list';
import { WriteAccessDialog } from '@/src/components/files/write-access-dialog';
import { LibrarySwitcher } from '@/src/components/libraries/library-switcher';
import { EmptyLibraryState } from '@/src/components/scan/empty-library-state';
import { Screen } from '@/src/components/ui/screen';
import { TabHeader } from '@/src/components/ui/tab-header';
import type { FileLocation } from '@/src/domain/files/file-entry';
import { useReadStatus } from '@/src/hooks/access/use-access';
import { useFileClipboard } from '@/src/hooks/files/use-file-clipboard';
import { useFileRefreshOnFocus, useFileRoots } from '@/src/hooks/files/use-file-queries';
import { useWriteAccess } from '@/src/hooks/files/use-write-access';
import { usePlayerState } from '@/src/hooks/player/use-player-state';
import type { TabParamList } from '@/src/hooks/use-app-navigation';
import { useWindowClass } from '@/src/hooks/use-window-class';

export function FilesScreen({
	navigation,
}: BottomTabScreenProps<TabParamList, 'Files'>): ReactElement {
	const insets = useSafeAreaInsets();
	const { isLandscape, isCompactHeight } = useWindowClass();
	const hasMiniPlayer = usePlayerState(({ currentTrack }) => currentTrack !== null);
	const hasReadAccess = useReadStatus() === 'granted';
	const rootsQuery = useFileRoots();
	const writeAccess = useWriteAccess();
	const { contents, pasteState, setContents, pasteInto } = useFileClipboard(writeAccess);
	const [openedLocation, setOpenedLocation] = useState<FileLocation | null>(null);
	const [previousPath, setPreviousPath] = useState<string | null>(null);
	useFileRefreshOnFocus();

	useEffect(
		() =>
			navigation.addListener('tabPress', () => {
				if (navigation.isFocused()) setOpenedLocation(null);
			}),
		[navigation]
	);

	// The open root disappears when the user switches library or ejects its volume.
	const isRootAvailable = rootsQuery.data?.some(
		({ path, volume }) => volume && path === openedLocation?.rootPath
	);
	const location = hasReadAccess && isRootAvailable ? openedLocation : null;
	const handlePaste = location && ((): void => void pasteInto(location.path));
	const handleCancel = (): void => setContents(null);
	const isPasteInline = handlePaste !== null && isLandscape && isCompactHeight;
	const pasteActions = contents && isPasteInline && (
		<InlinePasteActions contents={contents} onPaste={handlePaste} onCancel={handleCancel} />
	);
	const hasPasteBar = contents !== null && !isPasteInline;
	const bottomPadding =
		insets.bottom + LIST_BOTTOM_PADDING + (hasPasteBar ? PASTE_BAR_HEIGHT : 0);
	const pasteBarOffset =
		insets.bottom + (hasMiniPlayer ? MINI_PLAYER_HEIGHT + MINI_PLAYER_MARGIN : 0);

	function handleNavigate(newLocation: FileLocation | null): void {
		setPreviousPath(location?.path ?? null);
		setOpenedLocation(newLocation);
	}

	return (
		<Screen>
			{location ? (
				<DirectoryBrowser
					key={location.path}
					location={location}
					previousPath={previousPath}
					bottomPadding={bottomPadding}
					pasteActions={pasteActions}
					ensureWriteAccess={writeAccess.ensureWriteAccess}
					onNavigate={handleNavigate}
					onClipboardChange={setContents}
				/>
			) : (
				<>
					<TabHeader title="Files" trailing={<LibrarySwitcher />} />
					{hasReadAccess ? (
						<RootList
							rootsQuery={rootsQuery}
							bottomPadding={bottomPadding}
							onNavigate={handleNavigate}
						/>
					) : (
						<EmptyLibraryState />
					)}
				</>
			)}
			{hasPasteBar && (
				<PasteBar
					contents={contents}
					bottomOffset={pasteBarOffset}
					onPaste={handlePaste}
					onCancel={handleCancel}
				/>
			)}
			<FileOperationDialog state={pasteState} />
			<WriteAccessDialog prompt={writeAccess.prompt} />
		</Screen>
	);
}
