import {useCallback, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {usePlatform} from '../../context/ServicesContext';

/**
 * Requests the permission if it is undetermined, and reads it again when the
 * user comes back from the system settings.
 * @returns {{permission: 'undetermined' | 'granted' | 'denied', openSettings: function}}
 */
export function useCameraPermission() {
  const {camera} = usePlatform();
  const [permission, setPermission] = useState('undetermined');

  const refreshPermission = useCallback(async () => {
    if ((await camera.getPermission()) === 'granted') {
      setPermission('granted');
    }
  }, [camera]);

  useEffect(() => {
    async function resolvePermission() {
      const current = await camera.getPermission();
      const answer =
        current === 'undetermined' ? await camera.requestPermission() : current;
      // A dismissed prompt stays undetermined, and needs the same explanation.
      setPermission(answer === 'granted' ? 'granted' : 'denied');
    }
    resolvePermission();
  }, [camera]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        refreshPermission();
      }
    });
    return () => subscription.remove();
  }, [refreshPermission]);

  async function openSettings() {
    await camera.openSettings();
    await refreshPermission();
  }

  return {permission, openSettings};
}
