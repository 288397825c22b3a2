import { join, resolve } from 'node:path';

import { emailSchema } from '@therapist-finder/contract';
import * as z from 'zod';

import { OperatorError } from './operator-error';
import { paths } from './paths';

const PORT_HINT = 'Use a port number from 0 to 65535.';
const SCALE_HINT = 'Use a number above 0.';
const PROXY_HINT = 'Use "off", or the proxy’s addresses or ranges, as in 127.0.0.1,10.0.0.0/8.';
const ESCAPE_HINT = 'Percent-encode any @, :, /, ? or # in the user name and password.';

/** With a bare "/" or "#" in the password, the user name would be taken for the host. */
function serviceAddress(scheme: RegExp, example: string, isWhole = (_text: string) => true) {
  return z
    .string()
    .regex(scheme, { error: `Use an address such as ${example}.`, abort: true })
    .refine(
      (text) => isWhole(text) && !/^\w+:\/\/[^/?#]*(\/[^?]*@|#)/.test(text),
      `Check the host and port. ${ESCAPE_HINT}`,
    );
}

export const isLoopback = (host: string) => /^(localhost|127(\.\d+){3}|\[?::1\]?)$/i.test(host);

const proxySchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')],
  PROXY_HINT,
);

// Only a shell expands "~". From a supervisor's file it would name a new folder called "~".
const folderSchema = z.string().regex(/^[^~]/, 'Write the path in full, without "~".');

const environmentSchema = z.object({
  PORT: z.coerce
    .number(PORT_HINT)
    .int(PORT_HINT)
    .min(0, PORT_HINT)
    .max(65535, PORT_HINT)
    .default(4000),
  HOST: z
    .string()
    .regex(
      /^([\w.-]+|[\da-f]*:[\da-f]*:[\w:.%-]*)$/i,
      'Use a name or an address alone, as in 0.0.0.0.',
    )
    .default('127.0.0.1'),
  DATA_DIR: folderSchema.default(paths.defaultData),
  BACKUP_DIR: folderSchema.optional(),
  DATABASE_URL: serviceAddress(
    /^postgres(ql)?:\/\//,
    'postgres://user:password@host/database',
  ).optional(),
  SMTP_URL: serviceAddress(/^smtps?:\/\/./i, 'smtps://user:password@host:465', (text) =>
    URL.canParse(text),
  ).optional(),
  MAIL_FROM: z.string().includes('@', 'Use an email address, with or without a name.').optional(),
  DATA_KEY: z
    .string()
    .min(32, 'Use at least 32 random characters, as from: openssl rand -base64 32')
    .optional(),
  PUBLIC_URL: z.url({ protocol: /^https$/, error: 'Use an https:// address.' }).optional(),
  TRUST_PROXY: z
    .string()
    .toLowerCase()
    .transform((text) =>
      ['off', 'false'].includes(text) ? [] : (text.match(/[^\s,]+/g) ?? [text]),
    )
    .pipe(z.array(proxySchema))
    .optional(),
  CONTACT_EMAIL: emailSchema.optional(),
  CLINIC_NAME: z.string().max(80, 'Use 80 characters or fewer.').optional(),
  CRISIS_PHONE: z
    .string()
    .regex(/^\+?(?:[ ()./-]*\d){3,15}$/, 'Use one phone number, such as +1 202 555 0143.')
    .refine((number) => !/^\+.*\(0\)/.test(number), 'Leave out the (0), which is not dialled.')
    .optional(),
  RATE_LIMIT_SCALE: z.coerce.number(SCALE_HINT).positive(SCALE_HINT).default(1),
});

type Name = keyof z.infer<typeof environmentSchema>;

const REQUIRED_WITH: [given: Name, needs: Name[]][] = [
  ['DATABASE_URL', ['DATA_KEY']],
  ['PUBLIC_URL', ['SMTP_URL', 'CONTACT_EMAIL', 'TRUST_PROXY', 'DATA_KEY']],
];

const KEY_HINT =
  ' If DATA_DIR holds a data.key, use its text. For new data, use: openssl rand -base64 32';

const TLS_HINT =
  'For another machine, add ?sslmode=verify-full, or ?sslmode=disable on a network that you trust.';

export type Environment = Record<string, string | undefined>;

/** Whether pg would reach another machine unencrypted, without having been told to. */
function lacksTlsChoice(address: string, { PGHOST, PGSSLMODE = '' }: Environment): boolean {
  const hostname = URL.canParse(address) ? new URL(address).hostname : '';
  const host = new URLSearchParams(address.split('?')[1]).get('host') || hostname || PGHOST;
  const isSocketFile = /^(\/|%2F)/i.test(host ?? '');
  if (!host || isSocketFile || isLoopback(host)) return false;
  // pg ignores any other spelling.
  return (
    !/[?&]ssl(mode|cert|key|rootcert)?=[^&]/.test(address) &&
    !/^(disable|prefer|require|verify-ca|verify-full|no-verify)$/.test(PGSSLMODE)
  );
}

/** Reads the settings, or throws with every problem at once. A blank one counts as unset. */
export function readSettings(environment: Environment) {
  const given = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const { data, error } = environmentSchema.safeParse(given);
  const problems = [
    ...(error?.issues ?? []).map(({ path, message }) => `${String(path[0])}: ${message}`),
    ...REQUIRED_WITH.filter(([name]) => given[name]).flatMap(([name, needs]) =>
      needs
        .filter((need) => !given[need])
        .map((need) => `${need}: Required with ${name}.${need === 'DATA_KEY' ? KEY_HINT : ''}`),
    ),
  ];
  if (data?.DATABASE_URL && lacksTlsChoice(data.DATABASE_URL, given)) {
    problems.push(`DATABASE_URL: ${TLS_HINT}`);
  }
  if (!data || problems.length > 0) {
    throw new OperatorError(['These settings need attention:', ...problems].join('\n  '));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: resolve(data.DATA_DIR),
    backupDir: resolve(data.BACKUP_DIR ?? join(data.DATA_DIR, 'backups')),
    databaseUrl: data.DATABASE_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `Therapist Finder <${data.CONTACT_EMAIL ?? 'no-reply@localhost'}>`,
    dataKey: data.DATA_KEY,
    publicUrl: data.PUBLIC_URL,
    trustedProxies: data.TRUST_PROXY ?? [],
    contactEmail: data.CONTACT_EMAIL,
    clinicName: data.CLINIC_NAME,
    crisisPhone: data.CRISIS_PHONE,
    rateLimitScale: data.RATE_LIMIT_SCALE,
  };
}

export type Settings = ReturnType<typeof readSettings>;
