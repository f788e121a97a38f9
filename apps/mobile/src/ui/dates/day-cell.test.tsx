import { render, screen } from '@testing-library/react-native';
import { DayCell } from './day-cell';

test.each([true, false])("a phone's screen reader is told whether a day is chosen: %s", async (chosen) => {
  await render(<DayCell day="2027-05-22" label="22. Mai" today={false} chosen={chosen} onPress={() => {}} />);
  expect(screen.getByRole('button', { name: '22. Mai', selected: chosen })).toBeOnTheScreen();
});
