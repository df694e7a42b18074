// The share of the user's SOS. It opens the SOS screen, where ending it also tells the circle.

import { useNavigation } from '@react-navigation/native';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  describeAudience,
  describeShareEnd,
} from '../../helpers/sharing/shareSummary';
import { useFormatters } from '../../hooks/common/useFormatters';
import type { OwnShareResponse } from '../../services/api/generatedApi';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowCard } from '../common/RowCard';

interface SosShareCardProps {
  share: OwnShareResponse;
}

export function SosShareCard({ share }: SosShareCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  return (
    <RowCard>
      <ListRow
        leading={<IconTile glyph={Siren} tone="danger" />}
        title={t('sos.indicator.own')}
        subtitle={[
          describeAudience([share], t, formatters),
          describeShareEnd([share], t, formatters),
        ].join('\n')}
        onPress={() => navigation.navigate('Sos', undefined, { pop: true })}
      />
    </RowCard>
  );
}
