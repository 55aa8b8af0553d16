// The label above a control and the hint or error below it.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import type { IFieldProps } from '@/components/ui/types';
import { mergeClassNames } from '@/styles/classNames';

interface IFieldFrameProps extends IFieldProps {
    /** The id that the control's `aria-describedby` refers to. */
    messageId?: string;
    children: ReactNode;
}

export function FieldError({ message, id }: { message: string | undefined; id?: string }): ReactNode {
    if (!message) {
        return null;
    }
    return (
        <View id={id} role="alert" className="flex-row gap-1.5">
            <FirstLineIcon icon={CircleAlert} color="danger" size={16} />
            <AppText variant="small" tone="danger" className="flex-1">
                {message}
            </AppText>
        </View>
    );
}

export function FieldFrame({
    label,
    hint,
    error,
    isOptional,
    isLabelHidden,
    className,
    messageId,
    children,
}: IFieldFrameProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View className={mergeClassNames('gap-1.5', className)}>
            {!isLabelHidden && (
                <View className="flex-row flex-wrap items-baseline gap-x-2">
                    <AppText variant="label">{label}</AppText>
                    {isOptional && (
                        <AppText variant="small" tone="muted">
                            {t('fields.optional')}
                        </AppText>
                    )}
                </View>
            )}
            {children}
            <FieldError id={messageId} message={error} />
            {hint && !error ? (
                <AppText id={messageId} variant="small" tone="muted">
                    {hint}
                </AppText>
            ) : null}
        </View>
    );
}
