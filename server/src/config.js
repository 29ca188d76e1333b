import { isIP } from 'node:net';
import path from 'node:path';
import { UsageError } from './errors.js';

const DEFAULT_DATABASE_PATH = path.join(import.meta.dirname, '../data/soleira.db');
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const MAIL_FROM_PATTERN = /^([^\s@<>]+@[^\s@<>]+|[^<>]*<[^\s@<>]+@[^\s@<>]+>)$/;

function parsePort(value) {
  if (!/^\d+$/.test(value) || Number(value) > 65535) {
    throw new UsageError(`PORT must be an integer from 0 to 65535, received ${value}`);
  }
  return Number(value);
}

function parsePublicUrl(value) {
  const url = URL.parse(value);
  const isLocal = url?.protocol === 'http:' && LOOPBACK_HOSTNAMES.includes(url.hostname);
  if (!(url?.protocol === 'https:' || isLocal) || url.href !== `${url.origin}/`) {
    throw new UsageError(
      `PUBLIC_URL must be an https:// address with no path, such as https://vendas.example.com, received ${value}`,
    );
  }
  return url.origin;
}

function parseTrustedProxies(value) {
  const proxies = value.split(',').map((proxy) => proxy.trim());
  if (!proxies.every((proxy) => proxy === 'loopback' || isIP(proxy.replace(/\/\d+$/, '')))) {
    throw new UsageError(
      `TRUSTED_PROXIES must be a comma-separated list of IP addresses or CIDR ranges, received ${value}`,
    );
  }
  return proxies;
}

/** The error omits the value, which contains the SMTP password. */
function parseSmtpUrl(value) {
  const url = URL.parse(value);
  if (!url?.hostname || !['smtp:', 'smtps:'].includes(url.protocol)) {
    throw new UsageError(
      'SMTP_URL must have the form smtp[s]://user:password@host:port, with user and password percent-encoded',
    );
  }
  // Without requireTLS, Nodemailer sends in clear text when the server does not offer STARTTLS.
  if (!LOOPBACK_HOSTNAMES.includes(url.hostname) && !url.searchParams.has('requireTLS')) {
    url.searchParams.set('requireTLS', 'true');
  }
  return url.href;
}

function readMailConfig({ SMTP_URL, MAIL_FROM = '', PUBLIC_URL }) {
  if (!SMTP_URL) return { smtpUrl: null, mailFrom: null };
  const smtpUrl = parseSmtpUrl(SMTP_URL);
  if (!PUBLIC_URL) throw new UsageError('PUBLIC_URL is required when SMTP_URL is set');
  if (!MAIL_FROM_PATTERN.test(MAIL_FROM)) {
    throw new UsageError(
      `MAIL_FROM must be an e-mail address or "Name <address>" when SMTP_URL is set, received "${MAIL_FROM}"`,
    );
  }
  return { smtpUrl, mailFrom: MAIL_FROM };
}

/**
 * npm changes to the package's directory and keeps the caller's in `INIT_CWD`. Resolving against it
 * gives `npm start --prefix server` and the command line the same file for a relative path.
 */
export function readDatabasePath({ DATABASE_PATH, INIT_CWD = '' }) {
  return path.resolve(INIT_CWD, DATABASE_PATH || DEFAULT_DATABASE_PATH);
}

/** Reads the server's settings from environment variables. An empty variable counts as unset. */
export function readConfig(env) {
  const port = parsePort(env.PORT || '3000');
  return {
    host: env.HOST || '127.0.0.1',
    port,
    databasePath: readDatabasePath(env),
    publicUrl: parsePublicUrl(env.PUBLIC_URL || `http://127.0.0.1:${port}`),
    trustedProxies: parseTrustedProxies(env.TRUSTED_PROXIES || 'loopback'),
    ...readMailConfig(env),
  };
}
