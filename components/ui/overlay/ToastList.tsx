// The toasts behind `useToast`, placed clear of the tab bar and of a pinned Save button.

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { scaleWidthWithText } from '@/components/ui/layout/scaleWidthWithText';
import { useOverlayStore } from '@/hooks/ui/useOverlayStore';
import type { IToast } from '@/stores/overlayStore';

const TOAST_DURATION_MS = 5_000;
/** With less room beside it, Undo wraps under the message. */
const MIN_MESSAGE_WIDTH = 120;

const TOAST_STYLES = {
    success: { icon: CircleCheck, fill: 'bg-foreground' },
    info: { icon: Info, fill: 'bg-foreground' },
    danger: { icon: CircleAlert, fill: 'bg-danger' },
};

// No class name expresses `box-none`.
const styles = StyleSheet.create({ passThrough: { pointerEvents: 'box-none' } });

function Toast({ toast }: { toast: IToast }): ReactNode {
    const { t } = useTranslation();
    const { dismissToast } = useOverlayStore().getState();
    const { icon, fill } = TOAST_STYLES[toast.tone ?? 'success'];

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => dismissToast(toast.id), TOAST_DURATION_MS);
        return (): void => clearTimeout(timer);
    }, [toast, dismissToast]);

    function handleUndo(): void {
        dismissToast(toast.id);
        toast.onUndo?.();
    }

    return (
        <View
            className={`min-h-13 w-full max-w-md flex-row flex-wrap content-center items-center justify-end gap-x-3 rounded-2xl py-1 pr-1 pl-4 shadow-lg ${fill} ${toast.onUndo ? '' : 'pointer-events-none!'}`}
        >
            <Icon icon={icon} color="background" />
            <AppText
                variant="small"
                style={{ flexBasis: scaleWidthWithText(MIN_MESSAGE_WIDTH) }}
                className="max-w-full shrink grow py-2 pr-3 font-medium text-background"
            >
                {toast.message}
            </AppText>
            {toast.onUndo && (
                <Pressable
                    role="button"
                    onPress={handleUndo}
                    className="min-h-11 justify-center rounded-xl bg-background/15 px-4 active:opacity-70 web:-outline-offset-2 web:outline-background"
                >
                    <AppText variant="label" className="text-background">
                        {t('actions.undo')}
                    </AppText>
                </Pressable>
            )}
        </View>
    );
}

export function ToastList(): ReactNode {
    const toasts = useStore(useOverlayStore(), (state) => state.toasts);
    return (
        <View
            role="log"
            className="absolute inset-x-4 bottom-safe-offset-22 items-center gap-2"
            style={styles.passThrough}
        >
            {toasts.map((toast) => (
                <Toast key={toast.id} toast={toast} />
            ))}
        </View>
    );
}
