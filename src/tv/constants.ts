/** Timeout of every request to a TV that does not wait for a person. */
export const REQUEST_TIMEOUT_MS = 5_000;

/** Time that the viewer has to accept a prompt on the TV. */
export const APPROVAL_TIMEOUT_MS = 60_000;

/** The name that TVs show in their pairing prompts. */
export const CLIENT_NAME = "Sofabeam";
