import { useEffect, useState } from 'react';
import { CopyButton } from './CopyButton';

const POLL_INTERVAL_MS = 1000;

export const Inbox = () => {
  const [mails, setMails] = useState([]);

  useEffect(() => {
    const loadMails = () =>
      fetch('/dev/mail')
        .then(response => response.json())
        .then(setMails, () => setMails([]));
    loadMails();
    const timer = setInterval(loadMails, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <ul className="inbox">
      {mails.length === 0 && (
        <li className="row">Sign-in codes appear here.</li>
      )}
      {mails.map(({ to, subject, text, code, sentAt }) => (
        <li key={`${to}${sentAt}`} className="row" title={text}>
          {to}
          {code ? <CopyButton text={code} /> : <small>{subject}</small>}
        </li>
      ))}
    </ul>
  );
};
