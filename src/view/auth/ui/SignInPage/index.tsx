import { router } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';
import { z } from 'zod';
import { EmailField, emailSchema, passwordSchema, useSignIn } from '~/entity/auth';
import { useSessionState } from '~/shared/session';
import { Banner, Button, FormScreen, FormTextField, useSchemaValidator } from '~/shared/ui';
import { SubmitFooter } from '../SubmitFooter';
import { BrandHeader } from './BrandHeader';

const schema = z.object({ email: emailSchema, password: passwordSchema });

export function SignInPage(): ReactElement {
  const { t } = useTranslation('auth');
  const session = useSessionState();
  const passwordRef = useRef<TextInput>(null);
  const { mutate: signIn, isPending, error } = useSignIn();
  const formik = useFormik({
    initialValues: { email: '', password: '' },
    validate: useSchemaValidator(schema),
    onSubmit: (values) => {
      if (!isPending) signIn(schema.parse(values));
    },
  });

  return (
    <FormikProvider value={formik}>
      <FormScreen
        hasBackButton={false}
        footer={<SubmitFooter label={t('signIn.submit')} isPending={isPending} error={error} />}>
        <BrandHeader />
        {session.status === 'signed_out' && session.reason && (
          <Banner
            variant="warning"
            title={t('signedOut.title')}
            message={t(`signedOut.${session.reason}`)}
          />
        )}
        <EmailField
          autoComplete="username"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <View className="grow gap-1">
          <FormTextField
            ref={passwordRef}
            name="password"
            label={t('fields.password')}
            isPassword
            autoComplete="current-password"
            returnKeyType="go"
            onSubmitEditing={formik.submitForm}
          />
          <View className="-mx-3 flex-row flex-wrap justify-between">
            <Button
              variant="text"
              isCompact
              label={t('signIn.forgotPassword')}
              onPress={() => router.navigate('/forgot-password')}
            />
            <Button
              variant="text"
              isCompact
              label={t('signIn.useInvitation')}
              onPress={() => router.navigate('/accept-invite')}
            />
          </View>
        </View>
      </FormScreen>
    </FormikProvider>
  );
}
