import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ButtonRow,
  Card,
  IconBadge,
  QueryView,
  Screen,
  SkeletonText,
  Text,
} from '../../../components';
import {getFirstName} from '../../../formatting';
import {useOrganisation} from '../../../queries/organisation';

export function ConsentTextStep({employee, onAgree, onDecline}) {
  const {t} = useTranslation('adminEmployees');
  const query = useOrganisation();
  const footer = query.data && (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('enrolment.decline')}
        onPress={onDecline}
      />
      <Button
        label={t('enrolment.agree')}
        onPress={() => onAgree(query.data.consentText)}
      />
    </ButtonRow>
  );

  return (
    <Screen title={t('face.enrol')} leading="close" footer={footer}>
      <QueryView query={query} skeleton={<SkeletonText />}>
        {organisation => (
          <>
            {!organisation.faceMatchingEnabled && (
              <Banner message={t('enrolment.matchingOff')} />
            )}
            <Text role="heading" variant="title">
              {t('enrolment.readHeading', {name: getFirstName(employee.name)})}
            </Text>
            <Card>
              <IconBadge icon="shield-lock-outline" tone="primary" />
              <Text variant="label">{t('enrolment.consentHeading')}</Text>
              <Text>{organisation.consentText}</Text>
            </Card>
            <Banner
              tone="primary"
              icon="badge-account-horizontal-outline"
              message={t('enrolment.optional')}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
