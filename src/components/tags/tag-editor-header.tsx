import type { ReactElement, ReactNode } from 'react';

import { ScreenHeader } from '@/src/components/ui/screen-header';

interface TagEditorHeaderProps {
	readonly actions?: ReactNode;
}

export function TagEditorHeader({ actions }: TagEditorHeaderProps): ReactElement {
	return <ScreenHeader title="Edit tags" navigationIcon="close" actions={actions} />;
}
