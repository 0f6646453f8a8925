import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';

import { useServices } from './services';

const NetworkContext = createContext(true);

export function NetworkProvider({ children }: PropsWithChildren): ReactNode {
  const { network } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.watchConnection(setIsConnected), [network]);
  return <NetworkContext value={isConnected}>{children}</NetworkContext>;
}

export function useIsConnected(): boolean {
  return use(NetworkContext);
}
