import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useSelector} from 'react-redux';
import {
  Avatar,
  Banner,
  Column,
  IconButton,
  ListRow,
  QueryList,
  Screen,
  SearchField,
  SnapshotAgeBanner,
  StatusPill,
  useSearch,
} from '../../components';
import {CameraModal} from '../../components/camera/CameraModal';
import {CodeScanner} from '../../components/camera/CodeScanner';
import {useServices} from '../../context/ServicesContext';
import {MANUAL_IDENTIFICATION} from '../../domain/identification';
import {getErrorMessage, useFormat} from '../../formatting';
import {useRosterSearch} from '../../queries/roster';
import {selectIsOnline} from '../../store/syncSlice';

export function EmployeeSearchScreen({navigation, route}) {
  const isOnline = useSelector(selectIsOnline);
  // Offline the camera is no alternative, so everyone is searched.
  const onlyWithoutFace = isOnline && Boolean(route.params?.onlyWithoutFace);
  const {t} = useTranslation('identification');
  const {roster} = useServices();
  const format = useFormat();
  const search = useSearch();
  const query = useRosterSearch(search.term, {onlyWithoutFace});
  const [isScanning, setIsScanning] = useState(false);
  const [notice, setNotice] = useState(null);

  function openEmployee(employee) {
    Keyboard.dismiss();
    setIsScanning(false);
    changeText('');
    navigation.navigate('EmployeeEquipment', {
      employeeId: employee.id,
      identification: MANUAL_IDENTIFICATION,
    });
  }

  function changeText(text) {
    search.setText(text);
    setNotice(null);
  }

  function toggleScanner() {
    setIsScanning(!isScanning);
    setNotice(null);
  }

  async function isUnknownBadge(text) {
    return /\d/.test(text) && (await roster.searchEmployees(text)).length === 0;
  }

  async function openBadge(badgeNo) {
    try {
      const employee = await roster.findByBadge(badgeNo);
      if (employee && onlyWithoutFace && employee.hasFace) {
        setNotice(t('search.hasFace', {name: employee.name}));
      } else if (employee) {
        openEmployee(employee);
      } else if (isScanning || (await isUnknownBadge(badgeNo))) {
        // A reader would append the next badge to the text in the field.
        search.setText('');
        setNotice(t('search.unknownBadge', {badgeNo}));
      }
    } catch (error) {
      setNotice(getErrorMessage(error, t));
    }
  }

  const header = (
    <Column>
      <SearchField
        autoFocus
        value={search.text}
        placeholder={t('search.placeholder')}
        onChangeText={changeText}
        // A keyboard-type reader types faster than React renders, so the text
        // comes from the event.
        onSubmitEditing={event => openBadge(event.nativeEvent.text)}
        submitBehavior="submit"
        trailing={
          <IconButton
            icon="barcode-scan"
            label={t('search.scan')}
            onPress={toggleScanner}
          />
        }
      />
      {notice && !isScanning && (
        <Banner
          role="alert"
          aria-live="assertive"
          icon="alert-outline"
          message={notice}
        />
      )}
    </Column>
  );

  const listHeader = (
    <Column>
      <SnapshotAgeBanner />
      {onlyWithoutFace && (
        <Banner
          tone="primary"
          icon="information-outline"
          message={t('search.onlyWithoutFace')}
        />
      )}
    </Column>
  );

  return (
    <Screen title={t('search.title')} header={header} scroll={false}>
      <QueryList
        query={query}
        header={listHeader}
        isFiltered={search.term !== ''}
        empty={{
          icon: 'account-search-outline',
          title: t('search.emptyTitle'),
          message: onlyWithoutFace
            ? t('search.allHaveFaces')
            : t('search.emptyMessage'),
        }}
        renderRow={employee => (
          <ListRow
            leading={<Avatar name={employee.name} />}
            title={employee.name}
            subtitle={format.formatEmployeeSummary(employee)}
            trailing={
              !employee.active && (
                <StatusPill tone="neutral" label={t('common:inactive')} />
              )
            }
            chevron
            onPress={() => openEmployee(employee)}
          />
        )}
      />
      <CameraModal visible={isScanning} onClose={toggleScanner}>
        <CodeScanner
          title={t('search.scan')}
          hint={t('search.scanHint')}
          notice={notice}
          fallbackAction={{
            label: t('search.typeInstead'),
            onPress: toggleScanner,
          }}
          onCode={openBadge}
          onClose={toggleScanner}
        />
      </CameraModal>
    </Screen>
  );
}
