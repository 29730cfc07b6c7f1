import type { Catalog } from '@cutline/shared';
import { findPlayoffSpots } from '../operator/operatorData';
import type { OperatorData } from '../operator/schemas';
import { readConference } from './athleteone/conference';
import { readOrganization, readRegion, readTournament } from './athleteone/discovery';
import { readEvent } from './athleteone/event';
import * as mlsNextBrackets from './mlsnext/brackets';
import * as mlsNextDiscovery from './mlsnext/discovery';
import { createSeasonLoader } from './mlsnext/seasonFile';
import type { Platform, SourceSpec } from './sourceSpecs';
import type { FeedClient, SourceReading } from './types';

export type SourceReader = (spec: SourceSpec, now: number) => Promise<SourceReading>;

interface ReaderOptions {
  feeds: Record<Platform, FeedClient>;
  operatorData: OperatorData;
  loadCatalog: () => Promise<Catalog>;
}

/** Creates the dispatcher from a source to its adapter, for one polling run. */
export function createSourceReader({
  feeds,
  operatorData,
  loadCatalog,
}: ReaderOptions): SourceReader {
  const loadSeason = createSeasonLoader(feeds.mlsnext);

  return async (spec, now) => {
    switch (spec.type) {
      case 'athleteone-organization':
        return readOrganization(feeds.athleteone, spec);
      case 'athleteone-region':
        return readRegion(feeds.athleteone, spec);
      case 'athleteone-conference':
        return readConference(
          feeds.athleteone,
          spec,
          findPlayoffSpots(operatorData, spec.conference),
        );
      case 'athleteone-tournament':
        return readTournament(feeds.athleteone, spec);
      case 'athleteone-event':
        return readEvent(feeds.athleteone, spec, await loadCatalog());
      case 'mlsnext-season':
        return mlsNextDiscovery.readSeason(await loadSeason(spec.key), spec, now);
      case 'mlsnext-tournament':
        return mlsNextDiscovery.readTournament(await loadSeason(spec.key), spec);
      case 'mlsnext-conference':
        return mlsNextBrackets.readConference(
          await loadSeason(spec.key),
          spec,
          findPlayoffSpots(operatorData, spec.conference),
          now,
        );
      case 'mlsnext-event':
        return mlsNextBrackets.readEvent(await loadSeason(spec.key), spec, now);
    }
  };
}
