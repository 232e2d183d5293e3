import type { ServiceContext } from '@/src/application/service-context';
import type { ArtworkService } from '@/src/application/services/artwork/artwork-service';

export type ReadDependencies = Pick<ServiceContext, 'sql' | 'storage' | 'tagStore'> & {
	readonly artwork: ArtworkService;
};

export type PassDependencies = ReadDependencies & Pick<ServiceContext, 'storageMutex'>;
