import { z } from 'zod';
import { repurchaseDaysField } from '../forms/fieldSchemas';

export const intervalFormSchema = z.object({ intervalDays: repurchaseDaysField });
