import { useServices } from '../contexts/ServicesContext';
import { useAppSelector } from './storeHooks';

/** Tells where the Reddit client ID in use comes from. */
export function useClientIdSource(): 'reader' | 'build' | 'none' {
  const { configuration } = useServices();
  const hasReaderClientId = useAppSelector((state) => state.device.redditClientId !== null);
  if (hasReaderClientId) return 'reader';
  return configuration.redditClientId ? 'build' : 'none';
}
