import { useState, type ReactElement } from 'react';

import { useAccountLink } from '../../hooks/useAccountLink';
import { CodeStep } from './components/CodeStep';
import { EmailStep } from './components/EmailStep';
import { LinkedStep } from './components/LinkedStep';

export function LinkAccountScreen(): ReactElement {
  const link = useAccountLink();
  const [email, setEmail] = useState(link?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  if (link && !link.isExpired) return <LinkedStep link={link} />;
  if (isCodeSent) return <CodeStep email={email} onLeave={() => setIsCodeSent(false)} />;
  return (
    <EmailStep
      initialEmail={email}
      isLinkExpired={link !== null}
      onCodeSent={(address) => {
        setEmail(address);
        setIsCodeSent(true);
      }}
    />
  );
}
