// Drafts, outbox items and saved plans as release 1.0.0 stored them. Never change these: devices still hold their like.
const id = (number: number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const params = (number: number) => ({ id: id(number) });
const point = { lat: 50.04, lng: 8.56 };
const camera = { make: 'Canon', model: 'EOS R7' };

const draft = (number: number) => ({
  id: id(number),
  savedAt: 1790000000000,
  caption: 'Abendlicht',
  registration: 'D-ABYT',
  files: [
    {
      id: id(20),
      bytes: 9000,
      name: 'IMG_1.JPG',
      kind: 'image',
      type: 'image/jpeg',
      durationMs: null,
      capture: { takenAt: '2026-09-21T18:30:00', offsetMinutes: 120, point },
      camera,
      edited: {
        id: id(21),
        bytes: 7000,
        edit: {
          crop: { format: '4:5', x: 0.5, y: 0.5, zoom: 1, degrees: 0 },
          filter: 'none',
          adjustments: { exposure: 0, contrast: 0, saturation: 0 },
          layers: [
            { id: 'a', kind: 'text', text: 'FRA', plate: true, colour: '#FFFFFF', x: 0.5, y: 0.8, scale: 1 },
          ],
          signature: null,
        },
      },
    },
  ],
});

export const releasedDraft = draft(1);

const post = {
  id: id(2),
  lane: `new-post:${id(2)}`,
  label: 'D-ABYT',
  meta: draft(2),
  uploads: [
    {
      files: [{ id: id(21), bytes: 7000 }],
      start: {
        key: 'PUT /posts/:id',
        request: {
          params: params(2),
          body: {
            caption: 'Abendlicht',
            registration: 'D-ABYT',
            location: { ...point, source: 'exif', shared: false },
            takenAt: '2026-09-21T18:30:00',
            takenOffsetMinutes: 120,
            files: [{ id: id(21), bytes: 7000, kind: 'image', format: '4:5', camera }],
          },
        },
      },
      finish: { key: 'POST /posts/:id/finish', request: { params: params(2) } },
      check: { key: 'GET /posts/:id/upload', request: { params: params(2) } },
    },
  ],
  companions: [id(20)],
  invalidates: ['GET /feed'],
  handedOver: true,
};

const voiceMessage = {
  id: id(3),
  lane: `chat:${id(30)}:files`,
  label: 'Nachricht',
  meta: 'Sprachnachricht',
  uploads: [
    {
      files: [{ id: id(31), bytes: 500 }],
      start: {
        key: 'PUT /attachments/:id',
        request: { params: params(31), body: { purpose: 'chat', kind: 'audio', bytes: 500 } },
      },
      finish: { key: 'POST /attachments/:id/finish', request: { params: params(31) } },
      check: { key: 'GET /attachments/:id', request: { params: params(31) } },
    },
  ],
  call: {
    key: 'PUT /messages/:id',
    request: { params: params(3), body: { conversationId: id(30), attachmentId: id(31) } },
  },
};

const calls = [
  {
    lane: 'logbook',
    label: 'Logbuch',
    invalidates: ['GET /logbook/entries'],
    key: 'PUT /logbook/entries',
    request: {
      body: { entries: [{ id: id(40), registration: 'D-AIMA', day: '2026-09-21', note: 'Regen' }] },
    },
  },
  { lane: 'logbook', key: 'PUT /archive/location', request: { body: { ids: [id(40)], location: point } } },
  { lane: 'logbook', key: 'DELETE /logbook/entries/:id', request: { params: params(41) } },
  {
    lane: `/posts/:id/like ${id(50)}`,
    latestOnly: true,
    meta: true,
    key: 'PUT /posts/:id/like',
    request: { params: params(50) },
  },
  {
    lane: `comment:${id(50)}`,
    meta: { id: id(51), body: 'Schön!', isNew: true },
    key: 'PUT /comments/:id',
    request: { params: params(51), body: { postId: id(50), body: 'Schön!' } },
  },
  {
    lane: `spot:${id(60)}:check-in`,
    meta: true,
    key: 'PUT /spots/:id/check-in',
    request: { params: params(60), query: { at: '2026-09-21T16:30:00.000Z' } },
  },
  {
    lane: `spot:${id(60)}:rating`,
    meta: 4,
    key: 'PUT /spots/:id/rating',
    request: { params: params(60), body: { stars: 4 } },
  },
  { lane: 'stop-sharing', key: 'DELETE /me/sharing', request: {} },
].map(({ key, request, ...item }, index) => ({ ...item, id: id(100 + index), call: { key, request } }));

export const releasedItems = [post, voiceMessage, ...calls].map((item, index) => ({
  ...item,
  createdAt: 1790000000000 + index,
  attempts: 0,
  error: null,
  failed: false,
}));

const noon = '2026-09-21T10:00:00.000Z';
// prettier-ignore
const best = {
  runway: '25L', view: 'listed', light: 'behind', facing: 340, metres: 300,
  spot: {
    ...point, id: id(60), airport: 'FRA', name: 'Ost', runways: ['25L'], focalMin: null, focalMax: null, ladder: false,
    closed: false, ratingAvg: null, ratingCount: 0, present: 0,
  },
};
// prettier-ignore
const sighting = {
  id: id(70), airport: 'FRA', direction: 'arr', scheduledAt: noon, expectedAt: noon, status: 'scheduled', flightNo: 'EK45',
  callsign: null, registration: 'A6-EEA', previousRegistration: null, typeIcao: 'A388', typeName: null, airlineIcao: 'UAE',
  airlineName: null, inferred: false, position: null, livery: null, reasons: ['rare'], photo: null, newForMe: true, logged: false,
};
const runway = { names: ['25L'], basis: 'wind', uncertain: false, heading: 250 };

// prettier-ignore
export const releasedPlan = {
  id: 'FRA-2026-09-21', airport: 'FRA', day: '2026-09-21', timeZone: 'Europe/Berlin', madeAt: noon, daylight: null, flightsKnownUntil: null,
  stints: [{ from: noon, to: noon, runways: ['25L'], likely: true, basis: 'wind', weather: null, best }],
  entries: [{ sighting, advice: { runway, weather: null, sun: { azimuth: 160, altitude: 39 }, spots: [best] } }],
};
