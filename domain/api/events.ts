// The socket.io events that the server sends to a clinician's devices. Devices send none.

export interface IServerEvents {
    /** Records have changed: the device pulls, unless its cursor has reached `lastStamp`. */
    changed(change: { lastStamp: number }): void;
    /** The name, PIN or deletion status has changed: the device fetches `GET /account`. */
    accountChanged(): void;
}
