import type { Language } from '../account/member.ts';

/** The airport list names cities in German. These are the ones that English calls otherwise. */
const ENGLISH = new Map(
  Object.entries({
    Athen: 'Athens',
    Belgrad: 'Belgrade',
    Bozen: 'Bolzano',
    Brüssel: 'Brussels',
    Bukarest: 'Bucharest',
    Danzig: 'Gdańsk',
    Florenz: 'Florence',
    Genf: 'Geneva',
    Hannover: 'Hanover',
    Hongkong: 'Hong Kong',
    Kairo: 'Cairo',
    Kapstadt: 'Cape Town',
    Köln: 'Cologne',
    Kopenhagen: 'Copenhagen',
    Korfu: 'Corfu',
    Krakau: 'Kraków',
    Lissabon: 'Lisbon',
    Lüttich: 'Liège',
    Luxemburg: 'Luxembourg',
    Mailand: 'Milan',
    Moskau: 'Moscow',
    München: 'Munich',
    Neapel: 'Naples',
    Nizza: 'Nice',
    Nürnberg: 'Nuremberg',
    Peking: 'Beijing',
    Prag: 'Prague',
    Rhodos: 'Rhodes',
    Rom: 'Rome',
    Singapur: 'Singapore',
    Straßburg: 'Strasbourg',
    'Teneriffa Süd': 'Tenerife South',
    Tokio: 'Tokyo',
    Venedig: 'Venice',
    Warschau: 'Warsaw',
    Wien: 'Vienna',
    Zürich: 'Zurich',
  }),
);

export const cityName = (city: string, language: Language) =>
  (language === 'en' && ENGLISH.get(city)) || city;
