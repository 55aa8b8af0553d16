// Collects each Patient's active allergies, conditions and medications.

import {
    createReferenceResolver,
    getConceptCode,
    getConceptText,
    type IFhirResource,
    type TReferenceResolver,
} from '@/domain/transfer/reading/fhirResources';
import {
    clinicalResourceSchema,
    type TFhirClinicalResource,
    type TFhirConcept,
} from '@/domain/transfer/reading/fhirSchema';
import { mapInSlices } from '@/domain/transfer/timeSlicing';

export type THealthRecordField = 'allergies' | 'conditions' | 'medications';

export interface IHealthRecordItem {
    field: THealthRecordField;
    text: string;
}

const FIELDS_BY_RESOURCE_TYPE = new Map<string, THealthRecordField>([
    ['AllergyIntolerance', 'allergies'],
    ['Condition', 'conditions'],
    ['MedicationRequest', 'medications'],
    ['MedicationStatement', 'medications'],
]);
const ACTIVE_STATUSES = ['active', 'recurrence', 'relapse'];
const VOID_VERIFICATION_STATUSES = ['refuted', 'entered-in-error'];
/** An active allergy without a name must not read as no allergy. */
const UNNAMED_ITEM_TEXT = '(not named in the imported file)';

function listStatusCodes(concept: TFhirConcept): string[] {
    const codes = [concept?.text, ...(concept?.coding.flatMap(({ code, display }) => [code, display]) ?? [])];
    return codes.flatMap((code) => code?.toLowerCase() ?? []);
}

/** Without a clinical status, an allergy or condition is active unless it has abated. */
function isActive(field: THealthRecordField, resource: TFhirClinicalResource, json: object): boolean {
    if (field === 'medications') {
        return resource.status?.toLowerCase() === 'active' && !resource.doNotPerform;
    }
    if (listStatusCodes(resource.verificationStatus).some((code) => VOID_VERIFICATION_STATUSES.includes(code))) {
        return false;
    }
    if (getConceptCode(resource.clinicalStatus) ?? resource.clinicalStatus?.text) {
        return listStatusCodes(resource.clinicalStatus).some((code) => ACTIVE_STATUSES.includes(code));
    }
    return !Object.entries(json).some(([key, value]) => key.startsWith('abatement') && value);
}

function getItemText(
    resource: TFhirClinicalResource,
    source: IFhirResource,
    resolve: TReferenceResolver,
): string | undefined {
    const medication = resolve(resource.medicationReference?.reference, source);
    const concepts = [
        resource.code,
        resource.medicationCodeableConcept,
        medication && clinicalResourceSchema.parse(medication.json).code,
        ...resource.reaction.map(({ substance }) => substance),
    ];
    return concepts.map(getConceptText).find(Boolean) ?? resource.medicationReference?.display;
}

/** A file of several searches repeats a Patient. Its identical copies share one list, so each row has every item. */
function createItemLists(patients: IFhirResource[]): Promise<[IFhirResource, IHealthRecordItem[]][]> {
    const itemsByJson = new Map<string, IHealthRecordItem[]>();
    return mapInSlices(patients, (patient) => {
        const json = JSON.stringify([patient.id ?? patient.fullUrl, patient.json]);
        const items = itemsByJson.get(json) ?? [];
        itemsByJson.set(json, items);
        return [patient, items];
    });
}

/** Returns the items of each Patient in `resources`. */
export async function collectHealthRecords(
    resources: IFhirResource[],
): Promise<Map<IFhirResource, IHealthRecordItem[]>> {
    const resolve = createReferenceResolver(resources);
    const patients = resources.filter(({ resourceType }) => resourceType === 'Patient');
    const onlyPatient = patients.length === 1 ? patients[0] : undefined;
    const itemsByPatient = new Map(await createItemLists(patients));

    function addItem(source: IFhirResource, container?: IFhirResource): void {
        const field = FIELDS_BY_RESOURCE_TYPE.get(source.resourceType);
        if (!field) {
            return;
        }
        const resource = clinicalResourceSchema.parse(source.json);
        const reference = (resource.subject ?? resource.patient)?.reference;
        const patient = resolve(reference, source) ?? container ?? (reference === undefined ? onlyPatient : undefined);
        const text = getItemText(resource, source, resolve) ?? UNNAMED_ITEM_TEXT;
        if (patient && isActive(field, resource, source.json)) {
            itemsByPatient.get(patient)?.push({ field, text });
        }
    }

    await mapInSlices(resources, (resource) => {
        addItem(resource);
        resource.contained.forEach((contained) => addItem(contained, resource));
    });
    return itemsByPatient;
}
