import { once } from 'node:events';
import { appendFileSync, writeFileSync } from 'node:fs';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const MAILBOX_PATH = 'dev/.build/mailbox.jsonl';

async function storeMail(stream) {
  const { to, from, replyTo, subject, text, html } = await simpleParser(stream);
  const mail = {
    to: to.value[0].address,
    from: from.text,
    replyTo: replyTo?.value[0].address ?? null,
    subject,
    text,
    html,
  };
  appendFileSync(MAILBOX_PATH, `${JSON.stringify(mail)}\n`);
  return mail;
}

/** Starts an SMTP server on loopback that appends each mail to the mailbox file and passes it to `onMail`. */
export async function startMailSink({ port, onMail }) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: (stream, _session, onDone) =>
      storeMail(stream)
        .then(onMail)
        .then(() => onDone(), onDone),
  });
  server.on('error', (error) => console.error(`Mail sink on port ${port}: ${error.message}`));
  await once(server.listen(port, '127.0.0.1'), 'listening');
  writeFileSync(MAILBOX_PATH, '');
  return () => new Promise((resolve) => server.close(resolve));
}
