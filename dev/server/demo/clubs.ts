// Invented clubs and fields in real cities.
import type { DemoClub } from './model';

type ClubEntry = [
  club: string,
  site: string,
  city: string,
  stateCode: string,
  zip: string,
  timeZone?: string,
];

function buildClubs(firstId: number, defaultZone: string, entries: ClubEntry[]): DemoClub[] {
  return entries.map(
    ([name, siteName, cityName, stateCode, zip, timeZone = defaultZone], index) => ({
      id: firstId + index,
      name,
      site: {
        id: firstId + index,
        name: siteName,
        city: { name: cityName, stateCode, zip, timeZone },
      },
    }),
  );
}

export const CLUBS_BY_REGION = {
  'Northern Cal': buildClubs(100, 'America/Los_Angeles', [
    ['Harbor FC', 'Tidewater Sports Park', 'Alameda', 'CA', '94501'],
    ['Redwood United', 'Sequoia Grove Fields', 'Santa Rosa', 'CA', '95403'],
    ['Atlético Mirador', 'Mirador Soccer Complex', 'San Jose', 'CA', '95125'],
    ['Delta Herons', 'Levee Road Park', 'Stockton', 'CA', '95207'],
    ['Fogline SC', 'Lantern Point Fields', 'San Francisco', 'CA', '94122'],
    ['Gold Country Rovers', 'Prospector Park', 'Folsom', 'CA', '95630'],
    [
      'Orchard Valley Soccer Academy',
      'Almond Blossom Community College Athletic Fields',
      'Modesto',
      'CA',
      '95355',
    ],
    ['Quarry Lakes FC', 'Gravel Run Fields', 'Fremont', 'CA', '94536'],
    ['Vintage Union', 'Cooperage Park', 'Napa', 'CA', '94558'],
    ['Causeway City', 'Egret Marsh Complex', 'Davis', 'CA', '95618'],
    ['Condor Ridge SC', 'Thermal Ridge Fields', 'Salinas', 'CA', '93906'],
    ['Sundial Athletic', 'Raisin Row Sports Park', 'Fresno', 'CA', '93720'],
  ]),
  Texas: buildClubs(200, 'America/Chicago', [
    ['Bluestem FC', 'Tallgrass Soccer Park', 'Plano', 'TX', '75024'],
    ['Bayou Comets', 'Cypress Bend Fields', 'Houston', 'TX', '77040'],
    ['Limestone United', 'Quarry Creek Complex', 'Austin', 'TX', '78729'],
    ['Acequia SC', 'Old Aqueduct Park', 'San Antonio', 'TX', '78233'],
    ['Drover Athletic', 'Cattle Trail Fields', 'Fort Worth', 'TX', '76137'],
    ['Paso Lobos', 'Ocotillo Sports Park', 'El Paso', 'TX', '79912', 'America/Denver'],
    ['Caprock Kestrels', 'Windmill Flats', 'Lubbock', 'TX', '79416'],
    ['Pecan Grove FC', 'Two Rivers Complex', 'Waco', 'TX', '76708'],
    ['Pineywoods Rangers', 'Sawmill Park', 'Tyler', 'TX', '75703'],
    ['Gulf Tarpons', 'Seawall Fields', 'Corpus Christi', 'TX', '78413'],
  ]),
  'Mid-Atlantic': buildClubs(300, 'America/New_York', [
    ['Ironworks FC', 'Foundry Yard Fields', 'Richmond', 'VA', '23238'],
    ['Skipjack United', 'Oyster Bay Park', 'Annapolis', 'MD', '21401'],
    ['Longleaf SC', 'Turpentine Trail Complex', 'Raleigh', 'NC', '27616'],
    ['Towpath Athletic', 'Lockhouse Fields', 'Frederick', 'MD', '21702'],
    ['Mint Street FC', 'Assay Park', 'Charlotte', 'NC', '28277'],
    ['Cape Ospreys', 'Dune Road Complex', 'Virginia Beach', 'VA', '23453'],
    ['Laurel Gap SC', 'Switchback Fields', 'Roanoke', 'VA', '24018'],
    ['Atlético Potomac', 'Ferry Landing Park', 'Arlington', 'VA', '22204'],
  ]),
  Mountain: buildClubs(400, 'America/Denver', [
    ['Timberline FC', 'Bristlecone Park', 'Denver', 'CO', '80238'],
    ['Chinook United', 'Sandstone Ranch Fields', 'Boulder', 'CO', '80301'],
    ['Saltgrass SC', 'Shoreline Bench Complex', 'Salt Lake City', 'UT', '84116'],
    ['Mesa Roadrunners', 'Piñon Fields', 'Albuquerque', 'NM', '87113'],
    ['Cholla Athletic', 'Palo Verde Sports Park', 'Phoenix', 'AZ', '85054', 'America/Phoenix'],
    ['Sagebrush Rovers', 'Basalt Canyon Fields', 'Boise', 'ID', '83716'],
  ]),
};
