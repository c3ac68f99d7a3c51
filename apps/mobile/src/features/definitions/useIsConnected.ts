import { useEffect, useState } from 'react';
import { useServices } from '../../services/ServicesContext';

export function useIsConnected(): boolean {
  const { networkMonitor } = useServices();
  const [isConnected, setIsConnected] = useState(false);
  useEffect(() => networkMonitor.subscribe(setIsConnected), [networkMonitor]);
  return isConnected;
}
