import { useQuery } from '@tanstack/react-query';
import axios from 'axios';
import type { MailMessage } from '../../../server/src/services/mailer';

export function MailList() {
  const { data: messages = [] } = useQuery({
    queryKey: ['mail'],
    queryFn: async () => (await axios.get<MailMessage[]>('/dev/mail')).data,
    refetchInterval: 1000,
  });
  return (
    <section>
      <h2>Mailbox</h2>
      {messages.length === 0 && (
        <p>Sign in with any address. Its code arrives here.</p>
      )}
      {messages.map(({ to, text }) => (
        <div key={text} className="row">
          {to}
          <b className="code">{text.match(/\b\d{6}\b/)?.[0]}</b>
        </div>
      ))}
    </section>
  );
}
