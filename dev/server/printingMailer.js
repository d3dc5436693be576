/** Returns a mailer that prints each message's recipient and subject, and sends nothing. */
export function createPrintingMailer() {
  return {
    async sendMail({ to, subject }) {
      console.log(`Mail to ${to}: ${subject}`);
    },
  };
}
