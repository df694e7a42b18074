// The settings for driving and walking: speech, traffic contribution and units.

import Gauge from 'lucide-react-native/icons/gauge';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetting } from '../../hooks/settings/useSetting';
import { useAppSelector } from '../../store/hooks';
import { selectProfile } from '../../store/session/sessionSelectors';
import { ChoicePills } from '../common/ChoicePills';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { SettingSwitchRow } from './SettingSwitchRow';

const UNITS = ['km', 'mi'] as const;

export function GuidanceSettings(): ReactElement | null {
  const { t } = useTranslation();
  const [units, setUnits] = useSetting('units');
  const isAdult = useAppSelector(
    state => selectProfile(state)?.role === 'adult'
  );

  if (units === undefined) {
    return null;
  }

  return (
    <>
      <Section title={t('settings.guidance')}>
        <RowGroup>
          <SettingSwitchRow
            name="voiceAlerts"
            icon={Volume2}
            title={t('settings.voiceAlerts')}
            subtitle={t('settings.voiceAlertsHint')}
          />
          <SettingSwitchRow
            name="reportAlerts"
            icon={TriangleAlert}
            title={t('settings.reportAlerts')}
            subtitle={t('settings.reportAlertsHint')}
          />
          {isAdult && (
            <SettingSwitchRow
              name="trafficContribution"
              icon={Gauge}
              title={t('settings.trafficContribution')}
              subtitle={t('settings.trafficContributionHint')}
            />
          )}
        </RowGroup>
      </Section>
      <Section title={t('settings.units')}>
        <ChoicePills
          label={t('settings.units')}
          options={UNITS.map(value => ({
            value,
            label: t(`settings.unitNames.${value}`),
          }))}
          value={units}
          onChange={setUnits}
        />
      </Section>
    </>
  );
}
