import {useState} from 'react';
import {AppProviders} from './AppProviders';
import {AppContent} from './navigation/AppContent';
import {createServices} from './services/createServices';

/** `platform` holds one adapter for each native capability: see src/platform/createPlatform.js. */
export function App({platform}) {
  const [services] = useState(() => createServices(platform));
  return (
    <AppProviders services={services}>
      <AppContent />
    </AppProviders>
  );
}
