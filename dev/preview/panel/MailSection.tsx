import axios from 'axios';
import {useEffect, useState} from 'react';

import {type PanelProps, PanelSection} from './controls';

const POLL_INTERVAL_MS = 2_000;

interface Mail {
  id: string;
  recipients: string[];
  headers: Record<string, string>;
  body: string;
}

export function MailSection({phone}: PanelProps) {
  const [mails, setMails] = useState<Mail[] | null>([]);
  const {baseURL} = phone.adapters.apiTransport;

  useEffect(() => {
    const timer = setInterval(() => {
      axios.get<Mail[]>('/dev/mails', {baseURL}).then(
        response => setMails(response.data),
        () => setMails(null),
      );
    }, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [baseURL]);

  return (
    <PanelSection title="Mail">
      {mails === null && <p>The development server is not reachable.</p>}
      {mails?.length === 0 && <p>Codes for sign-up and password resets appear here.</p>}
      {mails?.map(({id, recipients, headers, body}, index) => (
        <details key={id} open={index === 0}>
          <summary>
            {headers.Subject} · {recipients.join(', ')}
          </summary>
          <p className="mail-body">{body}</p>
        </details>
      ))}
    </PanelSection>
  );
}
