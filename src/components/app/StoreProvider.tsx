import { useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { useServices } from '../../contexts/ServicesContext';
import { createAppStore, type AppStore } from '../../store/createAppStore';
import { startStore } from '../../store/startStore';

/** Renders `children`, and hides the launch screen, once the stored state has loaded. */
export function StoreProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const [loadedStore, setLoadedStore] = useState<AppStore>();

  useEffect(() => {
    const store = createAppStore(services);
    const startPromise = startStore(store, services);
    void startPromise.then(() => setLoadedStore(store));
    return () => void startPromise.then((stopStore) => stopStore());
  }, [services]);

  useEffect(() => {
    if (loadedStore) services.systemAppearance.hideLaunchScreen();
  }, [services, loadedStore]);

  return loadedStore && <Provider store={loadedStore}>{children}</Provider>;
}
