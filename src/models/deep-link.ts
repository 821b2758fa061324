export const URL_SCHEME = "dayleaf";

/** The link that a tap on the widget opens. */
export const TODAY_URL = `${URL_SCHEME}://today`;
