// Shows that a screen has nothing to show, and what to do next.

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { StateIllustration, type TIllustrationTone } from '@/components/feedback/StateIllustration';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { TIcon } from '@/components/ui/Icon';
import type { IAction } from '@/components/ui/types';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

interface IEmptyStateProps {
    icon: TIcon;
    title: string;
    message?: string;
    tone?: TIllustrationTone;
    action?: IAction;
    secondaryAction?: IAction;
}

export function EmptyState({
    icon,
    title,
    message,
    tone = 'accent',
    action,
    secondaryAction,
}: IEmptyStateProps): ReactNode {
    const isNarrow = useLayoutSize() === 'narrow';
    // In large text, an icon would make a button's label wrap off centre.
    const getIcon = ({ icon: actionIcon }: IAction): TIcon | undefined => (isNarrow ? undefined : actionIcon);
    return (
        <View
            className={`w-full max-w-md grow items-center justify-center gap-5 self-center ${isNarrow ? 'p-2' : 'px-6 py-10'}`}
        >
            {!isNarrow && <StateIllustration icon={icon} tone={tone} />}
            <View className="w-full gap-1.5">
                <AppText variant="heading" headingLevel={2} className="text-center">
                    {title}
                </AppText>
                {message ? (
                    <AppText tone="muted" className="text-center">
                        {message}
                    </AppText>
                ) : null}
            </View>
            <View className="max-w-full gap-2">
                {action && <Button {...action} icon={getIcon(action)} />}
                {secondaryAction && <Button variant="secondary" {...secondaryAction} icon={getIcon(secondaryAction)} />}
            </View>
        </View>
    );
}
