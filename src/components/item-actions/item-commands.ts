import type { NamedCollection } from '@/src/domain/collection';

import type { ItemFlowName } from './item-flows';

export type ImmediateCommand =
	| { readonly type: 'play' | 'playNext' | 'addToQueue' | 'select' | 'remove' | 'editTags' }
	| { readonly type: 'editPlaylist'; readonly playlistId: string }
	| { readonly type: 'open'; readonly destination: NamedCollection };

/** A command that replaces the sheet with another sheet or a dialog. */
export type FollowUpCommand =
	| { readonly type: 'chooseArtist'; readonly artists: readonly NamedCollection[] }
	| { readonly type: 'startFlow'; readonly flowName: ItemFlowName };

/** The user's choice in the long-press sheet. */
export type ItemCommand = ImmediateCommand | FollowUpCommand;
