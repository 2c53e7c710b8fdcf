import {createTransport} from 'nodemailer';

import {CODE_LIFETIME_MINUTES} from '../../contracts/backupApi';

export type SendCode = (email: string, code: string) => Promise<void>;

// nodemailer's defaults are minutes long, and the app waits 15 s for a response.
const SMTP_TIMEOUTS_MS = {
  dnsTimeout: 5000,
  connectionTimeout: 5000,
  greetingTimeout: 5000,
  socketTimeout: 10_000,
};

export function createCodeMailer(smtpUrl: string, mailFrom: string): SendCode {
  const transport = createTransport({url: smtpUrl, ...SMTP_TIMEOUTS_MS});

  return async (email, code) => {
    await transport.sendMail({
      from: mailFrom,
      to: {name: '', address: email},
      subject: `${code} is your Farflung code`,
      text: [
        `Your Farflung sign-in code is ${code}.`,
        `It works once, within ${CODE_LIFETIME_MINUTES} minutes.`,
        "If you didn't ask for it, you can ignore this email.",
      ].join('\n\n'),
    });
  };
}
