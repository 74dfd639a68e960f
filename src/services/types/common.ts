export type Unsubscribe = () => void;

/** `askable`: the system would still show its prompt. `denied`: only its settings can help. */
export type PermissionState = 'granted' | 'askable' | 'denied';
