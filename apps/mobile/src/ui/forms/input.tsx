import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';
import { IconButton } from '../controls/icon-button';
import { VStack } from '../layout/stack';
import { Icon, type IconType } from '../pictures/icon';
import { Text } from '../text/text';
import { useCommonTexts } from '../texts';
import { scaleText } from '../theme/font-scale';
import { makeStyles, useColors, useScheme } from '../theme/theme';
import { fonts, maxFontScale, radius, size, space } from '../theme/tokens';

export interface LabelProps {
  label: string;
  /** Leaves the label to screen readers. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
}

/** Puts a label above a control and its hint or error below. */
export function Labelled({ label, hideLabel, hint, error, children }: LabelProps & { children: ReactNode }) {
  return (
    <VStack gap="xs">
      {!hideLabel && (
        <Text variant="caption" strong color="muted">
          {label}
        </Text>
      )}
      {children}
      {!!(error ?? hint) && (
        <Text variant="caption" role={error ? 'alert' : undefined} color={error ? 'danger' : 'muted'}>
          {error ?? hint}
        </Text>
      )}
    </VStack>
  );
}

export interface InputProps extends LabelProps, TextInputProps {
  ref?: Ref<TextInputInstance>;
  icon?: IconType;
  mono?: boolean;
  trailing?: ReactNode;
}

export function Input({ label, hideLabel, hint, error, icon, mono, trailing, style, ...props }: InputProps) {
  const styles = useInputStyles();
  const colors = useColors();
  const scheme = useScheme();
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon icon={icon} color="muted" size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.muted}
          keyboardAppearance={scheme}
          maxFontSizeMultiplier={maxFontScale.body}
          {...props}
          onFocus={(event) => {
            setFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            props.onBlur?.(event);
          }}
          style={scaleText(
            [styles.input, props.multiline && styles.multiline, mono && styles.mono, style],
            maxFontScale.body,
          )}
        />
        {trailing}
      </View>
    </Labelled>
  );
}

export function SearchInput(props: InputProps & { value: string; onChangeText: (text: string) => void }) {
  const t = useCommonTexts();
  const clear = (
    <IconButton icon={X} color="muted" label={t('clear')} onPress={() => props.onChangeText('')} />
  );
  return (
    <Input
      hideLabel
      icon={Search}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      trailing={props.value !== '' && clear}
      {...props}
    />
  );
}

export const useInputStyles = makeStyles((colors) => ({
  box: {
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  // Below 16, Safari zooms in on focus.
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    paddingLeft: 0,
    paddingRight: space.md,
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
  mono: { fontFamily: fonts.mono },
}));
