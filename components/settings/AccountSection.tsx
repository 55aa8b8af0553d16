// The clinician's name and address, and the clinic's crisis contact.

import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { DisplayNameField, useDisplayNameForm } from '@/components/auth/DisplayNameField';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { ListCard } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/form/FormFields';
import { FormSheet } from '@/components/ui/form/FormSheet';
import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { buildSaveClinicSettings } from '@/domain/settings/clinicSettings';
import { CLINIC_SETTINGS_ID, clinicSettings } from '@/domain/tables/accountTables';
import { useAppForm } from '@/hooks/forms/useAppForm';
import { useRecord } from '@/hooks/records/useRecord';
import { useRecordSave } from '@/hooks/records/useRecordSave';
import { useClinician } from '@/hooks/session/useClinician';
import { useSessionState } from '@/hooks/session/useSessionState';
import { useServices } from '@/hooks/useServices';

const clinicSettingsSchema = z.object(clinicSettings.fields);

function NameSheet({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation('settings');
    const { account } = useServices();
    const form = useDisplayNameForm();

    return (
        <FormSheet title={t('account.name')} form={form} onSubmit={account.updateAccount} onClose={onClose}>
            <DisplayNameField control={form.control} />
        </FormSheet>
    );
}

function CrisisContactSheet({ onClose }: { onClose: () => void }): ReactNode {
    const { t } = useTranslation('settings');
    const [original] = useState(useRecord('clinicSettings', CLINIC_SETTINGS_ID));
    const saveSettings = useRecordSave(buildSaveClinicSettings);
    const form = useAppForm({
        schema: clinicSettingsSchema,
        defaultValues: { crisisContact: original?.crisisContact ?? '' },
    });

    return (
        <FormSheet
            title={t('crisisContact.title')}
            description={t('crisisContact.description')}
            form={form}
            onSubmit={(fields) => saveSettings({ original, fields })}
            onClose={onClose}
        >
            <FormTextField
                control={form.control}
                name="crisisContact"
                label={t('crisisContact.label')}
                hint={t('crisisContact.hint')}
                multiline
            />
        </FormSheet>
    );
}

export function AccountSection(): ReactNode {
    const { t } = useTranslation('settings');
    const { displayName, authUserId } = useClinician();
    const hasPendingChanges = useSessionState((state) => Boolean(state.session?.pendingChanges));
    const crisisContact = useRecord('clinicSettings', CLINIC_SETTINGS_ID)?.crisisContact;
    const [openSheet, setOpenSheet] = useState<'name' | 'crisisContact' | null>(null);

    return (
        <Section title={t('account.title')}>
            <ListCard>
                <ListRow
                    leading={<Avatar name={displayName} variant="solid" />}
                    title={displayName}
                    subtitle={authUserId}
                    onPress={() => setOpenSheet('name')}
                >
                    {hasPendingChanges && <Badge tone="warning" label={t('account.pending')} />}
                </ListRow>
                <ListRow
                    leading={<IconTile icon={LifeBuoy} />}
                    title={t('crisisContact.title')}
                    subtitle={crisisContact || t('crisisContact.notSet')}
                    onPress={() => setOpenSheet('crisisContact')}
                />
            </ListCard>
            {openSheet === 'name' && <NameSheet onClose={() => setOpenSheet(null)} />}
            {openSheet === 'crisisContact' && <CrisisContactSheet onClose={() => setOpenSheet(null)} />}
        </Section>
    );
}
