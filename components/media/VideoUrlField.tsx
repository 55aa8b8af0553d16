// The address of a video on another host. Its value is the typed text, valid or not, and null while that is blank.

import Link from 'lucide-react-native/icons/link';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/fields/TextField';
import { findVideoUrlIssue } from '@/domain/media/mediaUrl';

interface IVideoUrlFieldProps {
    initialUrl: string | null;
    onChange: (url: string | null) => void;
    /** The form's error. A validation error of the typed text takes precedence. */
    error?: string;
}

export function VideoUrlField({ initialUrl, onChange, error }: IVideoUrlFieldProps): ReactNode {
    const { t } = useTranslation('media');
    const [text, setText] = useState(initialUrl ?? '');
    // A half-typed address is not an error yet, but a pasted one is complete.
    const [isTyping, setIsTyping] = useState(false);
    const issue = text.trim() === '' ? null : findVideoUrlIssue(text);

    function handleChange(newText: string): void {
        setIsTyping(Math.abs(newText.length - text.length) === 1);
        setText(newText);
        onChange(newText.trim() || null);
    }

    return (
        <TextField
            label={t('field.urlLabel')}
            hint={t('field.urlHint')}
            error={issue !== null && (!isTyping || error) ? t(`field.urlIssues.${issue}`) : error}
            icon={Link}
            placeholder="https://"
            value={text}
            onChange={handleChange}
            onBlur={() => setIsTyping(false)}
            inputMode="url"
            autoCapitalize="none"
            autoCorrect={false}
        />
    );
}
