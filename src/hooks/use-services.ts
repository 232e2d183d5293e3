import { createContext, useContext } from 'react';

import type { Services } from '@/src/application/create-services';

export const ServicesContext = createContext<Services | null>(null);

/** For use in hooks only; components call a feature's hook instead. */
export function useServices(): Services {
	const services = useContext(ServicesContext);
	if (!services) throw new Error('useServices requires a ServicesContext provider');
	return services;
}
