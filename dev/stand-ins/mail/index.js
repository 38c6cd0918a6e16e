import { EventEmitter, once } from 'node:events';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { createInbox } from './inbox.js';

const HOST = '127.0.0.1';

/** A real SMTP server on loopback that delivers nothing, and a page that shows what it receives. */
export const startMailStandIn = async ({ env }) => {
  if (env.SMTP_URL) return {};

  const messages = [];
  const unread = new Set();
  const events = new EventEmitter();
  let isHanging = false;

  const receive = async (stream) => {
    const { to, subject, text, html, date } = await PostalMime.parse(await buffer(stream));
    const message = { to: to[0].address, subject, text, html, date };
    messages.push(message);
    unread.add(message);
    events.emit('message');
  };

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onConnect: (_, greet) => (isHanging ? events.once('answer', greet) : greet()),
    onData: (stream, _, done) => receive(stream).then(() => done(), done),
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {});
  const inbox = createInbox(messages).listen(0, HOST);
  await Promise.all([once(smtp.listen(0, HOST), 'listening'), once(inbox, 'listening')]);

  /** Waits for the oldest unread mail to an address, and picks out its `link` and `code`. */
  const nextMessageTo = async (email) => {
    const message = [...unread].find(({ to }) => to === email);
    if (!message) return once(events, 'message').then(() => nextMessageTo(email));
    unread.delete(message);
    const [link] = message.text.match(/^http\S+/m);
    const [code] = message.subject.match(/\d+/);
    return { ...message, link, code };
  };

  const inboxAddress = `http://${HOST}:${inbox.address().port}`;
  return {
    env: { SMTP_URL: `smtp://${HOST}:${smtp.server.address().port}` },
    notice: `Mail inbox: ${inboxAddress}`,
    inboxAddress,
    messages,
    nextMessageTo,
    /** Leaves senders waiting for a greeting, until the function that it returns is called. */
    hang: () => {
      isHanging = true;
      return () => {
        isHanging = false;
        events.emit('answer');
      };
    },
    stop: async () => {
      const closing = [smtp, inbox].map((server) => promisify(server.close).call(server));
      inbox.closeAllConnections();
      await Promise.all(closing);
    },
  };
};
