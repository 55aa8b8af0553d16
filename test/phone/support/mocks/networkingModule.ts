// React Native's networking module. Each request waits for the test to send the events of the native side.

interface IMockRequest {
    method: string;
    url: string;
    headers: Record<string, string>;
    formParts: object[];
    timeoutMs: number;
    isAborted: boolean;
    reportProgress(sentBytes: number, totalBytes: number): void;
    sendResponse(status: number, body: object): void;
    sendError(): void;
}

const listenersByEvent = new Map<string, Set<(values: unknown[]) => void>>();
const requestsById = new Map<number, IMockRequest>();

export const startedRequests: IMockRequest[] = [];

function emitEvent(eventName: string, ...values: unknown[]) {
    [...(listenersByEvent.get(eventName) ?? [])].forEach((listener) => listener(values));
}

function addListener(eventName: string, listener) {
    const listeners = listenersByEvent.get(eventName) ?? new Set();
    listenersByEvent.set(eventName, listeners.add(listener));
    return { remove: () => listeners.delete(listener) };
}

function sendRequest(method, _trackingName, url, headers, form, _responseType, _isIncremental, timeoutMs, onCreate) {
    const requestId = requestsById.size + 1;
    const request: IMockRequest = {
        method,
        url,
        headers,
        formParts: form.getParts(),
        timeoutMs,
        isAborted: false,
        reportProgress: (sentBytes, totalBytes) => emitEvent('didSendNetworkData', requestId, sentBytes, totalBytes),
        sendResponse(status, body) {
            emitEvent('didReceiveNetworkResponse', requestId, status, { 'Content-Type': 'application/json' }, url);
            emitEvent('didReceiveNetworkData', requestId, JSON.stringify(body));
            emitEvent('didCompleteNetworkResponse', requestId, null, false);
        },
        sendError: () => emitEvent('didCompleteNetworkResponse', requestId, 'The network connection was lost.', false),
    };
    requestsById.set(requestId, request);
    startedRequests.push(request);
    onCreate(requestId);
}

function abortRequest(requestId: number) {
    requestsById.get(requestId)!.isAborted = true;
}

export const networkingModule = { __esModule: true, default: { addListener, sendRequest, abortRequest } };
