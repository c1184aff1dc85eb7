import { type ReactElement, type Ref, useState } from 'react';
import { type Control, type FieldValues, type Path, useController } from 'react-hook-form';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { common } from '@i18n/common';
import { type IconName, size, space, useColors, useIsDark } from '@theme/index';
import { IconButton } from './Button';
import { Field, type FieldProps, useFieldStyles } from './Field';
import { Icon } from './Icon';

interface TextFieldProps extends FieldProps, TextInputProps {
  icon?: IconName;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, hint, error, icon, secureTextEntry, style, ...input } = props;
  const field = useFieldStyles();
  const [revealed, setRevealed] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} hint={hint} error={error}>
      <View style={[field.box, !!error && field.invalid]}>
        <TextInput
          aria-label={label}
          placeholderTextColor={useColors().quiet}
          keyboardAppearance={useIsDark() ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !revealed}
          style={[
            field.value,
            input.multiline && styles.multiline,
            icon && styles.afterIcon,
            secureTextEntry && styles.beforeButton,
            style,
          ]}
          {...input}
        />
        {icon && (
          <View pointerEvents="none" style={styles.icon}>
            <Icon name={icon} />
          </View>
        )}
        {secureTextEntry && (
          <IconButton
            icon={revealed ? 'hide' : 'show'}
            color="quiet"
            label={revealed ? common.hidePassword : common.showPassword}
            onPress={() => setRevealed(!revealed)}
            style={styles.button}
          />
        )}
      </View>
    </Field>
  );
}

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextFieldProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A text field of a react-hook-form form. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...rest
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      ref={field.ref}
      value={field.value ?? ''}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

// The icon and the button lie over the input, so that its focus ring goes round the whole box.
const styles = StyleSheet.create({
  icon: { position: 'absolute', left: space.md },
  afterIcon: { paddingLeft: size.target },
  button: { position: 'absolute', right: 0 },
  beforeButton: { paddingRight: size.target },
  multiline: { minHeight: 96, maxHeight: 200, textAlignVertical: 'top' },
});
