import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_MINUTES } from '@foldline/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { TextLink } from '../../components/TextLink';
import { showErrorToast, showToast } from '../../components/Toast';
import { TopBar } from '../../components/TopBar';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { useGoBack } from '../../navigation/useGoBack';
import { toAppError, type AppError } from '../../services/errors';
import { layout } from '../../styles/layout';
import { fonts } from '../../styles/tokens';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const goBack = useGoBack();
  const { requestCode, verifyCode } = useSession();
  const [code, setCode] = useState('');
  const [isBusy, setIsBusy] = useState(false);
  const [error, setError] = useState<AppError | null>(null);
  const codeError = error?.code === 'invalid_code' ? error : null;
  const requestError = codeError ? null : error;

  async function submitCode(digits: string) {
    setIsBusy(true);
    setError(null);
    await verifyCode(email, digits).catch(cause => setError(toAppError(cause)));
    setIsBusy(false);
  }

  // No `maxLength`: it would truncate a pasted "123 456" before this runs.
  function changeCode(text: string) {
    const digits = text.replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH);
    setCode(digits);
    if (digits !== code && digits.length === SIGN_IN_CODE_LENGTH)
      void submitCode(digits);
  }

  async function resendCode() {
    setIsBusy(true);
    try {
      await requestCode(email);
      setCode('');
      setError(null);
      showToast('We sent you a new code');
    } catch (cause) {
      showErrorToast(cause);
    }
    setIsBusy(false);
  }

  return (
    <FormScreen
      topBar={<TopBar />}
      footer={
        <Button
          label={requestError ? 'Retry' : 'Sign in'}
          isBusy={isBusy}
          disabled={code.length < SIGN_IN_CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }>
      <AppText role="heading" variant="title">
        Check your e-mail
      </AppText>
      <AppText color="secondary">
        We sent a code to <AppText variant="strong">{email}</AppText>. It works
        for {SIGN_IN_CODE_MINUTES} minutes.
      </AppText>
      <TextField
        label={`${SIGN_IN_CODE_LENGTH}-digit code`}
        autoFocus
        autoComplete="one-time-code"
        inputMode="numeric"
        value={code}
        error={codeError?.message}
        onChangeText={changeCode}
        inputStyle={styles.code}
      />
      <ActionError error={requestError} />
      <View style={layout.splitRow}>
        <TextLink
          label="Send a new code"
          disabled={isBusy}
          onPress={resendCode}
        />
        <TextLink label="Change address" onPress={goBack} />
      </View>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    fontSize: 28,
    letterSpacing: 8,
    textAlign: 'center',
  },
});
