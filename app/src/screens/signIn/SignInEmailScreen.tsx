import { getFieldErrors, requestCodeSchema } from '@foldline/contract';
import { useFormik } from 'formik';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { useSession } from '../../hooks/useSession';
import type { ScreenProps } from '../../navigation/types';
import { toAppError, type AppError } from '../../services/errors';

export function SignInEmailScreen({ navigation }: ScreenProps<'SignInEmail'>) {
  const { requestCode } = useSession();
  const [requestError, setRequestError] = useState<AppError | null>(null);
  const form = useFormik({
    initialValues: { email: '' },
    validate(values) {
      const { error } = requestCodeSchema.safeParse(values);
      return error && getFieldErrors(error);
    },
    async onSubmit(values) {
      const { email } = requestCodeSchema.parse(values);
      setRequestError(null);
      // The next screen only notices a keyboard that opens after it has mounted.
      Keyboard.dismiss();
      try {
        await requestCode(email);
        if (navigation.isFocused())
          navigation.navigate('SignInCode', { email });
      } catch (error) {
        setRequestError(toAppError(error));
      }
    },
  });

  return (
    <FormScreen
      topBar={<TopBar />}
      footer={
        <Button
          label={requestError ? 'Retry' : 'Send code'}
          isBusy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }>
      <AppText role="heading" variant="title">
        What is your e-mail?
      </AppText>
      <AppText color="secondary">
        We will send you a code to sign in. If you are new, this creates your
        account.
      </AppText>
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
        value={form.values.email}
        error={form.touched.email ? form.errors.email : undefined}
        onChangeText={form.handleChange('email')}
        onSubmitEditing={form.isSubmitting ? undefined : form.submitForm}
      />
      <ActionError error={requestError} />
    </FormScreen>
  );
}
