import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  CardList,
  CategoryIcon,
  Column,
  Grid,
  IconBadge,
  ListRow,
  QueryView,
  Screen,
  Row,
  SectionHeader,
  StatusPill,
  Text,
} from '../../../components';
import {createId} from '../../../domain/ids';
import {decodeStockKey} from '../../../domain/stock';
import {joinParts, useFormat} from '../../../formatting';
import {useStockLevel} from '../../../queries/stock';
import {ENTRY_APPEARANCES} from './entryAppearances';
import {MinimumQtySheet} from './MinimumQtySheet';
import {StockEntrySheet} from './StockEntrySheet';
import {StockLedger} from './StockLedger';

const ENTRY_TYPES = ['goods_receipt', 'count', 'transfer', 'write_off'];

export function StockLevelScreen({route}) {
  return <StockLevelDetail stockKey={route.params.stockKey} />;
}

export function StockLevelDetail({stockKey}) {
  const {t} = useTranslation('adminStock');
  const key = decodeStockKey(stockKey);
  const query = useStockLevel(key);
  return (
    <Screen
      title={query.data?.itemName ?? t('levels.title')}
      scroll={!query.data}>
      <QueryView query={query}>
        {level => (
          <StockLedger
            {...key}
            header={
              <Column>
                <LevelCard level={level} />
                <EntryButtons level={level} />
                <MinimumQtyCard level={level} />
                <SectionHeader title={t('ledger.title')} />
              </Column>
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

function LevelCard({level}) {
  const {t} = useTranslation('adminStock');
  const format = useFormat();
  const lastCount = level.countedAt
    ? t('level.countedAt', {date: format.formatDateTime(level.countedAt)})
    : t('level.neverCounted');
  return (
    <Card>
      <Row gap="lg">
        <CategoryIcon category={level.category} size={64} />
        <Column gap="xs" style={styles.summary}>
          <Row gap="sm" wrap justify="space-between">
            <Text variant="title">{t('level.inStock', {qty: level.qty})}</Text>
            {level.isLow && (
              <StatusPill
                tone="warning"
                icon="alert-outline"
                label={t('level.low')}
              />
            )}
          </Row>
          <Text variant="label">
            {joinParts(format.formatSize(level.size), level.pointName)}
          </Text>
          <Text variant="caption" color="secondary">
            {lastCount}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function MinimumQtyCard({level}) {
  const {t} = useTranslation('adminStock');
  const [isEditingMinimum, setIsEditingMinimum] = useState(false);
  return (
    <>
      <CardList>
        <ListRow
          leading={
            <IconBadge icon="bell-outline" tone="warning" shape="square" />
          }
          title={t('minimum.title')}
          subtitle={
            level.minimumQty === null
              ? t('minimum.none')
              : t('minimum.warnsAt', {qty: level.minimumQty})
          }
          chevron
          onPress={() => setIsEditingMinimum(true)}
        />
      </CardList>
      <MinimumQtySheet
        level={level}
        visible={isEditingMinimum}
        onClose={() => setIsEditingMinimum(false)}
      />
    </>
  );
}

function EntryButtons({level}) {
  const {t} = useTranslation('adminStock');
  const [entry, setEntry] = useState(null);
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  // The id is fixed when the sheet opens, so saving again after a lost reply
  // records the entry once.
  const startEntry = entryType => {
    setEntry({id: createId(), entryType});
    setIsSheetVisible(true);
  };

  return (
    <>
      <Grid columns={2}>
        {ENTRY_TYPES.map(entryType => (
          <Button
            key={entryType}
            variant="secondary"
            icon={ENTRY_APPEARANCES[entryType].icon}
            label={t(`entry.types.${entryType}.action`)}
            onPress={() => startEntry(entryType)}
          />
        ))}
      </Grid>
      {entry && (
        <StockEntrySheet
          entry={entry}
          level={level}
          visible={isSheetVisible}
          onClose={() => setIsSheetVisible(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({summary: {flex: 1}});
