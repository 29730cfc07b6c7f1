import Constants from 'expo-constants';
import { Fragment } from 'react';
import { Panel } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { ScreenScrollView } from '../../ui/scrolling';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { WeatherAttribution } from '../weather/WeatherAttribution';

const SECTIONS = {
  Independent: [
    'Cutline is not affiliated with or endorsed by ECNL, ECNL Regional League, Pre-ECNL, MLS NEXT or their clubs. Their names and crests belong to them.',
    'If we and your coach disagree, go with your coach.',
  ],
  'What we store': [
    'On this phone: the teams you follow, their labels, your picks, and saved tables, games and forecasts.',
    'With an account: your e-mail address, teams, labels, alert settings, time zone, notification tokens, share links, calendar address and 30 days of alerts. Deleting your account erases all of it.',
    'There are no ads and no tracking, and we never ask for your location.',
  ],
  'Data credits': [
    'Schedules and results come from the leagues’ public listings, hosted by AthleteOne and Kitman Labs.',
    'ZIP code and city locations are from GeoNames (geonames.org), under CC BY 4.0.',
    'Forecasts are from Apple Weather. Don’t rely on them for safety decisions such as lightning.',
  ],
};

export function AboutScreen() {
  const version = Constants.expoConfig?.version;
  return (
    <Screen title="About" subtitle={version && `Cutline ${version}`}>
      <ScreenScrollView>
        {Object.entries(SECTIONS).map(([title, paragraphs]) => (
          <Fragment key={title}>
            <SectionHeader title={title} />
            <Panel>
              {paragraphs.map((paragraph) => (
                <Text key={paragraph}>{paragraph}</Text>
              ))}
            </Panel>
          </Fragment>
        ))}
        <WeatherAttribution />
      </ScreenScrollView>
    </Screen>
  );
}
