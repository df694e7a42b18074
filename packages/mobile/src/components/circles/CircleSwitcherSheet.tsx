// Switches between the user's circles, and creates or joins another.

import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { selectCircles } from '../../store/circles/circleSelectors';
import { circleSelected } from '../../store/circles/circlesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { CheckRow } from '../common/CheckRow';
import { ListRow } from '../common/ListRow';
import { ModalSheet } from '../common/ModalSheet';
import { RowGroup } from '../common/RowGroup';
import { NewCircleSheet } from './NewCircleSheet';

interface CircleSwitcherSheetProps {
  currentCircleId: string;
  onClose(): void;
}

export function CircleSwitcherSheet({
  currentCircleId,
  onClose,
}: CircleSwitcherSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const circles = useAppSelector(selectCircles);
  const [isCreating, setIsCreating] = useState(false);

  function handleSelect(circleId: string): void {
    dispatch(circleSelected(circleId));
    onClose();
  }

  if (isCreating) {
    return <NewCircleSheet onClose={onClose} />;
  }
  return (
    <ModalSheet title={t('circles.yourCircles')} onClose={onClose}>
      <RowGroup>
        {circles.map(circle => (
          <CheckRow
            key={circle.id}
            role="radio"
            icon={Users}
            title={circle.name}
            subtitle={t('circles.memberCount', {
              count: circle.members.length,
            })}
            isChecked={circle.id === currentCircleId}
            onPress={() => handleSelect(circle.id)}
          />
        ))}
        <ListRow
          icon={Plus}
          title={t('circles.create')}
          onPress={() => setIsCreating(true)}
        />
        <ListRow
          icon={KeyRound}
          title={t('circles.join')}
          onPress={() => navigation.navigate('EnterCode')}
        />
      </RowGroup>
    </ModalSheet>
  );
}
