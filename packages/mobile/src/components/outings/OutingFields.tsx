// The fields that New outing and Edit outing share.
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../config/limits';
import type { OutingDraft } from '../../helpers/outings/outingDraft';
import { ChoicePills } from '../common/ChoicePills';
import { DateTimeRow } from '../common/DateTimeRow';
import { ListRow } from '../common/ListRow';
import { RowCard } from '../common/RowCard';
import { Section } from '../common/Section';
import { TextField } from '../common/TextField';
import { SharingWindowPicker } from '../sharing/SharingWindowPicker';
import { OUTING_KIND_ICONS } from './outingIcons';

interface OutingFieldsProps {
  draft: OutingDraft;
  onChange(draft: OutingDraft): void;
  onDestinationPress(): void;
  /** Shown after the destination and the time. */
  children?: ReactNode;
}

const OUTING_KINDS = ['meetup', 'convoy'] as const;

export function OutingFields({
  draft,
  onChange,
  onDestinationPress,
  children,
}: OutingFieldsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <RowCard>
        <ListRow
          icon={MapPin}
          title={draft.destination.name}
          accessibilityHint={t('outings.changeDestination')}
          onPress={onDestinationPress}
        />
        <DateTimeRow
          title={t(`outings.startLabels.${draft.kind}`)}
          timeMs={Date.parse(draft.startAt)}
          onChange={timeMs =>
            onChange({ ...draft, startAt: new Date(timeMs).toISOString() })
          }
        />
      </RowCard>
      {children}
      <Section
        title={t('outings.kind')}
        hint={t(`outings.kindHints.${draft.kind}`)}
      >
        <ChoicePills
          label={t('outings.kind')}
          options={OUTING_KINDS.map(kind => ({
            value: kind,
            label: t(`outings.kinds.${kind}`),
            icon: OUTING_KIND_ICONS[kind],
          }))}
          value={draft.kind}
          onChange={kind => onChange({ ...draft, kind })}
        />
      </Section>
      <Section title={t('sharing.window')} hint={t('outings.windowHint')}>
        <SharingWindowPicker
          value={draft.sharingWindow}
          onChange={sharingWindow => onChange({ ...draft, sharingWindow })}
        />
      </Section>
      <TextField
        label={t('outings.titleField')}
        placeholder={draft.destination.name}
        value={draft.title}
        maxLength={MAX_TITLE_LENGTH}
        onChangeText={title => onChange({ ...draft, title })}
      />
    </>
  );
}
