import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, Divider } from '../../components/Card';
import { playErrorHaptic } from '../../components/feedback';
import { SmsIcon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAppDispatch } from '../../redux/hooks';
import { signIn } from '../../redux/signIn';
import type { ScreenProps } from '../../routes/params';
import { CODE_LENGTH, CodeField } from './CodeField';
import { ResendButton } from './ResendButton';
import { SIGN_IN_MESSAGES } from './signInMessages';

const LINE_BREAK_OPPORTUNITY = '\u200B';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { email } = route.params;
  const dispatch = useAppDispatch();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();
  const [isVerifying, setIsVerifying] = useState(false);
  // A code works once, so autofill and a tap in the same frame must send one request.
  const isRequestInFlight = useRef(false);

  async function submitCode(submittedCode: string) {
    if (submittedCode.length < CODE_LENGTH) return setError('Enter all 6 digits of the code');
    if (isRequestInFlight.current) return;
    isRequestInFlight.current = true;
    setIsVerifying(true);
    setError(undefined);

    const failure = await dispatch(signIn(email, submittedCode));
    if (!failure) return;
    isRequestInFlight.current = false;
    setIsVerifying(false);
    setError(SIGN_IN_MESSAGES[failure]);
    playErrorHaptic();
  }

  function changeCode(nextCode: string) {
    if (nextCode === code || isVerifying) return;
    setCode(nextCode);
    setError(undefined);
    if (nextCode.length === CODE_LENGTH) void submitCode(nextCode);
  }

  return (
    <Screen
      header={<ScreenHeader title="Check your email" onBack={navigation.goBack} />}
      footer={<Button label="Sign in" isBusy={isVerifying} onPress={() => submitCode(code)} />}
    >
      <Card style={styles.card}>
        <View style={styles.recipient}>
          <IconTile icon={SmsIcon} size={52} />
          <View style={styles.recipientText}>
            <AppText variant="caption" style={styles.centered}>
              Enter the code for
            </AppText>
            <AppText variant="strong" style={styles.centered}>
              {email.replace('@', `${LINE_BREAK_OPPORTUNITY}@`)}
            </AppText>
          </View>
        </View>
        <Divider />
        <CodeField code={code} error={error} onChange={changeCode} />
      </Card>
      <ResendButton email={email} onSent={() => changeCode('')} />
      <Button variant="link" label="Use a different email" onPress={navigation.goBack} />
      <AppText variant="caption" style={styles.help}>
        No email? Look in your spam folder, or ask your administrator to add this address to the
        team.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: 16 },
  recipient: { alignItems: 'center', gap: 10, paddingTop: 4 },
  recipientText: { alignSelf: 'stretch' },
  centered: { textAlign: 'center' },
  help: { paddingHorizontal: 16, textAlign: 'center' },
});
