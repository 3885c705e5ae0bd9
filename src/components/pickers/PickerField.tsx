import { useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import { Chip } from '../Button';
import { useNativeViews } from '../nativeViews';
import { Touchable } from '../Touchable';
import type { DateTimePickerProps } from './types';

interface PickerFieldProps extends Omit<DateTimePickerProps, 'onCancel'> {
  /** The formatted value. */
  text: string;
  /** Replaces the chip that shows `text`. */
  children?: ReactNode;
}

/** A date or time that opens its picker when tapped. */
export function PickerField({
  text,
  children,
  onConfirm,
  ...pickerProps
}: PickerFieldProps): ReactElement {
  const { DateTimePicker } = useNativeViews();
  const [isOpen, setIsOpen] = useState(false);
  const buttonProps = {
    'aria-label': `${pickerProps.title}, ${text}`,
    onPress(): void {
      Keyboard.dismiss();
      setIsOpen(true);
    },
  };
  return (
    <>
      {children ? (
        <Touchable {...buttonProps}>{children}</Touchable>
      ) : (
        <Chip label={text} {...buttonProps} />
      )}
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onCancel={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            onConfirm(value);
          }}
        />
      )}
    </>
  );
}
