// The iOS date and time wheel, in a modal card with Cancel and Confirm.

import DateTimePicker from '@react-native-community/datetimepicker';
import { max } from 'date-fns/max';
import { useState, type ReactElement } from 'react';
import { Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { PALETTES } from '../../../theme/palettes';
import {
  PRESSED_OPACITY,
  radii,
  sizes,
  spacing,
  typography,
} from '../../../theme/tokens';
import type { DateTimePickerProps } from '../types';

interface DialogButtonProps {
  label: string;
  color: string;
  onPress(): void;
}

function DialogButton({
  label,
  color,
  onPress,
}: DialogButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      onPress={onPress}
    >
      <Text style={[typography.button, { color }]}>{label}</Text>
    </Pressable>
  );
}

export function IosDateTimePicker({
  title,
  confirmLabel,
  cancelLabel,
  value,
  minimumDate,
  locale,
  colorScheme,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [pickedValue, setPickedValue] = useState(value);
  const palette = PALETTES[colorScheme];

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={[styles.backdrop, { backgroundColor: palette.backdrop }]}>
        <View style={[styles.card, { backgroundColor: palette.card }]}>
          <Text role="heading" style={[styles.title, { color: palette.text }]}>
            {title}
          </Text>
          <DateTimePicker
            mode="datetime"
            display="spinner"
            value={pickedValue}
            minimumDate={minimumDate}
            locale={locale}
            themeVariant={colorScheme}
            accessibilityLabel={title}
            onValueChange={(_event, nextValue) => setPickedValue(nextValue)}
          />
          <View style={styles.buttons}>
            <DialogButton
              label={cancelLabel}
              color={palette.secondaryText}
              onPress={onCancel}
            />
            <DialogButton
              label={confirmLabel}
              color={palette.accent}
              onPress={() => onConfirm(max([pickedValue, minimumDate]))}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'center', padding: spacing.md },
  card: {
    alignItems: 'center',
    borderRadius: radii.sheet,
    paddingTop: spacing.gutter,
    paddingBottom: spacing.sm,
  },
  title: {
    ...typography.sheetTitle,
    paddingHorizontal: spacing.gutter,
    textAlign: 'center',
  },
  buttons: { flexDirection: 'row' },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
  pressed: { opacity: PRESSED_OPACITY },
});
