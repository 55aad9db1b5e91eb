import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {AppState} from 'react-native';
import {useToast} from '../../components';
import {getRemainingIdleMs} from '../../domain/idleTime';

/**
 * Returns to Home once the focused screen has been idle for the timeout, so that
 * the next person cannot use the last one's identification.
 * @param {function} [onTimeout] called before leaving the screen
 * @returns {function} records activity
 */
export function useIdleReset(onTimeout) {
  const {t} = useTranslation('movement');
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const showToast = useToast();
  const lastActivityMsRef = useRef(0);

  const handleTimeout = useEffectEvent(() => {
    onTimeout?.();
    navigation.popTo('Tabs', {screen: 'Home'});
    showToast(t('idleReset'), {icon: 'clock-outline'});
  });

  const recordActivity = useCallback(() => {
    lastActivityMsRef.current = Date.now();
  }, []);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let timerId;
    function checkIdleTime() {
      clearTimeout(timerId);
      const remainingMs = getRemainingIdleMs(
        lastActivityMsRef.current,
        Date.now(),
      );
      if (remainingMs === 0) {
        handleTimeout();
      } else {
        timerId = setTimeout(checkIdleTime, remainingMs);
      }
    }

    recordActivity();
    checkIdleTime();
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        checkIdleTime();
      }
    });
    return () => {
      clearTimeout(timerId);
      subscription.remove();
    };
  }, [isFocused, recordActivity]);

  return recordActivity;
}
