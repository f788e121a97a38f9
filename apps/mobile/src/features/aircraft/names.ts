import { typeByIcao } from '@spotter/domain/aircraft/aircraft-types';
import { airlineByIcao } from '@spotter/domain/aircraft/airlines';
import { dotted } from '@spotter/domain/text/dotted';

/** A code that the shipped lists lack stands for itself. */
export const typeName = (icao: string) => typeByIcao(icao)?.name ?? icao;
export const airlineName = (icao: string) => airlineByIcao(icao)?.name ?? icao;

/** Such as "Lufthansa · Boeing 747-8". */
export const aircraftLine = ({ airline, type }: { airline?: string | null; type?: string | null }) =>
  dotted(airline && airlineName(airline), type && typeName(type));
