import { fireEventAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { TextField } from '@/components/ui/text-field';
import { parseFullName, parsePhone, parseRupees } from '@/domain/parsers';
import { getTaskPayError } from '@/domain/task';

import { renderComponent } from './render-component';

const onSubmit = jest.fn();

beforeEach(() => onSubmit.mockClear());

function FieldForm(fieldProps) {
  const { control, handleSubmit } = useForm({ defaultValues: { text: '' } });
  return (
    <>
      <TextField {...fieldProps} control={control} name="text" label="Field" hint="A hint" />
      <Button label="Save" onPress={handleSubmit(({ text }) => onSubmit(text))} />
    </>
  );
}

function getInput() {
  return screen.getByLabelText('Field');
}

async function submitText(text) {
  await fireEventAsync.changeText(getInput(), text);
  await fireEventAsync.press(screen.getByRole('button', { name: 'Save' }));
}

test('a pasted number that is longer than its digits is accepted whole', async () => {
  await renderComponent(<FieldForm parser={parsePhone} />);

  await submitText('\u202a+91 98765 43210\u202c');

  expect(getInput()).not.toHaveProp('maxLength');
  expect(onSubmit).toHaveBeenCalledWith('\u202a+91 98765 43210\u202c');
});

test('a paste over the limit is kept whole, and the error names the limit', async () => {
  await renderComponent(<FieldForm parser={parseFullName} />);

  await submitText('a'.repeat(101));

  expect(getInput()).toHaveDisplayValue('a'.repeat(101));
  expect(screen.getByRole('alert')).toHaveTextContent('A name can have up to 100 characters.');
});

test.each(['', '  ', '\u200b'])(
  'the blank text %j is refused in a required field',
  async (text) => {
    await renderComponent(<FieldForm parser={parsePhone} />);

    await submitText(text);

    expect(screen.getByRole('alert')).toHaveTextContent('Fill this in.');
    expect(onSubmit).not.toHaveBeenCalled();
  },
);

test('an optional field accepts blank text', async () => {
  await renderComponent(<FieldForm parser={parsePhone} isOptional />);

  await submitText(' ');

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('an optional field refuses invalid text', async () => {
  await renderComponent(<FieldForm parser={parsePhone} isOptional />);

  await submitText('98765');

  expect(screen.getByRole('alert')).toHaveTextContent('A mobile number has 10 digits.');
});

test('getValueError checks the parsed value', async () => {
  await renderComponent(<FieldForm parser={parseRupees} getValueError={getTaskPayError} />);

  await submitText('Rs 9.99');

  expect(screen.getByRole('alert')).toHaveTextContent('A task pays ₹10 to ₹10,000.');
});

test('the hint replaces the error as soon as the text is corrected', async () => {
  await renderComponent(<FieldForm parser={parsePhone} />);
  await submitText('98765');

  await fireEventAsync.changeText(getInput(), '9876543210');

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
  expect(screen.getByText('A hint')).toBeOnTheScreen();
});
