import { createContext, type ReactNode } from 'react';

import type { Services } from '@/lib/services';

import { useRequiredContext } from './use-required-context';

type Props = { services: Services; children: ReactNode };

const ServicesContext = createContext<Services | null>(null);

export function ServicesProvider({ services, children }: Props): ReactNode {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesProvider');
}
