import {useTranslation} from 'react-i18next';
import {joinParts} from '../../formatting';

/** Returns a function that formats an employee as "Welding · Badge 00417". */
export function useEmployeeSummary() {
  const {t} = useTranslation('common');
  return ({department, badgeNo}) =>
    joinParts(department, t('badgeNamed', {badgeNo}));
}
