// A form's Save button, with the reason above it when the last attempt did not save.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import type { IFormSubmission } from '@/hooks/forms/useFormSubmission';

export function SubmitBar({ submission, label }: { submission: IFormSubmission; label?: string }): ReactNode {
    const { t } = useTranslation();
    return (
        <ActionBar message={submission.errorMessage && <FieldError message={submission.errorMessage} />}>
            <Button
                label={label ?? t('actions.save')}
                isBusy={submission.isSubmitting}
                onPress={submission.submit}
                className="min-w-36"
            />
        </ActionBar>
    );
}
