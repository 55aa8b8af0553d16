// Lists the resources of a FHIR file and resolves the references between them.

import { envelopeSchema, type TFhirConcept } from '@/domain/transfer/reading/fhirSchema';

export interface IFhirResource {
    resourceType: string;
    id: string | undefined;
    fullUrl: string | undefined;
    /** The unvalidated resource. */
    json: object;
    contained: IFhirResource[];
}

export type TReferenceResolver = (reference: string | undefined, source: IFhirResource) => IFhirResource | undefined;

/** Flattens a Bundle, and any Bundles inside it, to its resources in file order. */
export function listResources(json: unknown, fullUrl?: string): IFhirResource[] {
    const { data } = envelopeSchema.safeParse(json);
    if (!data) {
        return [];
    }
    if (data.resourceType === 'Bundle') {
        return data.entry.flatMap((entry) => listResources(entry.resource, entry.fullUrl));
    }
    const contained = data.contained.flatMap((resource) => listResources(resource));
    return [{ resourceType: data.resourceType, id: data.id, fullUrl, json: json as object, contained }];
}

/** Converts `https://host/fhir/Patient/1/_history/2` to `Patient/1`. */
function toRelativeReference(reference: string): string {
    return reference.split('/_history/')[0].split('/').slice(-2).join('/');
}

export function createReferenceResolver(resources: IFhirResource[]): TReferenceResolver {
    const resourcesByReference = new Map<string, IFhirResource>();
    for (const resource of resources) {
        if (resource.id !== undefined) {
            resourcesByReference.set(`${resource.resourceType}/${resource.id}`, resource);
            resourcesByReference.set(`urn:uuid:${resource.id}`, resource);
        }
        if (resource.fullUrl !== undefined) {
            resourcesByReference.set(resource.fullUrl, resource);
            resourcesByReference.set(toRelativeReference(resource.fullUrl), resource);
        }
    }
    return (reference = '', source) =>
        reference.startsWith('#')
            ? source.contained.find(({ id }) => `#${id}` === reference)
            : (resourcesByReference.get(reference) ?? resourcesByReference.get(toRelativeReference(reference)));
}

export function getConceptCode(concept: TFhirConcept): string | undefined {
    return concept?.coding.find(({ code }) => code)?.code;
}

export function getConceptText(concept: TFhirConcept): string | undefined {
    return concept?.text || concept?.coding.find(({ display }) => display)?.display || getConceptCode(concept);
}
