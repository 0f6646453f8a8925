import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useState,
} from 'react';

import { reconnectFirestore } from '@/lib/api/firestore';

import { useServices } from './services';

const NetworkContext = createContext(true);

export function NetworkProvider({ children }: PropsWithChildren): ReactNode {
  const { network, firebase } = useServices();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    let wasConnected = true;
    return network.watchConnection((isNowConnected) => {
      if (isNowConnected && !wasConnected) void reconnectFirestore(firebase.firestore);
      wasConnected = isNowConnected;
      setIsConnected(isNowConnected);
    });
  }, [network, firebase]);

  return <NetworkContext value={isConnected}>{children}</NetworkContext>;
}

export function useIsConnected(): boolean {
  return use(NetworkContext);
}
