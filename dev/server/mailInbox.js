const MAX_MAIL_COUNT = 50;

/** A mailer that keeps mail in memory, newest first. */
export const createMailInbox = ({ onMail } = {}) => {
  let mails = [];
  return {
    send: async ({ to, subject, text }) => {
      const mail = {
        to,
        subject,
        text,
        code: text.match(/\b\d{6}\b/)?.[0],
        sentAt: new Date().toISOString(),
      };
      mails = [mail, ...mails].slice(0, MAX_MAIL_COUNT);
      onMail?.(mail);
    },
    listMails: () => mails,
    findCode: email => mails.find(mail => mail.to === email && mail.code)?.code,
  };
};
