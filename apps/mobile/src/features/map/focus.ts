import { regionalAirports } from '@spotter/domain/aircraft/regional-airports';
import { regionalRunways } from '@spotter/domain/aircraft/runways';
import type { Point } from '@spotter/domain/api/schemas';
import { destination, distanceMetres } from '@spotter/domain/geo/sphere';
import { useIsFocused } from 'expo-router';
import { createContext, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useApiQuery } from '@/platform/data/queries';
import { useAirport } from '@/platform/data/use-airport';
import { useLocation } from '@/platform/location';
import { useMe } from '@/platform/session/me';
import { AIRPORT_ZOOM, type MapBounds, type MapHandle, type MapRegion, type MapView } from '@/ui/map';

const FALLBACK_AIRPORT = 'FRA';
/** Most spots lie within this of a runway's end. */
const APPROACH_METRES = 700;
const AIRPORT_REACH_METRES = 15_000;
/** Further out than this, the map shows airports in place of what lies around one. */
const OVERVIEW_ZOOM = 9;

type Located = Point & { code: string };

function airportAround(point: Point, airports: Located[]) {
  const byDistance = airports
    .map((airport) => ({ airport, metres: distanceMetres(point, airport) }))
    .sort((a, b) => a.metres - b.metres);
  return byDistance.find(({ metres }) => metres <= AIRPORT_REACH_METRES)?.airport.code;
}

const isWithin = ({ lat, lng }: Point, { west, south, east, north }: MapBounds) =>
  south <= lat && lat <= north && west <= lng && lng <= east;

function wholeAirport({ code, lat, lng }: Located): MapView {
  const approaches = regionalRunways
    .filter(({ airport }) => airport === code)
    .flatMap(({ low, high }) => [low, high])
    .map((end) => destination(end, end.heading, -APPROACH_METRES));
  return { fit: [{ lat, lng }, ...approaches], maxZoom: AIRPORT_ZOOM - 0.4 };
}

/** The airport and the view that the map's layers share. The airport follows the map as it is moved. */
export function useFocusState(linkedAirport: string | undefined) {
  const { homeAirport } = useMe();
  const map = useRef<MapHandle>(null);
  const [wanted, setWanted] = useState<{ code: string; point?: Point }>({
    code: linkedAirport ?? homeAirport ?? FALLBACK_AIRPORT,
  });
  const [airport, setAirport] = useState(wanted.code);
  const [region, setRegion] = useState<MapRegion>();
  const { fix } = useLocation(useIsFocused());

  const target: Located | undefined = useAirport(wanted.code);
  const spotAirports = useApiQuery('GET /spot-airports').data ?? [];
  const known = [
    ...regionalAirports.filter(({ watched }) => watched),
    ...spotAirports.map((place) => ({ ...place, code: place.airport })),
    ...(target ? [target] : []),
  ];

  function showAirport(code: string) {
    setWanted({ code });
    setAirport(code);
  }

  const [followedLink, setFollowedLink] = useState(linkedAirport);
  if (linkedAirport !== followedLink) {
    setFollowedLink(linkedAirport);
    if (linkedAirport) showAirport(linkedAirport);
  }

  // A member who opens the map at an airport wants that one. Anywhere else, the home airport is more use.
  const [hadFix, setHadFix] = useState(false);
  if (fix && !hadFix) {
    setHadFix(true);
    const here = airportAround(fix, known);
    if (
      here &&
      here !== airport &&
      !linkedAirport &&
      !wanted.point &&
      airport === (homeAirport ?? FALLBACK_AIRPORT)
    )
      showAirport(here);
  }

  /** Centres a point, from close enough to see what is around it. */
  const closeTo = ({ lat, lng }: Point) => ({
    center: { lat, lng },
    zoom: Math.max(region?.zoom ?? 0, AIRPORT_ZOOM),
  });
  const wantedView = wanted.point ? closeTo(wanted.point) : target && wholeAirport(target);
  const flyToWanted = useEffectEvent(() => wantedView && map.current?.moveTo(wantedView));
  const located = target !== undefined;
  useEffect(() => {
    flyToWanted();
  }, [wanted, located]);

  return {
    map,
    airport,
    spotAirports,
    fix,
    view: region ?? wantedView,
    overview: region !== undefined && region.zoom < OVERVIEW_ZOOM,
    showAirport,
    moveTo: (view: MapView) => map.current?.moveTo(view),
    showPoint: (point: Point) => map.current?.moveTo(closeTo(point)),
    /** For what belongs to an airport. That airport stays while the point is in view, also where another is nearer. */
    showAtAirport(code: string, point: Point) {
      setWanted({ code, point });
      setAirport(code);
    },
    followRegion(next: MapRegion) {
      setRegion(next);
      if (next.zoom < OVERVIEW_ZOOM) return;
      const held = wanted.point && isWithin(wanted.point, next.bounds) ? wanted.code : undefined;
      setAirport((current) => held ?? airportAround(next.center, known) ?? current);
    },
  };
}

export const FocusContext = createContext<ReturnType<typeof useFocusState> | null>(null);
