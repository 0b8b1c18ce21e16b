import { z } from 'zod';
import { type ApiSchemas, TEXT_LIMITS } from '~/shared/api';
import { convertToWesternDigits } from '~/shared/lib';

export const accountFormSchema = z.object({
  name: z.string().trim().min(1).max(TEXT_LIMITS.name),
  phone: z.string().trim().max(TEXT_LIMITS.phone),
  idNumber: z.string().trim().max(TEXT_LIMITS.idNumber),
  note: z.string().trim().max(TEXT_LIMITS.note),
});

export type AccountFormValues = z.infer<typeof accountFormSchema>;
type AccountFields = Pick<ApiSchemas['Account'], keyof AccountFormValues>;

export function buildFormValues(fields: Partial<AccountFields>): AccountFormValues {
  return {
    name: fields.name ?? '',
    phone: fields.phone ?? '',
    idNumber: fields.idNumber ?? '',
    note: fields.note ?? '',
  };
}

export function buildAccountFields(values: AccountFormValues): AccountFields {
  return {
    name: values.name.trim(),
    phone: convertToWesternDigits(values.phone).trim() || null,
    idNumber: convertToWesternDigits(values.idNumber).trim() || null,
    note: values.note.trim() || null,
  };
}

/** Holds only the edited fields, so that it keeps a colleague's concurrent edit of another field. */
export function buildAccountPatch(
  initialValues: AccountFormValues,
  values: AccountFormValues
): ApiSchemas['AccountPatch'] {
  const initialFields = buildAccountFields(initialValues);
  const fields = buildAccountFields(values);
  return Object.fromEntries(
    accountFormSchema
      .keyof()
      .options.filter((name) => fields[name] !== initialFields[name])
      .map((name) => [name, fields[name]])
  );
}
