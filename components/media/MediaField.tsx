// The resource editor's field for a PDF, or for a video given as a file or an address.

import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform, View } from 'react-native';

import { Notice } from '@/components/feedback/Notice';
import { UploadStatus } from '@/components/media/UploadStatus';
import { VideoUrlField } from '@/components/media/VideoUrlField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldFrame } from '@/components/ui/fields/FieldFrame';
import { IconButton } from '@/components/ui/IconButton';
import { ResourceFormatIcon } from '@/components/ui/ResourceFormat';
import { MAX_MEDIA_MEGABYTES } from '@/domain/limits';
import type { TMediaFileKind } from '@/domain/media/mediaFile';
import { parseMediaId } from '@/domain/media/mediaUrl';
import { useDiscardFile } from '@/hooks/media/useDiscardFile';
import { type IMediaValue, useMediaPicker } from '@/hooks/media/useMediaPicker';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';

interface IMediaFieldProps {
    kind: TMediaFileKind;
    value: IMediaValue;
    /** A typed address is passed on even when `findVideoUrlIssue` refuses it, so the form must validate it. */
    onChange: (value: IMediaValue) => void;
    error?: string;
    isOptional?: boolean;
}

function AccessDeniedNotice({ kind }: { kind: TMediaFileKind }): ReactNode {
    const { t } = useTranslation('media');
    const isBrowser = Platform.OS === 'web';
    const instruction = isBrowser ? t('field.denied.browser') : t('field.denied.phone');
    return (
        <Notice
            tone="warning"
            title={t('field.denied.title')}
            message={`${instruction} ${t(`field.${kind}.deniedAlternative`)}`}
            action={
                isBrowser
                    ? undefined
                    : { label: t('field.denied.openSettings'), onPress: () => void Linking.openSettings() }
            }
        />
    );
}

export function MediaField({ kind, value, onChange, error, isOptional }: IMediaFieldProps): ReactNode {
    const { t } = useTranslation('media');
    const isNarrow = useLayoutSize() === 'narrow';
    const discardFile = useDiscardFile();
    const fileUrl = value.mediaUrl !== null && parseMediaId(value.mediaUrl) !== null ? value.mediaUrl : null;
    const hasUrlField = kind === 'video' && fileUrl === null;
    const limit = MAX_MEDIA_MEGABYTES[kind];

    function replaceValue(newValue: IMediaValue): void {
        onChange(newValue);
        if (fileUrl !== null) {
            discardFile(fileUrl);
        }
    }

    const { pickFile, isCopying, issue, clearIssue } = useMediaPicker(kind, replaceValue);
    const pickError = issue === null || issue === 'denied' ? undefined : t(`field.${kind}.issues.${issue}`, { limit });

    function setUrl(mediaUrl: string | null): void {
        clearIssue();
        replaceValue({ mediaUrl, mediaFileName: null });
    }

    return (
        <View className="gap-4">
            <FieldFrame
                label={t(`field.${kind}.label`)}
                hint={t(`field.${kind}.hint`, { limit })}
                error={pickError ?? (hasUrlField ? undefined : error)}
                isOptional={isOptional}
            >
                {fileUrl !== null && (
                    <Card className="gap-2 p-3">
                        <View className="flex-row items-center gap-3">
                            {!isNarrow && <ResourceFormatIcon format={kind} />}
                            <AppText variant="strong" className="flex-1">
                                {value.mediaFileName ?? t(`field.${kind}.label`)}
                            </AppText>
                            <IconButton icon={X} label={t('field.removeFile')} onPress={() => setUrl(null)} />
                        </View>
                        <UploadStatus mediaUrl={fileUrl} />
                    </Card>
                )}
                <Button
                    label={fileUrl === null ? t(`field.${kind}.choose`) : t('field.replaceFile')}
                    icon={Upload}
                    variant="secondary"
                    isBusy={isCopying}
                    onPress={pickFile}
                    className="self-start"
                />
            </FieldFrame>
            {issue === 'denied' && <AccessDeniedNotice kind={kind} />}
            {hasUrlField && <VideoUrlField initialUrl={value.mediaUrl} onChange={setUrl} error={error} />}
        </View>
    );
}
