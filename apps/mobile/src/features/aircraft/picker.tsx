import { foldTight } from '@spotter/domain/text/fold';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';
import { useDebounced } from '@/platform/hooks/use-debounced';
import { IconButton } from '@/ui/controls/icon-button';
import { Touchable } from '@/ui/controls/touchable';
import { Labelled, SearchInput, useInputStyles, type LabelProps } from '@/ui/forms/input';
import { Divider } from '@/ui/layout/card';
import { Row } from '@/ui/lists/row';
import { Sheet } from '@/ui/overlays/sheet';
import { Icon } from '@/ui/pictures/icon';
import { Text } from '@/ui/text/text';
import { useCommonTexts } from '@/ui/texts';
import { radius, size, space } from '@/ui/theme/tokens';
import { usePickerTexts } from './texts';

export interface Choice {
  value: string;
  title: string;
  subtitle?: string;
  code?: string;
  /** More words that find it. */
  keywords?: string;
}

export interface PickerProps extends LabelProps {
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  clearable?: boolean;
  placeholder?: string;
}

/** The server's answer is used only while it belongs to what is typed. */
export function useSearchText() {
  const [text, setText] = useState('');
  const q = useDebounced(text.trim());
  return { text, setText, q, isSettled: q !== '' && q === text.trim() };
}

interface ChoiceSheetProps {
  title: string;
  prompt: string;
  search: ReturnType<typeof useSearchText>;
  /** Shipped with the app: shown at once, and all there is offline. */
  shipped: Choice[];
  found: Choice[] | undefined;
  isSearching: boolean;
  onChoose: (value: string) => void;
  onClose: () => void;
}

export type SheetProps = Pick<ChoiceSheetProps, 'title' | 'onChoose' | 'onClose'>;

export function ChoiceSheet({
  title,
  prompt,
  search,
  shipped,
  found,
  isSearching,
  onChoose,
  onClose,
}: ChoiceSheetProps) {
  const t = usePickerTexts();
  const typed = foldTight(search.text);
  const matches = (choice: Choice) => foldTight(Object.values(choice).join(',')).includes(typed);
  const hasCode = ({ code = '' }: Choice) => Number(foldTight(code) === typed);
  const choices =
    (search.isSettled && found) ||
    (typed ? shipped.filter(matches).sort((a, b) => hasCode(b) - hasCode(a)) : shipped);
  const choose = ({ value }: Choice) => {
    onChoose(value);
    onClose();
  };
  const isWaiting = isSearching || (typed !== '' && !search.isSettled);

  return (
    <Sheet title={title} scroll={false} onClose={onClose}>
      <SearchInput
        autoFocus
        label={prompt}
        maxLength={80}
        value={search.text}
        onChangeText={search.setText}
        onSubmitEditing={() => typed && choices[0] && choose(choices[0])}
      />
      <FlatList
        data={choices}
        keyExtractor={({ value }) => value}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          isWaiting ? <ActivityIndicator /> : <Text color="muted">{t('nothingFound')}</Text>
        }
        renderItem={({ item }) => (
          <Row
            title={item.title}
            subtitle={item.subtitle}
            trailing={
              <Text mono color="muted">
                {item.code}
              </Text>
            }
            onPress={() => choose(item)}
          />
        )}
      />
    </Sheet>
  );
}

interface PickerFieldProps extends PickerProps {
  /** The chosen value in words. */
  text: string | null | undefined;
  sheet: (props: SheetProps) => ReactNode;
}

export function PickerField({
  value,
  text,
  onChange,
  clearable,
  placeholder,
  sheet,
  ...label
}: PickerFieldProps) {
  const t = usePickerTexts();
  const common = useCommonTexts();
  const input = useInputStyles();
  const [open, setOpen] = useState(false);
  const canClear = clearable && !!value;
  const shown = text || placeholder || common('choose');
  return (
    <Labelled {...label}>
      <View style={[input.box, !!label.error && input.invalid]}>
        <Touchable aria-label={`${label.label}: ${shown}`} onPress={() => setOpen(true)} style={styles.value}>
          <Text color={text ? 'text' : 'muted'} numberOfLines={2} style={styles.text}>
            {shown}
          </Text>
          {!canClear && <Icon icon={ChevronDown} color="muted" size={18} />}
        </Touchable>
        {canClear && (
          <IconButton
            icon={X}
            color="muted"
            label={t('clear', { label: label.label })}
            onPress={() => onChange(null)}
          />
        )}
      </View>
      {open && sheet({ title: label.label, onChoose: onChange, onClose: () => setOpen(false) })}
    </Labelled>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minHeight: size.control - 2,
    flexDirection: 'row',
    alignItems: 'center',
    // Over the box's own padding, so that the focus ring follows its border.
    marginLeft: -space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    outlineOffset: -1,
  },
  text: { flex: 1 },
});
