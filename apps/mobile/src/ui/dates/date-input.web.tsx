import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useNow } from '@/platform/hooks/use-now';
import { useFormat } from '@/platform/language/format';
import { defineTexts } from '@/platform/language/texts';
import { IconButton } from '../controls/icon-button';
import { Input } from '../forms/input';
import { space } from '../theme/tokens';
import type { DateInputProps } from './date-input';
import { DaySheet } from './day-sheet';
import { mayGoOn, readTyped } from './typed-date';

const useTexts = defineTexts('date-input', {
  de: { date: 'TT.MM.JJJJ', time: 'hh:mm', unreadable: 'Bitte als {{form}}.', calendar: 'Kalender öffnen' },
  en: { date: 'DD/MM/YYYY', time: 'hh:mm', unreadable: 'Please use {{form}}.', calendar: 'Open calendar' },
});

/** A text field, since a browser's own follows the system's language, with AM/PM or the month first. */
export function DateInput({ mode, value, onChange, ...label }: DateInputProps) {
  const t = useTexts();
  const format = useFormat();
  const thisYear = new Date(useNow()).getFullYear();
  const [typed, setTyped] = useState<string>();
  const [picking, setPicking] = useState(false);
  const read = readTyped(mode, value, thisYear);
  const shown = read && mode === 'date' ? format.numericDate(read) : (read ?? value);
  const unreadable = typed === undefined && value !== '' && !read;

  // What cannot be read is passed on as it is, so that the form refuses it and does not take it for empty.
  function type(text: string) {
    setTyped(text);
    onChange((!mayGoOn(mode, text) && readTyped(mode, text, thisYear)) || text.trim());
  }

  function finish() {
    const meant = typed && mayGoOn(mode, typed) && readTyped(mode, typed, thisYear);
    if (meant) onChange(meant);
    setTyped(undefined);
  }

  return (
    <>
      <Input
        {...label}
        mono
        error={unreadable ? t('unreadable', { form: t(mode) }) : label.error}
        placeholder={t(mode)}
        inputMode={mode === 'time' ? 'numeric' : 'text'}
        autoComplete="off"
        selectTextOnFocus
        value={typed ?? shown}
        onChangeText={type}
        onBlur={finish}
        style={styles.text}
        trailing={
          mode === 'date' && (
            <IconButton
              icon={CalendarDays}
              color="muted"
              label={t('calendar')}
              onPress={() => setPicking(true)}
              style={styles.calendar}
            />
          )
        }
      />
      {picking && (
        <DaySheet title={label.label} value={read} onPick={onChange} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ text: { paddingRight: 0 }, calendar: { marginLeft: -space.sm } });
