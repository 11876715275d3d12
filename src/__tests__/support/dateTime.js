import {Platform} from 'react-native';
import {fireEvent, screen} from '@testing-library/react-native';
import {pressControl} from './actions';

/** Completes an open DateTimeDialog with `date`. Only iOS has buttons to press. */
export async function pickDateTime(date, mode) {
  const buttonNames = mode === 'datetime' ? ['Continue', 'Done'] : ['Done'];
  for (const buttonName of buttonNames) {
    fireEvent.changeText(
      await screen.findByTestId('date-time-picker'),
      date.toISOString(),
    );
    if (Platform.OS === 'ios') {
      await pressControl(buttonName);
    }
  }
}
