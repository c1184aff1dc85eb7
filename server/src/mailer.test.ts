import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { createInterface } from 'node:readline';
import { expect, test } from 'vitest';
import { createMailer } from './mailer';
import { readSettings } from './settings';

test('with SMTP_URL, a mail goes to that server', async () => {
  const heard: string[] = [];
  const smtp = createServer(socket => {
    let inMessage = false;
    socket.write('220 stand-in\r\n');
    createInterface(socket).on('line', line => {
      heard.push(line);
      if (inMessage && line !== '.') return;
      inMessage = line === 'DATA';
      socket.write(inMessage ? '354 go on\r\n' : '250 ok\r\n');
    });
  }).listen(0, '127.0.0.1');
  await once(smtp, 'listening');

  const SMTP_URL = `smtp://127.0.0.1:${(smtp.address() as AddressInfo).port}`;
  const mailer = createMailer(readSettings({ SMTP_URL, MAIL_FROM: 'sender@example.test' }));
  await mailer.send({ to: 'her@example.test', subject: 'Sample', text: 'Sample text' });
  smtp.close();
  expect(heard).toEqual(
    expect.arrayContaining([
      'MAIL FROM:<sender@example.test>',
      'RCPT TO:<her@example.test>',
      'Sample text',
    ]),
  );
});
