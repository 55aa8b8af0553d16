// A request size that halves after a failure and doubles after a success, so that a slow link still makes progress.

export class AdaptiveLimit {
    private limit: number;

    constructor(private readonly maxLimit: number) {
        this.limit = maxLimit;
    }

    get value(): number {
        return this.limit;
    }

    recordFailure(failedSize: number): void {
        this.limit = Math.ceil(failedSize / 2);
    }

    recordSuccess(): void {
        this.limit = Math.min(this.limit * 2, this.maxLimit);
    }
}
