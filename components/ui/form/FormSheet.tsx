// A sheet that holds one short form. It closes after a successful save, and asks before discarding changes.

import type { ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';

import { SubmitBar } from '@/components/ui/form/SubmitBar';
import { Sheet } from '@/components/ui/overlay/Sheet';
import type { ISheetContentProps } from '@/components/ui/overlay/SheetContent';
import { useDiscardGuard } from '@/hooks/forms/useDiscardGuard';
import { useFormSubmission, type IFormSubmissionOptions } from '@/hooks/forms/useFormSubmission';

interface IFormSheetProps<TInput extends FieldValues, TOutput>
    extends IFormSubmissionOptions<TInput, TOutput>, Omit<ISheetContentProps, 'footer'> {
    submitLabel?: string;
}

export function FormSheet<TInput extends FieldValues, TOutput>({
    form,
    onSubmit,
    describeError,
    submitLabel,
    onClose,
    ...sheetProps
}: IFormSheetProps<TInput, TOutput>): ReactNode {
    const submission = useFormSubmission({ form, onSubmit, describeError }, onClose);
    const guardDiscard = useDiscardGuard(submission.hasUnsavedChanges);
    return (
        <Sheet
            onClose={() => guardDiscard(onClose)}
            isSwipeEnabled={!submission.hasUnsavedChanges && !submission.isSubmitting}
            footer={<SubmitBar submission={submission} label={submitLabel} />}
            {...sheetProps}
        />
    );
}
