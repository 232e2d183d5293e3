import type { IconName } from '@/src/components/ui/icon';
import type { StorageVolume } from '@/src/domain/storage';

export function getVolumeIcon({ isRemovable }: StorageVolume): IconName {
	return isRemovable ? 'sd' : 'cellphone';
}
