// Collects what no test may cause: console errors and warnings, uncaught exceptions, and requests to other hosts.

import type { BrowserContext, ConsoleMessage } from '@playwright/test';

/** Chromium logs this for each request made while a test has switched the network off. */
const OFFLINE_MESSAGE_PATTERN = /net::ERR_INTERNET_DISCONNECTED/;
const NETWORK_PROTOCOLS = ['http:', 'https:', 'ws:', 'wss:'];

export class BrowserMonitor {
    private readonly allowedHosts: string[];
    private readonly allowedMessages = [OFFLINE_MESSAGE_PATTERN];
    private readonly messages: string[] = [];
    private readonly requestUrls: URL[] = [];

    constructor(appUrl: string) {
        this.allowedHosts = [new URL(appUrl).host];
    }

    /** For a failure that the test causes, such as `/status of 401/` or `/ERR_CONNECTION_REFUSED/`. */
    allowConsoleMessage(pattern: RegExp) {
        this.allowedMessages.push(pattern);
    }

    /** For a video address that the test enters, and answers itself with `route`. */
    allowHost(host: string) {
        this.allowedHosts.push(host);
    }

    watchContext(context: BrowserContext) {
        context.on('console', (message) => this.recordConsoleMessage(message));
        context.on('weberror', (webError) => this.messages.push(`Uncaught ${webError.error().stack}`));
        context.on('request', (request) => this.requestUrls.push(new URL(request.url())));
        context.on('page', (page) => page.on('websocket', (socket) => this.requestUrls.push(new URL(socket.url()))));
    }

    listViolations() {
        const messages = this.messages.filter((text) => !this.allowedMessages.some((pattern) => pattern.test(text)));
        const requests = this.requestUrls
            .filter(({ protocol, host }) => NETWORK_PROTOCOLS.includes(protocol) && !this.allowedHosts.includes(host))
            .map((url) => `Request to ${url}`);
        return [...new Set([...messages, ...requests])];
    }

    private recordConsoleMessage(message: ConsoleMessage) {
        if (message.type() === 'error' || message.type() === 'warning') {
            this.messages.push(`Console ${message.type()}: ${message.text()} (${message.location().url})`);
        }
    }
}
