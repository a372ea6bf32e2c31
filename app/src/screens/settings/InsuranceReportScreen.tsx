import { accountChangesSchema, getFieldErrors } from '@foldline/contract';
import { useFormik } from 'formik';
import { ActionError } from '../../components/ActionError';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CheckboxRow } from '../../components/CheckboxRow';
import { Disclaimer } from '../../components/Disclaimer';
import { FormScreen } from '../../components/FormScreen';
import { TextField } from '../../components/TextField';
import { TopBar } from '../../components/TopBar';
import { useAccount } from '../../hooks/useAccount';
import { useShareReport } from '../../hooks/useExports';
import type { ScreenProps } from '../../navigation/types';

export function InsuranceReportScreen({
  route,
}: ScreenProps<'InsuranceReport'>) {
  const { collectionId } = route.params;
  const { account } = useAccount();
  const shareReport = useShareReport();
  const form = useFormik({
    initialValues: {
      ownerName: account.ownerName ?? '',
      ownerAddress: account.ownerAddress ?? '',
      includeNotes: false,
    },
    validate({ includeNotes, ...owner }) {
      const { error } = accountChangesSchema.safeParse(owner);
      return error && getFieldErrors(error);
    },
    onSubmit({ includeNotes, ...owner }) {
      shareReport.mutate({
        owner: accountChangesSchema.parse(owner),
        collectionId,
        includeNotes,
      });
    },
  });
  const { values, errors } = form;

  return (
    <FormScreen
      topBar={<TopBar exit="close" title="Insurance report" />}
      footer={
        <>
          <ActionError error={shareReport.error} />
          <Button
            icon="file-shield"
            label="Create the PDF"
            isBusy={shareReport.isPending}
            onPress={form.submitForm}
          />
          <Disclaimer />
        </>
      }>
      <AppText variant="detail" color="secondary">
        Every poster that you still own, with its photos, details and what its
        value rests on. The insured total uses your own value where you set one.
      </AppText>
      <TextField
        label="Owner’s name"
        note="Optional"
        autoComplete="name"
        autoCapitalize="words"
        value={values.ownerName}
        error={errors.ownerName}
        onChangeText={form.handleChange('ownerName')}
      />
      <TextField
        label="Address"
        note="Optional"
        multiline
        autoComplete="street-address"
        value={values.ownerAddress}
        error={errors.ownerAddress}
        onChangeText={form.handleChange('ownerAddress')}
      />
      <CheckboxRow
        label="Include my notes"
        isChecked={values.includeNotes}
        onChange={isChecked => form.setFieldValue('includeNotes', isChecked)}
      />
    </FormScreen>
  );
}
