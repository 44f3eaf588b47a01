import { Image } from 'expo-image';
import { useFormik } from 'formik';
import { StyleSheet, View } from 'react-native';
import { object, string } from 'yup';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { playErrorHaptic } from '../../components/feedback';
import { ShieldTickIcon, SmsIcon } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { TextField } from '../../components/TextField';
import { MAX_EMAIL_LENGTH } from '../../domain/limits';
import { EMAIL_PATTERN } from '../../domain/schemas';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { requestSignInCode } from '../../redux/signIn';
import type { ScreenProps } from '../../routes/params';
import { SignInHero } from './SignInHero';
import { SIGN_IN_MESSAGES } from './signInMessages';

const formSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required('Enter your email address')
    .max(MAX_EMAIL_LENGTH, SIGN_IN_MESSAGES.invalidEmail)
    .matches(EMAIL_PATTERN, {
      message: SIGN_IN_MESSAGES.invalidEmail,
      excludeEmptyString: true,
    }),
});

/** Also opens over the app when the session has expired. */
export function SignInScreen({ navigation }: ScreenProps<'SignIn'>) {
  const dispatch = useAppDispatch();
  const expiredUser = useAppSelector((state) => state.session.user);
  const form = useFormik({
    initialValues: { email: expiredUser?.email ?? '' },
    validationSchema: formSchema,
    async onSubmit(values, { setFieldError }) {
      const { email } = formSchema.cast(values);
      const failure = await dispatch(requestSignInCode(email));
      if (!failure) return navigation.navigate('SignInCode', { email });
      playErrorHaptic();
      setFieldError('email', SIGN_IN_MESSAGES[failure]);
    },
  });

  function submitForm() {
    if (!form.isSubmitting) void form.submitForm();
  }

  const header = expiredUser ? (
    <ScreenHeader title="Sign in again" onBack={navigation.goBack} />
  ) : (
    <ScreenHeader
      title="Vendseal"
      leading={<Image source={require('../../../assets/splash-icon.png')} style={styles.logo} />}
    />
  );

  return (
    <Screen
      header={header}
      footer={<Button label="Send code" isBusy={form.isSubmitting} onPress={submitForm} />}
    >
      {expiredUser ? (
        <EmptyState
          tone="success"
          icon={ShieldTickIcon}
          title="Your work is safe on this phone"
          message="Your session has ended. Sign in to sync again."
        />
      ) : (
        <>
          <SignInHero />
          <View style={styles.introduction}>
            <AppText variant="title">{'Every visit,\nsigned and sealed'}</AppText>
            <AppText tone="neutral">Sign in once, then work with or without signal.</AppText>
          </View>
        </>
      )}
      <Card>
        <TextField
          label="Email"
          icon={SmsIcon}
          placeholder="name@example.com"
          hint="We'll email you a 6-digit code."
          error={form.submitCount > 0 ? form.errors.email : undefined}
          value={form.values.email}
          onChangeText={form.handleChange('email')}
          onSubmitEditing={submitForm}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { width: 40, height: 40 },
  introduction: { gap: 6, paddingHorizontal: 2, paddingVertical: 8 },
});
