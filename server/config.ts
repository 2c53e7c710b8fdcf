import {isIP} from 'node:net';

import * as v from 'valibot';

import {DEFAULT_MAX_ARCHIVE_BYTE_COUNT} from '../contracts/backupApi';

export interface Config {
  databaseUrl: string;
  smtpUrl: string;
  mailFrom: string;
  host: string;
  port: number;
  trustedProxies: string[];
  maxArchiveByteCount: number;
}

function createUrlSchema(
  protocolPattern: RegExp,
  message: string,
): v.GenericSchema<string> {
  return v.pipe(
    v.string(),
    v.check(url => protocolPattern.test(url) && URL.canParse(url), message),
  );
}

function createIntegerSchema(
  minimum: number,
  maximum: number,
): v.GenericSchema<string, number> {
  const message = `must be an integer from ${minimum} to ${maximum}`;
  return v.pipe(
    v.string(),
    v.digits(message),
    v.transform(Number),
    v.minValue(minimum, message),
    v.maxValue(maximum, message),
  );
}

function isIpAddressOrCidr(text: string): boolean {
  const [address, prefixLength = '1'] = text.split('/');
  const ipVersion = isIP(address);
  return (
    ipVersion !== 0 &&
    Number(prefixLength) >= 1 &&
    Number(prefixLength) <= (ipVersion === 4 ? 32 : 128)
  );
}

// Every message is custom because valibot's defaults quote the value, which may hold a password.
const environmentSchema = v.object(
  {
    DATABASE_URL: createUrlSchema(
      /^postgres(ql)?:\/\//,
      'must be a postgres:// URL',
    ),
    SMTP_URL: createUrlSchema(
      /^smtps?:\/\//,
      'must be an smtp:// or smtps:// URL',
    ),
    MAIL_FROM: v.pipe(v.string(), v.includes('@', 'must be an email address')),
    HOST: v.optional(
      v.pipe(v.string(), v.nonEmpty('must not be empty')),
      '127.0.0.1',
    ),
    PORT: v.optional(createIntegerSchema(0, 65535), '3000'),
    TRUSTED_PROXIES: v.pipe(
      v.optional(v.string(), ''),
      v.transform(list => list.split(/[\s,]+/).filter(Boolean)),
      v.everyItem(isIpAddressOrCidr, 'must list IP addresses or CIDR ranges'),
    ),
    MAX_ARCHIVE_BYTES: v.optional(
      createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
      String(DEFAULT_MAX_ARCHIVE_BYTE_COUNT),
    ),
  },
  'is required',
);

/** Throws one error that names every missing or invalid variable of `environment`. */
export function parseConfig(
  environment: Record<string, string | undefined>,
): Config {
  const result = v.safeParse(environmentSchema, environment, {
    abortPipeEarly: true,
  });
  if (!result.success) {
    const problems = result.issues.map(
      issue => `${v.getDotPath(issue)} ${issue.message}`,
    );
    throw new Error(`Invalid configuration: ${problems.join('; ')}`);
  }
  const variables = result.output;
  return {
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxies: variables.TRUSTED_PROXIES,
    maxArchiveByteCount: variables.MAX_ARCHIVE_BYTES,
  };
}
