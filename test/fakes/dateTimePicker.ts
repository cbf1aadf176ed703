import { useEffect } from 'react';

import type { DateTimePicker, DateTimePickerProps } from '../../src/device/dateTimePicker';

export interface FakeDateTimePicker {
  /** Renders nothing, as Android's dialog adds nothing to the React tree. */
  Component: DateTimePicker;
  /** Returns the mounted picker's props. Call their `onChange` inside `act` to pick a value. */
  getMountedProps: () => DateTimePickerProps;
}

export function createFakeDateTimePicker(): FakeDateTimePicker {
  let mountedProps: DateTimePickerProps | null = null;

  function Component(props: DateTimePickerProps): null {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = null;
      };
    }, [props]);
    return null;
  }

  return {
    Component,
    getMountedProps: () => {
      if (!mountedProps) throw new Error('No DateTimePicker is mounted');
      return mountedProps;
    },
  };
}
