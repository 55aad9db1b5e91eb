import {useTranslation} from 'react-i18next';
import {getEquippedShare} from '../../../domain/compliance';
import {useFormat} from '../../../formatting';

/**
 * Returns the menu's entries: MenuTile's props, the `routeName` to open and an optional `section`.
 * A figure that has not loaded leaves its entry with a description instead.
 */
export function useMenuEntries({counts, overview, reviewCount}) {
  const {t} = useTranslation('admin');
  const format = useFormat();

  const formatCount = (name, count) =>
    count === undefined ? undefined : t(`menu.counts.${name}`, {count});
  const buildBadge = (name, count, tone) =>
    count > 0 && {label: t(`menu.badges.${name}`, {count}), tone};
  const equippedShare = overview
    ? getEquippedShare(overview.fullyEquipped)
    : null;

  const entries = [
    {
      name: 'overview',
      routeName: 'AdminOverview',
      icon: 'chart-box-outline',
      accent: 'blue',
      subtitle:
        equippedShare !== null &&
        t('menu.fullyEquipped', {
          share: format.formatPercent(equippedShare),
        }),
    },
    {
      name: 'employees',
      routeName: 'AdminEmployees',
      icon: 'account-hard-hat',
      accent: 'purple',
      subtitle: formatCount('employees', counts?.activeEmployeeCount),
    },
    {
      name: 'catalog',
      routeName: 'AdminCatalog',
      icon: 'hard-hat',
      accent: 'yellow',
      subtitle: formatCount('items', counts?.activeItemCount),
    },
    {
      name: 'points',
      routeName: 'AdminPoints',
      icon: 'warehouse',
      accent: 'green',
      subtitle: formatCount('points', counts?.activePointCount),
      badge: buildBadge('low', overview?.lowStockCount, 'warning'),
    },
    {
      name: 'devices',
      routeName: 'AdminDevices',
      icon: 'tablet-cellphone',
      accent: 'orange',
      subtitle: formatCount('devices', counts?.approvedDeviceCount),
      badge: buildBadge('waiting', counts?.waitingDeviceCount, 'error'),
    },
    {
      name: 'movements',
      routeName: 'AdminMovements',
      icon: 'swap-horizontal',
      accent: 'sky',
      badge: buildBadge('review', reviewCount, 'error'),
    },
    {
      name: 'review',
      section: 'compliance',
      routeName: 'AdminReview',
      icon: 'clipboard-alert-outline',
      accent: 'pink',
      subtitle: reviewCount === 0 && t('menu.nothingWaiting'),
      badge: buildBadge('review', reviewCount, 'error'),
    },
    {
      name: 'requirements',
      section: 'compliance',
      routeName: 'AdminRequirements',
      icon: 'clipboard-check-outline',
      accent: 'green',
    },
    {
      name: 'operators',
      routeName: 'AdminOperators',
      icon: 'account-key-outline',
      accent: 'pink',
      subtitle: formatCount('operators', counts?.activeOperatorCount),
    },
    {
      name: 'dataRequests',
      routeName: 'AdminDataRequests',
      icon: 'shield-account-outline',
      accent: 'grey',
      subtitle: counts?.openDeletionRequestCount === 0 && t('menu.noneOpen'),
      badge: buildBadge('open', counts?.openDeletionRequestCount, 'warning'),
    },
    {
      name: 'imports',
      section: 'data',
      routeName: 'AdminImport',
      icon: 'file-upload-outline',
      accent: 'sky',
    },
    {
      name: 'exports',
      section: 'data',
      routeName: 'AdminExports',
      icon: 'tray-arrow-down',
      accent: 'yellow',
    },
    {
      name: 'organisation',
      section: 'data',
      routeName: 'AdminOrganisation',
      icon: 'domain',
      accent: 'orange',
    },
    {
      name: 'auditLog',
      section: 'compliance',
      routeName: 'AdminAuditLog',
      icon: 'clipboard-text-clock-outline',
      accent: 'grey',
    },
  ];

  return entries.map(({name, subtitle, ...entry}) => ({
    ...entry,
    title: t(`titles.${name}`),
    subtitle: subtitle || t(`menu.descriptions.${name}`),
  }));
}
