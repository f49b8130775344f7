import nodemailer from 'nodemailer';

// Shorter than the app's request timeout, so that the app reports a mail failure and does not retry.
const SMTP_TIMEOUT_MS = 6000;

export const createSmtpMailer = ({ smtpUrl, mailFrom }) => {
  const url = new URL(smtpUrl);
  for (const option of [
    'connectionTimeout',
    'greetingTimeout',
    'socketTimeout',
  ]) {
    if (!url.searchParams.has(option))
      url.searchParams.set(option, SMTP_TIMEOUT_MS);
  }
  const transport = nodemailer.createTransport(url.href);
  return {
    send: ({ to, subject, text }) =>
      transport.sendMail({
        from: mailFrom,
        to: { address: to },
        subject,
        text,
      }),
  };
};
