// Prints a handout in its patient's language, whatever language the clinician uses.

import type { IHandout } from '@/domain/handout/handout';
import { usePrint } from '@/hooks/printing/usePrint';
import { useClinician } from '@/hooks/session/useClinician';
import { getFormatters } from '@/hooks/ui/useFormatters';
import { useServices } from '@/hooks/useServices';
import { I18N_BY_LANGUAGE } from '@/locales/i18n';
import { HANDOUT_NAMESPACES, renderHandoutPage } from '@/services/printing/handoutPage';

export function useHandoutPrint(): { isPrinting: boolean; printHandout: (handout: IHandout) => void } {
    const { clock } = useServices();
    const clinicianName = useClinician().displayName;
    const { mutate, isPending } = usePrint();

    function printHandout(handout: IHandout): void {
        const language = handout.patient.preferredLanguage;
        const t = I18N_BY_LANGUAGE[language].getFixedT(null, HANDOUT_NAMESPACES);
        const context = { clinicianName, now: clock.getNow(), t, formatters: getFormatters(language) };
        mutate(() => renderHandoutPage(handout, context));
    }

    return { isPrinting: isPending, printHandout };
}
