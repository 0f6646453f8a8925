import { fireEventAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { CodeField } from '@/components/ui/code-field';

import { renderComponent } from './render-component';

const onSubmit = jest.fn();

function CodeForm() {
  const { control, handleSubmit } = useForm({ defaultValues: { code: '' } });
  const submitForm = handleSubmit(({ code }) => onSubmit(code));
  return (
    <>
      <CodeField control={control} label="Code" isSignInCode onComplete={submitForm} />
      <Button label="Verify" onPress={submitForm} />
    </>
  );
}

beforeEach(async () => {
  onSubmit.mockClear();
  await renderComponent(<CodeForm />);
});

function changeText(text) {
  return fireEventAsync.changeText(screen.getByLabelText('Code'), text);
}

test.each([
  ['475 939', '475939'],
  ['012345', '012345'],
  ['४७५९३९', '475939'],
  ['\u200e475-939\n', '475939'],
  ['Valid for 5 minutes: your PaasKaam code is 475939.', '475939'],
])('pasting %j submits %s', async (text, expected) => {
  await changeText(text);

  expect(screen.getByLabelText('Code')).toHaveDisplayValue(expected);
  expect(onSubmit.mock.calls).toEqual([[expected]]);
});

test('Devanagari digits are converted as they are typed', async () => {
  await changeText('४');
  await changeText('4७');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('47');
  expect(onSubmit).not.toHaveBeenCalled();
});

test.each(['12', '123456'])('a code that is pasted after %s replaces it', async (typedDigits) => {
  await changeText(typedDigits);

  await changeText(`${typedDigits}475 939`);

  expect(onSubmit).toHaveBeenLastCalledWith('475939');
});

test('a seventh digit is ignored and does not submit the code again', async () => {
  await changeText('475939');

  await changeText('4759391');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('475939');
  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test('a paste of more than six digits is refused, not cut short', async () => {
  await changeText('9876543210');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits of the code.');
  expect(onSubmit).not.toHaveBeenCalled();
});

test('an incomplete code shows its error and is kept', async () => {
  await changeText('4759');

  await fireEventAsync.press(screen.getByRole('button', { name: 'Verify' }));

  expect(screen.getByRole('alert')).toHaveTextContent('Enter all 6 digits of the code.');
  expect(screen.getByLabelText('Code')).toHaveDisplayValue('4759');
});

test('the input has no maxLength that would cut a paste', () => {
  expect(screen.getByLabelText('Code')).not.toHaveProp('maxLength');
});

test('a sign-in code offers SMS autofill', () => {
  expect(screen.getByLabelText('Code')).toHaveProp('autoComplete', 'one-time-code');
});
