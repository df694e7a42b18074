// What a parent does with a child's join code.

import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';

interface ChildCodeStepsProps {
  childName: string;
}

const STEPS = [
  { key: 'open', icon: Smartphone },
  { key: 'enter', icon: KeyRound },
  { key: 'approve', icon: ShieldCheck },
] as const;

export function ChildCodeSteps({
  childName,
}: ChildCodeStepsProps): ReactElement {
  const { t } = useTranslation();
  const values = { name: childName, buttonLabel: t('auth.child.signIn') };

  return (
    <View role="list">
      {STEPS.map(({ key, icon }) => (
        <ListRow
          key={key}
          role="listitem"
          leading={<IconTile glyph={icon} />}
          title={t(`circles.children.steps.${key}.title`)}
          subtitle={t(`circles.children.steps.${key}.hint`, values)}
        />
      ))}
    </View>
  );
}
