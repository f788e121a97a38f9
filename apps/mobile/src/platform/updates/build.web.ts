/** The fingerprint of the sources, which the build has written into the page. */
export const build = document.querySelector<HTMLMetaElement>('meta[name=build]')?.content ?? 'development';
