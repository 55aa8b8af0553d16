// A set of listeners to one kind of event.

import type { TUnsubscribe } from '@/services/platform/types';

export class Listeners<TEvent = void> {
    private readonly listeners = new Set<(event: TEvent) => void>();

    subscribe(listener: (event: TEvent) => void): TUnsubscribe {
        this.listeners.add(listener);
        return () => this.listeners.delete(listener);
    }

    emit(event: TEvent): void {
        [...this.listeners].forEach((listener) => listener(event));
    }
}
