import type { ReactElement } from 'react';
import { CodeStep } from '../../components/sign-in/CodeStep';
import { PhoneStep } from '../../components/sign-in/PhoneStep';
import { backToNumber, useSignIn } from '../../store/sign-in.store';

export function SignInScreen(): ReactElement {
  const { phone, codeSentAt, ending } = useSignIn();
  return codeSentAt === null ? (
    // An erased person's number leaves the box too.
    <PhoneStep key={ending?.reason} initialPhone={phone} />
  ) : (
    <CodeStep phone={phone} sentAt={codeSentAt} onBack={backToNumber} />
  );
}
