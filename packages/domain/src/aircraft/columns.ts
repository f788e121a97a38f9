export const titles = (list: string) => list.split(', ');

/** The column titles that every list of aircraft shares. */
export const AIRCRAFT_COLUMNS = {
  registration: titles(
    'registration, Kennzeichen, Kennung, reg, Registrierung, Immatrikulation, regi, rego, regn, registr, reg no, reg nr, ' +
      'registration number, registration no, aircraft registration, aircraft reg, a/c reg, tail number, tail no, tail, ' +
      'Luftfahrzeugkennzeichen, Flugzeugkennzeichen, Flugzeugkennung, Lfz-Kennzeichen, Kennz, Kz, Immat, serial',
  ),
  type: titles(
    'type icao, icao type, type code, type, Typ, aircraft type, aircraft type name, Flugzeugtyp, Muster, Flugzeugmuster, a/c type, ' +
      'model, Modell, equipment, aircraft, plane, Flugzeug, Maschine, a/c',
  ),
  airline: titles('airline, Fluggesellschaft, operator, Betreiber, Fluglinie, Gesellschaft, carrier, Halter'),
};
