import SystemDateTimePicker from '@react-native-community/datetimepicker';
import { useEffect, useState, type ReactElement } from 'react';
import {
  Button,
  Keyboard,
  Modal,
  PlatformColor,
  StyleSheet,
  Text,
  View,
} from 'react-native';
import type { DateTimePickerProps } from '../../DateTimePicker';

export function IosDateTimePicker({
  mode,
  value,
  title,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactElement {
  const [selectedValue, setSelectedValue] = useState(value);
  // iOS would otherwise reopen the keyboard when the modal closes.
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <View style={styles.backdrop}>
        <View style={styles.dialog}>
          <Text role="heading" style={styles.title}>
            {title}
          </Text>
          <SystemDateTimePicker
            display="inline"
            mode={mode}
            value={selectedValue}
            onValueChange={(_event, date) => setSelectedValue(date)}
          />
          <View style={styles.buttons}>
            <Button title={cancelLabel} onPress={onCancel} />
            <Button
              title={confirmLabel}
              onPress={() => onConfirm(selectedValue)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: 'rgba(0, 0, 0, 0.5)',
  },
  dialog: {
    paddingVertical: 16,
    borderRadius: 20,
    backgroundColor: PlatformColor('secondarySystemGroupedBackground'),
  },
  title: {
    fontSize: 17,
    fontWeight: '600',
    textAlign: 'center',
    color: PlatformColor('label'),
  },
  buttons: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 16,
  },
});
