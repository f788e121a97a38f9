import { legalEndpoints } from '@spotter/domain/account/legal';
import { implement } from '../../core/http/implement.ts';

const SETTING = { imprint: 'LEGAL_IMPRINT', privacy: 'LEGAL_PRIVACY', terms: 'LEGAL_TERMS' } as const;

export const legalRoutes = implement(legalEndpoints, {
  'GET /legal/:page': ({ context: { settings }, params }) => {
    const given = settings[SETTING[params.page]] ?? null;
    return given && /^https?:\/\/\S+$/.test(given) ? { text: null, url: given } : { text: given, url: null };
  },
});
