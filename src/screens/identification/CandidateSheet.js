import {useTranslation} from 'react-i18next';
import {
  Avatar,
  BottomSheet,
  Button,
  CardList,
  Column,
  ListRow,
  StatusPill,
  SuccessMotion,
  Text,
} from '../../components';
import {useFormat} from '../../formatting';

function MatchedCandidate({candidate}) {
  const {t} = useTranslation('identification');
  const format = useFormat();

  return (
    <Column gap="sm" align="center">
      <SuccessMotion>
        <Avatar name={candidate.name} uri={candidate.photo} size={132} />
      </SuccessMotion>
      <Text variant="display" align="center" role="heading">
        {candidate.name}
      </Text>
      <Text color="secondary" align="center">
        {format.formatEmployeeSummary(candidate)}
      </Text>
      <StatusPill
        tone="success"
        icon="face-recognition"
        label={t('candidates.score', {
          score: format.formatNumber(candidate.score, 2),
        })}
      />
      <Text color="secondary" align="center">
        {t('candidates.question')}
      </Text>
    </Column>
  );
}

function CandidateList({candidates, onChoose}) {
  const {t} = useTranslation('identification');
  const format = useFormat();

  return (
    <Column>
      <Text color="secondary">{t('candidates.ambiguousMessage')}</Text>
      <CardList>
        {candidates.map(candidate => (
          <ListRow
            key={candidate.employeeId}
            leading={
              <Avatar name={candidate.name} uri={candidate.photo} size={72} />
            }
            title={candidate.name}
            subtitle={format.formatEmployeeSummary(candidate)}
            chevron
            onPress={() => onChoose(candidate)}
          />
        ))}
      </CardList>
    </Column>
  );
}

/** Asks the operator to confirm one candidate, or to choose among several. */
export function CandidateSheet({candidates, onChoose, onConfirm, onReject}) {
  const {t} = useTranslation('identification');
  const isAmbiguous = candidates.length > 1;
  const [candidate] = candidates;

  const footer = isAmbiguous ? (
    <Button
      variant="secondary"
      label={t('candidates.none')}
      onPress={onReject}
    />
  ) : (
    <Column>
      <Button
        label={t('candidates.confirm')}
        onPress={() => onConfirm(candidate)}
      />
      <Button
        variant="secondary"
        label={t('candidates.reject')}
        onPress={onReject}
      />
    </Column>
  );

  return (
    <BottomSheet
      visible={Boolean(candidate)}
      title={isAmbiguous ? t('candidates.ambiguousTitle') : undefined}
      label={t('candidates.question')}
      footer={footer}
      onClose={onReject}>
      {isAmbiguous ? (
        <CandidateList candidates={candidates} onChoose={onChoose} />
      ) : (
        candidate && <MatchedCandidate candidate={candidate} />
      )}
    </BottomSheet>
  );
}
