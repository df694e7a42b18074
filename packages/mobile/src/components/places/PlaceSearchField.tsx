// The filled search field of the destination picker.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_PLACE_QUERY_LENGTH } from '../../config/limits';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppTextInput } from '../common/AppTextInput';
import { Icon } from '../common/Icon';
import { IconButton } from '../common/IconButton';

interface PlaceSearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function PlaceSearchField({
  query,
  onChange,
}: PlaceSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon glyph={Search} color="secondaryText" />
      <AppTextInput
        aria-label={t('outings.searchPlace')}
        placeholder={t('outings.searchPlace')}
        value={query}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_PLACE_QUERY_LENGTH}
        onChangeText={onChange}
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon={X}
          label={t('outings.clearSearch')}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.md,
    borderRadius: radii.input,
    backgroundColor: palette.field,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: spacing.sm,
  },
}));
