import {focusManager, QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {Provider} from 'react-redux';
import {ServicesContext} from './ServicesContext';

/** Runs `services` while it is mounted, and tells them and react-query about foreground changes. */
export function ServicesProvider({services, children}) {
  useEffect(() => {
    services.start();
    const appStateSubscription = AppState.addEventListener('change', state => {
      const isForeground = state !== 'background';
      focusManager.setFocused(isForeground);
      services.sync.setForeground(isForeground);
    });
    return () => {
      appStateSubscription.remove();
      services.stop();
    };
  }, [services]);

  return (
    <ServicesContext.Provider value={services}>
      <Provider store={services.store}>
        <QueryClientProvider client={services.queryClient}>
          {children}
        </QueryClientProvider>
      </Provider>
    </ServicesContext.Provider>
  );
}
