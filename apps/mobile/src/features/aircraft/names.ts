import { typeByIcao } from '@spotter/domain/aircraft/aircraft-types';
import { airlineByIcao } from '@spotter/domain/aircraft/airlines';
import { dotted } from '@spotter/domain/text/dotted';

/** A code that the shipped lists lack stands for itself. */
export const typeName = (icao: string) => typeByIcao(icao)?.name ?? icao;
export const airlineName = (icao: string) => airlineByIcao(icao)?.name ?? icao;

interface Named {
  airline?: string | null;
  type?: string | null;
  operator?: string;
  model?: string;
}

/** Such as "Lufthansa · Boeing 747-8". A file's own words stand in for a missing code. */
export const aircraftLine = ({ airline, type, operator, model }: Named) =>
  dotted(airline ? airlineName(airline) : operator, type ? typeName(type) : model);
