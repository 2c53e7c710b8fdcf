import net from 'node:net';

import {listenOnPort} from '../../dev/backupServer/listenOnPort';
import {startSmtpSink} from '../../dev/backupServer/startSmtpSink';
import {addCleanupTask} from '../../dev/testing/cleanupTasks';
import {createCodeMailer} from './codeMailer';

const MAIL_FROM = 'Farflung <backup@example.test>';

test('the message carries the sender, the recipient and the code', async () => {
  const smtpSink = await startSmtpSink();
  addCleanupTask(smtpSink.stop);

  await createCodeMailer(smtpSink.url, MAIL_FROM)('ana@example.test', '012345');

  expect(smtpSink.messages[0].split('\r\n')).toEqual(
    expect.arrayContaining([
      'From: Farflung <backup@example.test>',
      'To: ana@example.test',
      'Subject: 012345 is your Farflung code',
      'Your Farflung sign-in code is 012345.',
    ]),
  );
});

test("an unresponsive SMTP server fails before the app's 15 s timeout", async () => {
  const unresponsiveServer = net.createServer();
  const port = await listenOnPort(unresponsiveServer);
  addCleanupTask(() => unresponsiveServer.close());
  const sendCode = createCodeMailer(`smtp://127.0.0.1:${port}`, MAIL_FROM);

  await expect(sendCode('ana@example.test', '012345')).rejects.toMatchObject({
    code: 'ETIMEDOUT',
  });
}, 15_000);
