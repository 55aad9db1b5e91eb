import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  Column,
  Screen,
  Spinner,
  StateView,
  Text,
  useToast,
} from '../../components';
import {CODE_LENGTH, RESEND_DELAY_MS} from '../../domain/signIn';
import {getErrorMessage} from '../../formatting';
import {useRequestCode, useVerifyCode} from '../../queries/session';
import {CodeInput} from './CodeInput';
import {useCountdown} from './useCountdown';

function ResendAction({sentAt, isSending, onResend}) {
  const {t} = useTranslation('auth');
  const secondsLeft = useCountdown(sentAt + RESEND_DELAY_MS);
  if (secondsLeft === 0) {
    return (
      <Button
        variant="text"
        label={t('code.resend')}
        loading={isSending}
        onPress={onResend}
      />
    );
  }
  return (
    <Text color="secondary" align="center">
      {t('code.resendIn', {time: `0:${String(secondsLeft).padStart(2, '0')}`})}
    </Text>
  );
}

export function CodeEntryScreen({route}) {
  const {email} = route.params;
  const {t} = useTranslation('auth');
  const showToast = useToast();
  const verifyCode = useVerifyCode();
  const requestCode = useRequestCode();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(Date.now);
  const error = verifyCode.error ?? requestCode.error;
  const isWrongCode = verifyCode.error?.code === 'wrong_code';

  function handleChange(nextCode) {
    if (verifyCode.isPending) {
      return;
    }
    setCode(nextCode);
    verifyCode.reset();
    if (nextCode.length === CODE_LENGTH) {
      verifyCode.mutate({email, code: nextCode}, {onError: clearWrongCode});
    }
  }

  // Any other failure keeps the code, which is still valid, for another try.
  function clearWrongCode(verifyError) {
    if (verifyError.code === 'wrong_code') {
      setCode('');
    }
  }

  function handleResend() {
    verifyCode.reset();
    requestCode.mutate(
      {email},
      {
        onSuccess: () => {
          setCode('');
          setSentAt(Date.now());
          showToast(t('code.resent'));
        },
      },
    );
  }

  return (
    <Screen background="surface" width="narrow">
      <StateView large icon="email-fast-outline" title={t('code.title')}>
        <View>
          <Text color="secondary" align="center">
            {t('code.sentTo')}
          </Text>
          <Text variant="bodyStrong" align="center">
            {email}
          </Text>
        </View>
      </StateView>
      <CodeInput
        code={code}
        rejectedCode={isWrongCode ? verifyCode.variables.code : null}
        onChange={handleChange}
      />
      <Column gap="xl">
        <View>
          {verifyCode.isPending && <Spinner />}
          {error && (
            <Text
              role="alert"
              accessibilityLiveRegion="assertive"
              variant="bodyStrong"
              color="error"
              align="center">
              {getErrorMessage(error, t)}
            </Text>
          )}
        </View>
        {verifyCode.isError && !isWrongCode && (
          <Button
            variant="secondary"
            label={t('common:retry')}
            onPress={() => handleChange(code)}
          />
        )}
        <ResendAction
          sentAt={sentAt}
          isSending={requestCode.isPending}
          onResend={handleResend}
        />
      </Column>
    </Screen>
  );
}
