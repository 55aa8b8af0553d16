// Lets the clinician choose what a take-home handout holds, and prints it.

import Printer from 'lucide-react-native/icons/printer';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyNote } from '@/components/feedback/EmptyNote';
import { Button } from '@/components/ui/Button';
import { ListCard } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/fields/Checkbox';
import { ActionBar } from '@/components/ui/layout/ActionBar';
import { Sheet } from '@/components/ui/overlay/Sheet';
import { getFullHandout, isHandoutEmpty, type IHandout, type IHandoutResource } from '@/domain/handout/handout';
import { localizeRecord } from '@/domain/resources/content';
import { getLanguageFallback } from '@/domain/resources/languageFallback';
import { useHandoutPrint } from '@/hooks/printing/useHandoutPrint';
import { useRecordQuery } from '@/hooks/records/useRecordQuery';
import { useFormatters } from '@/hooks/ui/useFormatters';
import { useLanguage } from '@/hooks/ui/useLanguage';
import { useLayoutSize } from '@/hooks/ui/useLayoutSize';
import { useNow } from '@/hooks/ui/useNow';

function HandoutChooser({ fullHandout, onClose }: { fullHandout: IHandout; onClose: () => void }): ReactNode {
    const { t } = useTranslation(['print', 'activities', 'common']);
    const language = useLanguage();
    const isNarrow = useLayoutSize() === 'narrow';
    const { formatDateTime } = useFormatters();
    const { isPrinting, printHandout } = useHandoutPrint();
    const [choiceByResourceId, setChoiceByResourceId] = useState<Record<string, boolean>>({});
    const [hasGoals, setHasGoals] = useState(true);
    const [hasAppointment, setHasAppointment] = useState(true);
    const { patient, resources, goals, nextAppointment } = fullHandout;

    function isResourceChosen({ content, isPreselected }: IHandoutResource): boolean {
        return choiceByResourceId[content.resource.id] ?? isPreselected;
    }

    function renderResourceCheckbox(item: IHandoutResource): ReactNode {
        const resource = localizeRecord(item.content.resource, language);
        const fallback = getLanguageFallback(item.content, patient.preferredLanguage);
        const details = [
            t(`common:resourceFormats.${item.format}`),
            fallback && t(`activities:viewer.fallback.${fallback}.${resource.language}`),
        ];
        return (
            <Checkbox
                key={resource.id}
                label={resource.title}
                description={details.filter(Boolean).join(' · ')}
                value={isResourceChosen(item)}
                onChange={(isChosen) => setChoiceByResourceId({ ...choiceByResourceId, [resource.id]: isChosen })}
                className="px-4"
            />
        );
    }

    const chosenHandout = {
        patient,
        resources: resources.filter(isResourceChosen),
        goals: hasGoals ? goals : '',
        nextAppointment: hasAppointment ? nextAppointment : undefined,
    };
    return (
        <Sheet
            title={t('handout.action')}
            description={t(`handout.printsIn.${patient.preferredLanguage}`)}
            onClose={onClose}
            footer={
                !isHandoutEmpty(fullHandout) && (
                    <ActionBar>
                        <Button
                            icon={isNarrow ? undefined : Printer}
                            label={t('handout.print')}
                            isBusy={isPrinting}
                            isDisabled={isHandoutEmpty(chosenHandout)}
                            onPress={() => printHandout(chosenHandout)}
                        />
                    </ActionBar>
                )
            }
        >
            {isHandoutEmpty(fullHandout) ? (
                <EmptyNote message={t('handout.empty')} />
            ) : (
                <ListCard>
                    {resources.map(renderResourceCheckbox)}
                    {goals !== '' && (
                        <Checkbox
                            label={t('handout.includeGoals')}
                            description={t('handout.goalsDescription')}
                            value={hasGoals}
                            onChange={setHasGoals}
                            className="px-4"
                        />
                    )}
                    {nextAppointment && (
                        <Checkbox
                            label={t('handout.includeAppointment')}
                            description={[formatDateTime(nextAppointment.startsAt), nextAppointment.purpose]
                                .filter(Boolean)
                                .join(' · ')}
                            value={hasAppointment}
                            onChange={setHasAppointment}
                            className="px-4"
                        />
                    )}
                </ListCard>
            )}
        </Sheet>
    );
}

export function HandoutSheet({ patientId, onClose }: { patientId: string; onClose: () => void }): ReactNode {
    const now = useNow();
    const fullHandout = useRecordQuery(['handout', patientId, now], (records) =>
        getFullHandout(patientId, now, records),
    );
    return fullHandout ? <HandoutChooser fullHandout={fullHandout} onClose={onClose} /> : null;
}
