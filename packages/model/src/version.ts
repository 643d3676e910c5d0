/** Changes with anything that changes a forecast, so that stored ratings are replayed. */
export const MODEL_VERSION = '5';
