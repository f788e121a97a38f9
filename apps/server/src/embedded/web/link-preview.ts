import { html } from 'hono/html';

const NAME = 'Plane Spotting Community';
const DESCRIPTION =
  'Sonderlackierungen, Spots, Fotos und Freunde für Planespotter in Deutschland, Österreich und der Schweiz.';

/** For links that have no public page. What they lead to is for members, so the preview tells only its kind. */
const SUBJECTS = new Map([
  ['post', 'Ein Beitrag'],
  ['flight', 'Ein Flug'],
  ['aircraft', 'Ein Flugzeug'],
  ['spot', 'Ein Spot'],
  ['event', 'Ein Treffen'],
  ['thread', 'Ein Thema im Forum'],
  ['member', 'Ein Profil'],
  ['today', 'Die Highlights von heute'],
  ['live', 'Live'],
]);

export function previewTags(publicUrl: string, path: string) {
  const subject = SUBJECTS.get(path.split('/')[1] ?? '');
  // prettier-ignore
  return html`<meta name="description" content="${DESCRIPTION}">
<meta property="og:type" content="website">
<meta property="og:title" content="${subject ? `${subject} · ${NAME}` : NAME}">
<meta property="og:description" content="${DESCRIPTION}">
<meta property="og:url" content="${publicUrl + path}">
<meta property="og:image" content="${publicUrl}/icons/512.png">
<meta name="twitter:card" content="summary">
`;
}
