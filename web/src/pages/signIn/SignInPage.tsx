import { useState } from 'react';

import { StandaloneLayout } from '../../layout/StandaloneLayout';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

export function SignInPage() {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  return (
    <StandaloneLayout>
      <title>Sign in · Vendseal</title>
      {isCodeSent ? (
        <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailForm
          initialEmail={email}
          onCodeSent={(recipient) => {
            setEmail(recipient);
            setIsCodeSent(true);
          }}
        />
      )}
    </StandaloneLayout>
  );
}
