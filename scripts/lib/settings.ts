const SERVER_SETTINGS = new Set([
  'BACKUP_DIR',
  'CLINIC_NAME',
  'CONTACT_EMAIL',
  'CRISIS_PHONE',
  'DATABASE_URL',
  'DATA_DIR',
  'DATA_KEY',
  'HOST',
  'MAIL_FROM',
  'PORT',
  'PUBLIC_URL',
  'RATE_LIMIT_SCALE',
  'SMTP_URL',
  'TRUST_PROXY',
]);

/** Tests and the demo must never reach the real database or mail server that a shell is set up for. */
export function withoutServerSettings(env: NodeJS.ProcessEnv): NodeJS.ProcessEnv {
  return Object.fromEntries(Object.entries(env).filter(([name]) => !SERVER_SETTINGS.has(name)));
}
