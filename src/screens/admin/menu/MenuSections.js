import {useTranslation} from 'react-i18next';
import {
  CardList,
  Column,
  Grid,
  IconBadge,
  ListRow,
  MenuTile,
  SectionHeader,
  StatusPill,
} from '../../../components';
import {useIsWide} from '../../../theme';

const LIST_SECTIONS = ['compliance', 'data'];

/** Shows the entries without a `section` as tiles, and the others as lists below them. */
export function MenuSections({entries, onOpen}) {
  const {t} = useTranslation('admin');
  const isWide = useIsWide();
  const renderEntries = (sectionName, Entry) =>
    entries
      .filter(({section}) => section === sectionName)
      .map(({routeName, section, ...entry}) => (
        <Entry key={routeName} {...entry} onPress={() => onOpen(routeName)} />
      ));

  return (
    <>
      <Grid columns={isWide ? 4 : 2}>{renderEntries(undefined, MenuTile)}</Grid>
      <Grid columns={isWide ? 2 : 1}>
        {LIST_SECTIONS.map(section => (
          <Column key={section}>
            <SectionHeader title={t(`menu.sections.${section}`)} />
            <CardList>{renderEntries(section, MenuRow)}</CardList>
          </Column>
        ))}
      </Grid>
    </>
  );
}

function MenuRow({title, subtitle, icon, accent, badge, onPress}) {
  return (
    <ListRow
      aria-label={[title, subtitle, badge?.label].filter(Boolean).join(', ')}
      leading={<IconBadge icon={icon} accent={accent} />}
      title={title}
      subtitle={subtitle}
      trailing={badge && <StatusPill {...badge} />}
      chevron={!badge}
      onPress={onPress}
    />
  );
}
