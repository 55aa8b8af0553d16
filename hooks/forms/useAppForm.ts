// react-hook-form over a zod schema, with its issues translated.

import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type FieldValues, type UseFormProps, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { toValueIssue, type IFieldIssue } from '@/domain/validation/issues';
import { useIssueMessage } from '@/hooks/forms/useIssueMessage';

interface IAppFormOptions<TInput extends FieldValues, TOutput> {
    schema: z.ZodType<TOutput, TInput>;
    /** Give every field a value, with null for a date, number or choice that starts blank. */
    defaultValues: NoInfer<{ [TName in keyof TInput]: TInput[TName] | null }>;
    /** A rule across fields, such as a table's `findIssue`. It runs once every field is valid by itself. */
    findIssue?: (values: NoInfer<TOutput>) => IFieldIssue | null;
}

export function useAppForm<TInput extends FieldValues, TOutput extends FieldValues>({
    schema,
    defaultValues,
    findIssue,
}: IAppFormOptions<TInput, TOutput>): UseFormReturn<TInput, unknown, TOutput> {
    const { t } = useTranslation('validation');
    const getIssueMessage = useIssueMessage();

    function translateIssue(issue: z.core.$ZodRawIssue): string {
        if (Number.isNaN(issue.input)) {
            return t('not_a_number');
        }
        const isBlank = issue.code !== 'custom' && (issue.input ?? '') === '';
        return isBlank ? t('required') : getIssueMessage(toValueIssue(issue));
    }

    const refinedSchema = schema.superRefine((values, context) => {
        const issue = findIssue?.(values);
        if (issue) {
            context.addIssue({ code: 'custom', path: issue.field.split('.'), params: issue });
        }
    });

    return useForm<TInput, unknown, TOutput>({
        resolver: zodResolver(refinedSchema, { error: translateIssue }),
        defaultValues: defaultValues as UseFormProps<TInput>['defaultValues'],
    });
}
