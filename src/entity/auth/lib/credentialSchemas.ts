import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 12;
const MAX_PASSWORD_LENGTH = 128;
const MAX_EMAIL_LENGTH = 254;

// zod's default pattern rejects international addresses, which the server accepts.
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/;

// Some mail services wrap each link in their own, which encodes the equals sign.
const CODE_PARAMETER = /code(?:=|%3D)([a-z\d]+)/i;

/** Copying from Arabic or Hebrew text adds invisible direction marks. */
function cleanPastedText(text: string): string {
  return text.replace(/\p{Cf}/gu, '').trim();
}

export const emailSchema = z
  .string()
  .overwrite(cleanPastedText)
  .max(MAX_EMAIL_LENGTH)
  .pipe(z.email({ pattern: EMAIL_PATTERN }));

export const passwordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** Accepts a code or any text that contains its link, and returns the code. */
export const oneTimeCodeSchema = z
  .string()
  .overwrite(cleanPastedText)
  .overwrite((text) => CODE_PARAMETER.exec(text)?.[1] ?? text)
  .regex(/^[a-z\d]+$/i);
