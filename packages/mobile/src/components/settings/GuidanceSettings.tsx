// The settings for driving and walking: speech, units and traffic contribution.
import Gauge from 'lucide-react-native/icons/gauge';
import Ruler from 'lucide-react-native/icons/ruler';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../hooks/session/useSession';
import { useSetting } from '../../hooks/settings/useSetting';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { ChoiceRow } from './ChoiceRow';
import { SettingSwitchRow } from './SettingSwitchRow';

const UNITS = ['km', 'mi'] as const;

export function GuidanceSettings(): ReactElement {
  const { t } = useTranslation();
  const { profile } = useSession();
  const [units, setUnits] = useSetting('units');
  return (
    <Section title={t('guidance.title')}>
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
        {profile.role === 'adult' && (
          <SettingSwitchRow
            name="trafficContribution"
            icon={Gauge}
            title={t('settings.trafficContribution')}
            subtitle={t('settings.trafficContributionHint')}
          />
        )}
        <ChoiceRow
          icon={Ruler}
          title={t('settings.units')}
          options={UNITS.map(value => ({
            value,
            label: t(`settings.unitNames.${value}`),
          }))}
          value={units}
          onChange={setUnits}
        />
      </RowGroup>
    </Section>
  );
}
