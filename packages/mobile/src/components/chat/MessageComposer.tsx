// The text input and the Send button. Its text is the conversation's stored draft.

import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_MESSAGE_LENGTH } from '../../config/limits';
import { defineStyles, useThemedStyles } from '../../context/AppearanceContext';
import { getTextDirection } from '../../helpers/formatting/bidirectionalText';
import { countCharacters } from '../../helpers/text';
import { draftChanged, selectDraft } from '../../store/chat/chatSlice';
import { queueMessage } from '../../store/chat/outboxThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { radii, sizes, spacing } from '../../theme/tokens';
import { AppText } from '../common/AppText';
import { AppTextInput } from '../common/AppTextInput';
import { IconButton } from '../common/IconButton';

interface MessageComposerProps {
  conversationId: string;
}

const MAX_INPUT_HEIGHT = 124;

export function MessageComposer({
  conversationId,
}: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const styles = useThemedStyles(createStyles);
  const draft = useAppSelector(state => selectDraft(state, conversationId));
  const label = t('chat.composerLabel');
  const length = countCharacters(draft.trim());
  const isTooLong = length > MAX_MESSAGE_LENGTH;

  function handleChange(text: string): void {
    dispatch(draftChanged({ conversationId, text }));
  }

  function handleSend(): void {
    dispatch(queueMessage({ conversationId, text: draft.trim() }));
    handleChange('');
  }

  return (
    <View style={styles.composer}>
      {isTooLong && (
        <AppText
          role="alert"
          variant="secondary"
          color="danger"
          style={styles.error}
        >
          {t('chat.tooLong', { length, maxLength: MAX_MESSAGE_LENGTH })}
        </AppText>
      )}
      <View style={styles.controls}>
        {/* No `maxLength`, which would silently cut a pasted text. */}
        <AppTextInput
          aria-label={label}
          multiline
          value={draft}
          placeholder={label}
          onChangeText={handleChange}
          direction={getTextDirection(draft + label)}
          style={styles.input}
        />
        <IconButton
          icon={SendHorizontal}
          label={t('chat.send')}
          variant="filled"
          isDisabled={length === 0 || isTooLong}
          onPress={handleSend}
        />
      </View>
    </View>
  );
}

const createStyles = defineStyles(palette => ({
  composer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  error: { paddingHorizontal: spacing.lg },
  controls: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: palette.field,
  },
}));
