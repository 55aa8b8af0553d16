// An inline message with a tone, an icon and at most one action.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FirstLineIcon } from '@/components/ui/FirstLineIcon';
import { type TIcon } from '@/components/ui/Icon';
import type { IAction } from '@/components/ui/types';
import { mergeClassNames } from '@/styles/classNames';
import { TONE_STYLES } from '@/styles/tones';

const NOTICE_STYLES = {
    info: { ...TONE_STYLES.accent, icon: Info },
    success: { ...TONE_STYLES.success, icon: CircleCheck },
    warning: { ...TONE_STYLES.warning, icon: TriangleAlert },
    danger: { ...TONE_STYLES.danger, icon: CircleAlert },
    offline: { ...TONE_STYLES.neutral, icon: WifiOff },
};

interface INoticeProps {
    tone?: keyof typeof NOTICE_STYLES;
    title?: string;
    message: string;
    icon?: TIcon;
    action?: IAction;
    children?: ReactNode;
    className?: string;
    testID?: string;
}

export function Notice({
    tone = 'info',
    title,
    message,
    icon,
    action,
    children,
    className,
    testID,
}: INoticeProps): ReactNode {
    const style = NOTICE_STYLES[tone];
    return (
        <View
            role={tone === 'danger' ? 'alert' : 'status'}
            aria-live="polite"
            className={mergeClassNames('flex-row gap-3 rounded-2xl p-4', style.softFill, className)}
            testID={testID}
        >
            <FirstLineIcon icon={icon ?? style.icon} color={style.iconColor} />
            <View className="flex-1 gap-1">
                {title ? (
                    <AppText variant="label" className={style.text}>
                        {title}
                    </AppText>
                ) : null}
                <AppText variant="small" className={style.text}>
                    {message}
                </AppText>
                {children}
                {action && <Button variant="outline" size="sm" className="mt-2 self-start" {...action} />}
            </View>
        </View>
    );
}
