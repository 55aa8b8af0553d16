// The two ways on from a finished activity: repeat it, or leave it.

import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';

interface IFinishButtonsProps {
    restartLabel: string;
    onRestart: () => void;
    onClose: () => void;
}

export function FinishButtons({ restartLabel, onRestart, onClose }: IFinishButtonsProps): ReactNode {
    const { t } = useTranslation();
    return (
        <View className="flex-row flex-wrap gap-2">
            <Button
                size="lg"
                variant="secondary"
                icon={RotateCcw}
                label={restartLabel}
                onPress={onRestart}
                className="grow"
            />
            <Button size="lg" label={t('actions.done')} onPress={onClose} className="grow" />
        </View>
    );
}
