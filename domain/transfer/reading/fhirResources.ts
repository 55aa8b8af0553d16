// Lists the resources of a FHIR file and resolves the references between them.

import { envelopeSchema, type TFhirConcept } from '@/domain/transfer/reading/fhirSchema';

export interface IFhirResource {
    resourceType: string;
    id: string | undefined;
    fullUrl: string | undefined;
    /** The nested Bundle that holds the resource. Undefined at the top level of the file. */
    nestedBundle: object | undefined;
    /** The unvalidated resource. */
    json: object;
    contained: IFhirResource[];
}

type TReferenceIndex = Map<string, IFhirResource>;

export type TReferenceResolver = (reference: string | undefined, source: IFhirResource) => IFhirResource | undefined;

/** Flattens a Bundle, and any Bundles inside it, to its resources in file order. */
export function listResources(json: unknown, fullUrl?: string, nestedBundle?: object): IFhirResource[] {
    const { data } = envelopeSchema.safeParse(json);
    if (!data) {
        return [];
    }
    if (data.resourceType === 'Bundle') {
        return data.entry.flatMap((entry) => listResources(entry.resource, entry.fullUrl, data));
    }
    const contained = data.contained.flatMap((resource) => listResources(resource, fullUrl, nestedBundle));
    return [{ resourceType: data.resourceType, id: data.id, fullUrl, nestedBundle, json: json as object, contained }];
}

/** Converts `https://host/fhir/Patient/1/_history/2` to `Patient/1`. */
function toRelativeReference(reference: string): string {
    return reference.split('/_history/')[0].split('/').slice(-2).join('/');
}

/** A relative reference is on the server of the entry that holds it. */
function toAbsoluteReference(reference: string, { fullUrl = '' }: IFhirResource): string {
    return [...fullUrl.split('/').slice(0, -2), reference].join('/');
}

function listReferenceForms({ resourceType, id, fullUrl }: IFhirResource): string[] {
    return [
        ...(id === undefined ? [] : [`${resourceType}/${id}`, `urn:uuid:${id}`]),
        ...(fullUrl === undefined ? [] : [fullUrl, toRelativeReference(fullUrl)]),
    ];
}

/** Ids are unique only on one server, so the resolver prefers the source's own Bundle, and then its own server. */
export function createReferenceResolver(resources: IFhirResource[]): TReferenceResolver {
    const fileIndex: TReferenceIndex = new Map();
    const indexesByBundle = new Map<object | undefined, TReferenceIndex>();
    for (const resource of resources) {
        const bundleIndex = indexesByBundle.get(resource.nestedBundle) ?? new Map<string, IFhirResource>();
        indexesByBundle.set(resource.nestedBundle, bundleIndex);
        for (const form of listReferenceForms(resource)) {
            bundleIndex.set(form, resource);
            fileIndex.set(form, resource);
        }
    }

    return (reference = '', source) => {
        if (reference.startsWith('#')) {
            return source.contained.find(({ id }) => `#${id}` === reference);
        }
        const forms = [toAbsoluteReference(reference, source), reference, toRelativeReference(reference)];
        return [indexesByBundle.get(source.nestedBundle), fileIndex]
            .flatMap((index) => forms.map((form) => index?.get(form)))
            .find((resource) => resource !== undefined);
    };
}

export function getConceptCode(concept: TFhirConcept): string | undefined {
    return concept?.coding.find(({ code }) => code)?.code;
}

export function getConceptText(concept: TFhirConcept): string | undefined {
    return concept?.text || concept?.coding.find(({ display }) => display)?.display || getConceptCode(concept);
}
