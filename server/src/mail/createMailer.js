import nodemailer from 'nodemailer';

async function rejectMail() {
  throw Object.assign(new Error('SMTP_URL is not set'), { code: 'SMTP_URL_NOT_SET' });
}

export function createMailer(smtpUrl) {
  return smtpUrl ? nodemailer.createTransport(smtpUrl) : { sendMail: rejectMail };
}
