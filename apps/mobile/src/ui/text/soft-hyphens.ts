/** First parts of the app's longest German words. */
const JOINT = /(Sonder|Nutzungs|Sprach|Standort|Beitrags|Lieblings|Heimat)(?=[a-zäöü]{7})/g;

/** For large text on iOS, and in browsers that have no dictionary to hyphenate with. */
export const withSoftHyphens = (text: string) => text.replace(JOINT, '$1\u00ad');
