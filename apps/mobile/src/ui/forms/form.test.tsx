import { registration } from '@spotter/domain/aircraft/registration';
import { ApiError } from '@spotter/domain/api/errors';
import { typedCents } from '@spotter/domain/places/place';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { z } from 'zod';
import '@/features/aircraft/texts';
import '@/features/places/texts';
import { DateInput } from '../dates/date-input.web';
import { TextField } from './field';
import { SubmitButton, useForm } from './form';

function OneField({ schema, value, onSubmit = () => {} }) {
  const form = useForm(z.object({ value: schema }), { defaultValues: { value }, onSubmit });
  return (
    <>
      <TextField control={form.control} name="value" label="Wert" />
      <SubmitButton form={form} label="Senden" />
    </>
  );
}

async function submit(props) {
  await render(<OneField {...props} />);
  await fireEvent.press(screen.getByText('Senden'));
}

test.each([
  ['?', registration, /Das ist keine Kennung/],
  ['1,799', typedCents, /zwei Nachkommastellen/],
  ['x', z.string().min(3, 'Too short for the API.'), /3 Zeichen/],
])('"%s" is refused in German, with the cause', async (value, schema, text) => {
  await submit({ value, schema });
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('a limit says how long it holds', async () => {
  const limit = Object.assign(new ApiError('rate_limited', 'At most 5.'), { retryAfterSeconds: 5 * 3600 });
  await submit({ value: 'x', schema: z.string(), onSubmit: () => Promise.reject(limit) });
  expect(await screen.findByText(/in 5 Std\./)).toBeOnTheScreen();
});

test.each([
  ['time', '2530', []],
  ['time', '930', ['09:30']],
  ['time', '1405', ['14:05']],
  ['date', '1.2.2027', ['2027-02-01']],
])('typing the %s %s in a browser gives only %j', async (mode, text, values) => {
  const given = new Set();
  await render(<DateInput label="Wann" mode={mode} value="" onChange={(value) => given.add(value)} />);
  for (let length = 1; length <= text.length; length++)
    await fireEvent.changeText(screen.getByLabelText('Wann'), text.slice(0, length));
  await fireEvent(screen.getByLabelText('Wann'), 'blur');
  expect([...given].filter((value) => /[:-]/.test(value))).toEqual(values);
});
