import { defineBoolean, defineInt, defineSecret, defineString } from 'firebase-functions/params';
import { createTransport, type Transporter } from 'nodemailer';

const smtpHost = defineString('SMTP_HOST');
const smtpPort = defineInt('SMTP_PORT', { default: 587 });
const smtpUser = defineString('SMTP_USER');
const isTlsRequired = defineBoolean('SMTP_REQUIRE_TLS', { default: true });
const senderAddress = defineString('MAIL_FROM');

/** A function that calls `sendEmail` must list this in its `secrets` option. */
export const smtpPassword = defineSecret('SMTP_PASSWORD');

const SMTP_TIMEOUT_MS = 10_000;

export interface Email {
  to: string;
  subject: string;
  text: string;
}

interface SmtpSettings {
  host: string;
  port: number;
  user: string;
  password: string;
  isTlsRequired: boolean;
}

export function createSmtpTransport(settings: SmtpSettings): Transporter {
  return createTransport({
    host: settings.host,
    port: settings.port,
    requireTLS: settings.isTlsRequired,
    auth: { user: settings.user, pass: settings.password },
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

export async function sendEmail(email: Email): Promise<void> {
  const transport = createSmtpTransport({
    host: smtpHost.value(),
    port: smtpPort.value(),
    user: smtpUser.value(),
    password: smtpPassword.value(),
    isTlsRequired: isTlsRequired.value(),
  });
  await transport.sendMail({ from: senderAddress.value(), ...email });
}
