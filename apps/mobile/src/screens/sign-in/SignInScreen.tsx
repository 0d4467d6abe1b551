import { useState, type ReactElement } from 'react';
import { CodeStep } from '../../components/sign-in/CodeStep';
import { PhoneStep } from '../../components/sign-in/PhoneStep';

export function SignInScreen(): ReactElement {
  const [{ phone, sent }, setStep] = useState({ phone: '', sent: false });
  return sent ? (
    <CodeStep phone={phone} onBack={() => setStep({ phone, sent: false })} />
  ) : (
    <PhoneStep initialPhone={phone} onSent={(to) => setStep({ phone: to, sent: true })} />
  );
}
