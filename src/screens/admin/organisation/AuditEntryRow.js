import {useTranslation} from 'react-i18next';
import {IconBadge, ListRow} from '../../../components';
import {joinParts, useFormat} from '../../../formatting';

const SUBJECT_BADGES = {
  assignment: {icon: 'swap-horizontal', tone: 'exchange'},
  device: {icon: 'tablet-cellphone', tone: 'warning'},
  employee: {icon: 'account-hard-hat-outline', tone: 'primary'},
  export: {icon: 'tray-arrow-down', tone: 'primary'},
  item: {icon: 'hard-hat', tone: 'neutral'},
  movement: {icon: 'swap-horizontal', tone: 'exchange'},
  operator: {icon: 'account-key-outline', tone: 'warning'},
  organisation: {icon: 'domain', tone: 'neutral'},
  point: {icon: 'warehouse', tone: 'neutral'},
  requirements: {icon: 'clipboard-check-outline', tone: 'neutral'},
  stock: {icon: 'package-variant-closed', tone: 'success'},
};
const EMPLOYEE_SUBJECT_TYPES = ['assignment', 'employee', 'movement'];

export function AuditEntryRow({entry}) {
  const {t} = useTranslation('admin');
  const format = useFormat();
  const [subjectType] = entry.action.split('.');
  const isDeletedEmployee =
    entry.subjectId && EMPLOYEE_SUBJECT_TYPES.includes(subjectType);
  const subjectName =
    entry.subjectName ?? (isDeletedEmployee && t('common:deletedEmployee'));
  const lines = [
    joinParts(subjectName, ...describeDetails(entry, t, format)),
    joinParts(
      entry.actorName ?? t('audit.system'),
      format.formatTime(entry.createdAt),
    ),
  ];
  return (
    <ListRow
      leading={
        <IconBadge
          {...(SUBJECT_BADGES[subjectType] ?? SUBJECT_BADGES.organisation)}
        />
      }
      title={t([`audit.actions.${entry.action}`, 'audit.unknownAction'])}
      subtitle={lines.filter(Boolean).join('\n')}
    />
  );
}

function describeDetails({details, itemName}, t, format) {
  const {
    department,
    kind,
    role,
    size,
    qty,
    fields,
    createdCount,
    updatedCount,
  } = details;
  return [
    department,
    kind && t([`audit.dataKinds.${kind}`, 'audit.unknownField']),
    itemName,
    size && format.formatSize(size),
    Number.isFinite(qty) && t('audit.quantity', {qty}),
    role && t(`common:roles.${role}`),
    fields
      ?.map(field => t([`fields.${field}`, 'audit.unknownField']))
      .join(', '),
    Number.isFinite(createdCount) &&
      t('audit.importCounts', {createdCount, updatedCount}),
  ];
}
