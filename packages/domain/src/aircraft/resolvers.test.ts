import { expect, test } from 'vitest';
import { aircraftTypes, identifyType, resolveType } from './aircraft-types.ts';
import { airlines, findAirline, resolveAirline } from './airlines.ts';
import { airportByCode, airports, findAirports } from './airports.ts';
import { cityName } from './city-names.ts';

test.each([
  ['Airbus A320 NEO', 'A20N'],
  ['Airbus A320 (Sharklets)', 'A320'],
  ['A321-271NX', 'A21N'],
  ['Airbus A330-900neo', 'A339'],
  ['Airbus A350-1041', 'A35K'],
  ['a380', 'A388'],
  ['388', 'A388'],
  ['74H', 'B748'],
  ['Boeing 747-8', 'B748'],
  ['Boeing 747-830', 'B748'],
  ['Boeing 737-86N', 'B738'],
  ['Boeing 737-8', 'B38M'],
  ['Boeing 737 MAX 8-200', 'B38M'],
  ['Boeing 777-3DZ(ER)', 'B77W'],
  ['Boeing 777-FBT', 'B77L'],
  ['Boeing 787-10 Dreamliner', 'B78X'],
  ['Embraer 175', 'E75L'],
  ['Embraer ERJ 190-400 STD', 'E295'],
  ['De Havilland Canada DHC-8-400 Dash 8Q', 'DH8D'],
  ['Canadair CRJ-900', 'CRJ9'],
  ['Jumbo (B744)', 'B744'],
  ['r90r', 'R90R'],
  ['Zeppelin', null],
  [' ()', null],
])('the type %s is %s', (text, icao) => expect(resolveType(text)).toBe(icao));

test.each([
  ['Boeing 747', 'Boeing 747'],
  ['747', 'Boeing 747'],
  ['a350', 'Airbus A350'],
  ['Boeing 737', 'Boeing 737'],
  ['A319/A320', 'Airbus A320 family'],
])('%s names only the family %s', (text, family) =>
  expect(identifyType(text)).toEqual({ icao: null, family }),
);

test('every shipped type and airline is found by its own name and code', () => {
  expect(
    aircraftTypes.filter(({ icao, name }) => resolveType(name) !== icao || resolveType(icao) !== icao),
  ).toEqual([]);
  expect(airlines.filter((airline) => findAirline(airline.name) !== airline)).toEqual([]);
});

test.each([
  [{ icao: 'GEC', name: 'Lufthansa', flightNo: 'LH8161' }, 'GEC'],
  [{ name: 'Lufthansa Cargo', flightNo: 'LH8161' }, 'GEC'],
  [{ name: 'Lufthansa Cargo AG' }, 'GEC'],
  [{ name: 'Sun Express' }, 'SXS'],
  [{ name: 'Korean Air Cargo' }, 'KAL'],
  [{ name: 'Austrian (Star Alliance livery)' }, 'AUA'],
  [{ name: 'Example Air', flightNo: 'LH 401' }, 'DLH'],
  [{ flightNo: 'SWR18' }, 'SWR'],
  [{ name: 'Example Air' }, null],
  [{}, null],
])('the airline of %j is %s', (clues, icao) => expect(resolveAirline(clues)).toBe(icao));

test.each([
  ['eddf', '2022', 'FRA'],
  ['Frankfurt a.M.', '2022', 'FRA'],
  ['Frankfurt-Hahn', '2022', 'HHN'],
  ['Muenchen', '2022', 'MUC'],
  ['Köln/Bonn', '2022', 'CGN'],
  ['Rom', '2022', 'FCO'],
  ['Paris CDG', '2022', 'CDG'],
  ['Berlin / Tegel (TXL/EDDT)', '2019', 'TXL'],
  ['EDDB', '2015', 'SXF'],
  ['EDDB', '2022', 'BER'],
  ['Berlin', '2022', 'BER'],
  ['Berlin', '2005', 'TXL SXF THF'],
  ['London', '2022', 'LGW LHR STN'],
  ['Zuhause', '2022', ''],
])('%s in %s is "%s"', (place, year, codes) =>
  expect(
    findAirports(place, `${year}-06-01`)
      .map(({ code }) => code)
      .join(' '),
  ).toBe(codes),
);

test('a city has its English name in English, and can be found by it', () => {
  expect([cityName('Wien', 'en'), cityName('Wien', 'de'), cityName('Graz', 'en')]).toEqual([
    'Vienna',
    'Wien',
    'Graz',
  ]);
  const unfound = airports.filter(({ city }) => {
    const english = cityName(city, 'en');
    return english !== city && !findAirports(english).some((found) => found.city === city);
  });
  expect(unfound).toEqual([]);
});

test('an airport goes by the city that it serves, not by the village that it lies in', () => {
  expect(['LYS', 'TIA', 'ZAG', 'ADB'].map((code) => airportByCode(code)?.city)).toEqual([
    'Lyon',
    'Tirana',
    'Zagreb',
    'Izmir',
  ]);
});
