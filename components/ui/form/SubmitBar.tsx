// A form's Save button, with the reason above it when the last attempt did not save.

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/fields/FieldFrame';
import type { IFormSubmission } from '@/hooks/forms/useFormSubmission';
import { useIsWideLayout } from '@/hooks/ui/useIsWideLayout';

export function SubmitBar({ submission, label }: { submission: IFormSubmission; label?: string }): ReactNode {
    const { t } = useTranslation();
    const isWide = useIsWideLayout();
    return (
        <View className={isWide ? 'flex-row items-center justify-end gap-4' : 'gap-2'}>
            {submission.errorMessage ? (
                <View className={isWide ? 'flex-1' : undefined}>
                    <FieldError message={submission.errorMessage} />
                </View>
            ) : null}
            <Button
                label={label ?? t('actions.save')}
                isBusy={submission.isSubmitting}
                onPress={submission.submit}
                className="min-w-36"
            />
        </View>
    );
}
