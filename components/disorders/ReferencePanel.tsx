// The reference summary of a disorder's diagnosis code.

import Languages from 'lucide-react-native/icons/languages';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { Spinner } from '@/components/ui/Spinner';
import { REFERENCE_LANGUAGE } from '@/domain/api/reference';
import { useReferenceInfo } from '@/hooks/disorders/useReference';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useIsOnline } from '@/hooks/useIsOnline';

function ReferenceSummary({ code }: { code: string }): ReactNode {
    const { t } = useTranslation(['disorders', 'common', 'activities']);
    const language = useLanguage();
    const isOnline = useIsOnline();
    const { data: info, isPending, refetch } = useReferenceInfo(code);

    if (info) {
        return (
            <>
                {language !== REFERENCE_LANGUAGE && (
                    <Badge icon={Languages} label={t(`activities:viewer.fallback.whole.${REFERENCE_LANGUAGE}`)} />
                )}
                <AppText variant="strong" language={REFERENCE_LANGUAGE}>
                    {info.title}
                </AppText>
                <AppText language={REFERENCE_LANGUAGE} selectable>
                    {info.summary}
                </AppText>
                <AppText variant="small" tone="muted">
                    {t('reference.note', { code: info.code })}
                </AppText>
            </>
        );
    }
    if (isPending && isOnline) {
        return (
            <View className="flex-row items-center gap-3">
                <Spinner />
                <AppText tone="muted">{t('common:feedback.loading')}</AppText>
            </View>
        );
    }
    const failure = isOnline ? 'failed' : 'offline';
    const cause = info === null ? 'unknownCode' : failure;
    return (
        <>
            <AppText variant="strong">{t('reference.unavailable')}</AppText>
            <AppText variant="small" tone="muted">
                {t(`reference.${cause}`, { code })}
            </AppText>
            {cause === 'failed' && (
                <Button
                    variant="secondary"
                    size="sm"
                    icon={RefreshCw}
                    label={t('common:actions.retry')}
                    onPress={refetch}
                    className="self-start"
                />
            )}
        </>
    );
}

export function ReferencePanel({ code }: { code: string }): ReactNode {
    const { t } = useTranslation('disorders');
    return (
        <Section title={t('reference.title')}>
            <Card className="gap-2">
                <ReferenceSummary code={code} />
            </Card>
        </Section>
    );
}
