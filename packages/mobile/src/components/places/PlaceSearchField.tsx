// The filled search field of the destination picker.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { MAX_PLACE_QUERY_LENGTH } from '../../config/limits';
import {
  defineStyles,
  useAppearance,
  usePalette,
  useThemedStyles,
} from '../../context/AppearanceContext';
import { useIsRightToLeft } from '../../hooks/common/useLocale';
import {
  MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  typography,
} from '../../theme/tokens';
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
  const palette = usePalette();
  const appearance = useAppearance();
  const isRightToLeft = useIsRightToLeft();
  return (
    <View style={styles.field}>
      <Icon glyph={Search} color="secondaryText" />
      <TextInput
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        aria-label={t('outings.searchPlace')}
        placeholder={t('outings.searchPlace')}
        placeholderTextColor={palette.secondaryText}
        keyboardAppearance={appearance}
        value={query}
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_PLACE_QUERY_LENGTH}
        onChangeText={onChange}
        style={[styles.input, isRightToLeft && styles.rightToLeft]}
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
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.input,
    paddingHorizontal: spacing.sm,
    color: palette.text,
  },
  rightToLeft: { textAlign: 'right' },
}));
