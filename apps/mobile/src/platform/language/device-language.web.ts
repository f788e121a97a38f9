// expo-localization would first load number formats for each of the browser's languages.
export const deviceLanguageCode = () => navigator.language.split('-')[0];
