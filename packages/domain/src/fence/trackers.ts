interface Names {
  registration: string | null;
  flightNo: string | null;
  callsign: string | null;
  hex?: string | null;
}

const encoded = (name: string) => encodeURIComponent(name.toLowerCase());

function flightradarPath({ registration, flightNo, callsign }: Names) {
  if (registration) return `data/aircraft/${encoded(registration)}`;
  return flightNo ? `data/flights/${encoded(flightNo)}` : callsign && encodeURIComponent(callsign);
}

function exchangeQuery({ hex, registration, callsign }: Names) {
  if (hex) return `icao=${encoded(hex)}`;
  if (registration) return `reg=${encodeURIComponent(registration)}`;
  return callsign && `filterCallSign=${encodeURIComponent(callsign)}`;
}

/** The trackers that can find a flight by what is known of it. */
export function trackerLinks(names: Names) {
  const [path, query] = [flightradarPath(names), exchangeQuery(names)];
  return [
    ...(path ? [{ name: 'Flightradar24', url: `https://www.flightradar24.com/${path}` }] : []),
    ...(query ? [{ name: 'ADS-B Exchange', url: `https://globe.adsbexchange.com/?${query}` }] : []),
  ];
}
