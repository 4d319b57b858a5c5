import { object, string } from 'yup';

export const emailSchema = object({ email: string().trim().required() });

export const credentialsSchema = emailSchema.shape({ password: string().required() });
