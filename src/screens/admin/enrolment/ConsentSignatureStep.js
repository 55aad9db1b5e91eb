import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button, ButtonRow, Screen, Text} from '../../../components';
import {SignatureField} from '../../../components/inputs/SignatureField';
import {isSignatureComplete} from '../../../domain/signature';
import {joinParts} from '../../../formatting';
import {spacing} from '../../../theme';

export function ConsentSignatureStep({
  employee: {name, badgeNo},
  onSign,
  onBack,
}) {
  const {t} = useTranslation('adminEmployees');
  const fieldRef = useRef(null);
  const [error, setError] = useState(null);

  async function acceptSignature() {
    try {
      const signature = await fieldRef.current.read();
      if (isSignatureComplete(signature)) {
        onSign(signature.base64);
      } else {
        setError(t('errors.blank_signature'));
      }
    } catch {
      setError(t('movement:signature.readFailed'));
    }
  }

  return (
    <Screen
      title={t('enrolment.signTitle')}
      scroll={false}
      onBack={onBack}
      footer={
        <ButtonRow>
          <Button
            variant="secondary"
            label={t('movement:signature.clear')}
            onPress={() => fieldRef.current.clear()}
          />
          <Button
            label={t('movement:signature.accept')}
            onPress={acceptSignature}
          />
        </ButtonRow>
      }>
      <Text color="secondary">{t('enrolment.signMessage')}</Text>
      <SignatureField
        ref={fieldRef}
        caption={joinParts(name, t('common:badgeNamed', {badgeNo}))}
        error={error}
        onBegin={() => setError(null)}
        style={styles.field}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: {maxHeight: 420, marginBottom: spacing.lg},
});
