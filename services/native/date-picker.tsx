import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { ButtonRow } from '@/components/ui/button-row';
import { Card } from '@/components/ui/card';
import { spacing, useTheme } from '@/constants/theme';
import { toCalendarDate, toLocalDate } from '@/lib/calendar-date';
import type { DatePickerProps } from '@/services/date-picker';

function AndroidDatePicker({ value, onConfirm, onDismiss }: DatePickerProps): null {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalDate(value),
      onValueChange: (_event, date) => onConfirm(toCalendarDate(date)),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

/** iOS has no date dialog, only a calendar view, which needs 320 pt of width. */
function IosDatePicker({ value, title, onConfirm, onDismiss }: DatePickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const [date, setDate] = useState(toLocalDate(value));
  return (
    <Modal transparent animationType="fade" onRequestClose={onDismiss}>
      <View style={[styles.backdrop, { backgroundColor: `${colors.scrim}66` }]}>
        <Card isPadded={false} style={styles.card}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          <DateTimePicker
            mode="date"
            display="inline"
            value={date}
            accentColor={colors.primary}
            themeVariant={scheme}
            style={styles.calendar}
            onValueChange={(_event, selectedDate) => setDate(selectedDate)}
          />
          <View style={styles.buttons}>
            <ButtonRow>
              <Button variant="secondary" label={t('common.cancel')} onPress={onDismiss} />
              <Button label={t('common.done')} onPress={() => onConfirm(toCalendarDate(date))} />
            </ButtonRow>
          </View>
        </Card>
      </View>
    </Modal>
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDatePicker : AndroidDatePicker;

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  card: { width: '100%', maxWidth: 344 },
  title: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  calendar: { alignSelf: 'center' },
  buttons: { padding: spacing.lg },
});
