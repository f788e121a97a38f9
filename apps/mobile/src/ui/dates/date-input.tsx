import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, View } from 'react-native';
import { useFormat } from '@/platform/language/format';
import { Touchable } from '../controls/touchable';
import { Labelled, useInputStyles, type LabelProps } from '../forms/input';
import { Text } from '../text/text';
import { useCommonTexts } from '../texts';
import { useScheme } from '../theme/theme';

export interface DateInputProps extends LabelProps {
  mode: 'date' | 'time';
  /** `2027-05-22` or `14:05`, or empty. On the web it can also be typed text that is neither. */
  value: string;
  onChange: (value: string) => void;
}

const pad = (part: number) => String(part).padStart(2, '0');

const textOf = (date: Date, mode: DateInputProps['mode']) =>
  mode === 'time'
    ? `${pad(date.getHours())}:${pad(date.getMinutes())}`
    : `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`;

function dateOf(value: string, mode: DateInputProps['mode']) {
  if (!value) return new Date();
  return new Date(mode === 'time' ? `2000-01-01T${value}` : `${value}T12:00`);
}

export function DateInput({ mode, value, onChange, ...label }: DateInputProps) {
  const styles = useInputStyles();
  const t = useCommonTexts();
  const format = useFormat();
  const scheme = useScheme();
  const picker = {
    mode,
    value: dateOf(value, mode),
    onValueChange: (_: unknown, date: Date) => onChange(textOf(date, mode)),
  };

  // The iOS control cannot be empty, so the first tap fills it.
  const open = () =>
    Platform.OS === 'android'
      ? DateTimePickerAndroid.open({ ...picker, is24Hour: true })
      : onChange(textOf(new Date(), mode));

  return (
    <Labelled {...label}>
      {Platform.OS === 'ios' && value ? (
        <View style={styles.box}>
          <DateTimePicker
            {...picker}
            accessibilityLabel={label.label}
            locale={format.locale}
            themeVariant={scheme}
          />
        </View>
      ) : (
        <Touchable aria-label={label.label} aria-valuetext={value} onPress={open} style={styles.box}>
          <Text color={value ? 'text' : 'muted'}>
            {(value && mode === 'date' ? format.date(value) : value.slice(0, 5)) || t('choose')}
          </Text>
        </Touchable>
      )}
    </Labelled>
  );
}
