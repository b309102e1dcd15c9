import { useState, type ReactElement } from 'react';

import type { CaughtMessage } from '../backend/mailCatcher';
import { DEV_PORTS } from '../ports';

const INBOX_URL = `http://localhost:${DEV_PORTS.inbox}`;

export function InboxSection(): ReactElement {
  const [messages, setMessages] = useState<CaughtMessage[]>([]);
  const [notice, setNotice] = useState('');

  async function loadMessages(): Promise<void> {
    try {
      const response = await fetch(`${INBOX_URL}/messages`);
      const loadedMessages = (await response.json()) as CaughtMessage[];
      setMessages(loadedMessages);
      setNotice(loadedMessages.length === 0 ? 'No email yet.' : '');
    } catch {
      setNotice(`No mail catcher at ${INBOX_URL}. "npm run dev" starts it.`);
    }
  }

  return (
    <section>
      <h2>Sign-in email</h2>
      <div className="buttons">
        <button onClick={() => void loadMessages()}>Check inbox</button>
      </div>
      <small role="status">{notice}</small>
      <ul>
        {messages.map(({ id, recipients, subject }) => (
          <li key={id}>
            <small>{recipients.join(', ')}</small>
            <strong>{subject}</strong>
          </li>
        ))}
      </ul>
    </section>
  );
}
