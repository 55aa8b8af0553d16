// A titled part of a page, with at most one action beside its heading.

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import type { IAction } from '@/components/ui/types';

interface ISectionProps {
    title: string;
    description?: string;
    action?: IAction;
    children?: ReactNode;
    testID?: string;
}

export function Section({ title, description, action, children, testID }: ISectionProps): ReactNode {
    return (
        <View role="region" aria-label={title} className="gap-1.5" testID={testID}>
            <View className="min-h-11 flex-row flex-wrap content-center items-center justify-between gap-x-3">
                <AppText variant="heading" headingLevel={2}>
                    {title}
                </AppText>
                {action && <Button variant="ghost" size="sm" className="-mr-2" {...action} />}
            </View>
            {description ? (
                <AppText variant="small" tone="muted" className="-mt-2 mb-1.5">
                    {description}
                </AppText>
            ) : null}
            <View className="gap-3">{children}</View>
        </View>
    );
}
