// What a circle is for, and the two ways to get one.

import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { NewCircleSheet } from './NewCircleSheet';

export function CircleIntroduction(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isCreating, setIsCreating] = useState(false);

  return (
    <>
      <EmptyState
        icon={Users}
        title={t('circles.emptyTitle')}
        hint={t('circles.emptyHint')}
      />
      <View style={styles.actions}>
        <Button
          label={t('circles.create')}
          onPress={() => setIsCreating(true)}
        />
        <Button
          label={t('circles.join')}
          variant="plain"
          onPress={() => navigation.navigate('EnterCode')}
        />
      </View>
      {isCreating && <NewCircleSheet onClose={() => setIsCreating(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
