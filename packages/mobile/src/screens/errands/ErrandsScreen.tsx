// The Errands tab.

import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/common/Button';
import { EmptyState } from '../../components/common/EmptyState';
import { QueryState } from '../../components/common/QueryState';
import { ScreenLayout } from '../../components/common/ScreenLayout';
import { ErrandList } from '../../components/errands/ErrandList';
import {
  useListCirclesQuery,
  useListErrandsQuery,
} from '../../services/api/generatedApi';

export function ErrandsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const circlesQuery = useListCirclesQuery();
  const errandsQuery = useListErrandsQuery();
  const circles = circlesQuery.data ?? [];
  const title = t('common.tabs.errands');

  if (circles.length === 0) {
    return (
      <ScreenLayout title={title}>
        <QueryState query={circlesQuery}>
          {() => (
            <EmptyState
              icon={Users}
              title={t('errands.noCircleTitle')}
              hint={t('errands.noCircleHint')}
              action={{
                label: t('errands.openFamily'),
                onPress: () =>
                  navigation.navigate('Tabs', { screen: 'Family' }),
              }}
            />
          )}
        </QueryState>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      title={title}
      isScrollable={errandsQuery.data === undefined}
      footer={
        <Button
          label={t('errands.new')}
          icon={Plus}
          onPress={() => navigation.navigate('NewErrand')}
        />
      }
    >
      <QueryState query={errandsQuery}>
        {errands => <ErrandList errands={errands} circles={circles} />}
      </QueryState>
    </ScreenLayout>
  );
}
