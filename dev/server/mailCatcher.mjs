/** A mailer that prints each message and keeps it for `GET /dev/mail`. */
export function createMailCatcher() {
  const messages = [];
  return {
    messages,
    async sendMail({ to, subject, text }) {
      messages.push({ to, subject, text });
      console.log(`\nMail to ${to.address ?? to}: ${subject}\n${text}\n`);
    },
  };
}
