import { FIRST_DATE, LAST_DATE, type LocalDate } from '@ffm/models';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { useFormat } from '@/hooks/core/useFormat';
import { usePalette } from '@/styles/theme';
import { FieldFrame, useInputStyles, type FieldTexts } from './FieldFrame';
import { OpenerBox } from './OpenerBox';

export interface DateBoxProps extends FieldTexts {
  value: LocalDate;
  onChange: (date: LocalDate) => void;
}

// The pickers work in the phone's zone. Noon is the same day there whatever the clocks do.
const atNoon = (date: LocalDate): Date => dayjs(date).hour(12).toDate();

export function DateBox({ value, onChange, ...texts }: DateBoxProps): ReactElement {
  const { i18n } = useTranslation();
  const format = useFormat();
  const styles = useInputStyles();
  const { primary } = usePalette();
  const picker = {
    mode: 'date',
    value: value ? atNoon(value) : new Date(),
    minimumDate: atNoon(FIRST_DATE),
    maximumDate: atNoon(LAST_DATE),
    onChange: (event: DateTimePickerEvent, date?: Date) => {
      if (event.type === 'set' && date) onChange(dayjs(date).format('YYYY-MM-DD'));
    },
  } as const;

  if (Platform.OS === 'android') {
    const text = value ? format.date(value) : undefined;
    return (
      <OpenerBox {...texts} icon="calendar-outline" text={text} onPress={() => DateTimePickerAndroid.open(picker)} />
    );
  }
  return (
    <FieldFrame {...texts}>
      <View style={[styles.box, texts.error !== undefined && styles.invalid]}>
        <DateTimePicker
          {...picker}
          display="compact"
          locale={i18n.language}
          accentColor={primary}
          aria-label={texts.label}
        />
      </View>
    </FieldFrame>
  );
}
