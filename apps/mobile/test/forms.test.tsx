import { amountSchema, lineSchema } from '@ffm/models';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { z } from 'zod';
import { create } from 'zustand';
import { ConfirmHost } from '@/components/dialogs/ConfirmHost';
import { MoneyField, TextField } from '@/components/form/Fields';
import { FormScreen } from '@/components/layout/FormScreen';
import { useSchemaForm } from '@/hooks/core/useSchemaForm';
import { setOnline } from '@/stores/connection';
import { ApiFailure } from '@/utils/errors';
import { press } from './actions';
import { passTime } from './app';

const schema = z.object({ name: lineSchema(20), amount: amountSchema });
const save = jest.fn();
const useRecord = create(() => ({ name: '', amount: '' }));
let app: ReturnType<typeof renderRouter>;

function SampleForm() {
  const form = useSchemaForm(schema, useRecord());
  const onSubmit = async (values) => {
    await save(values);
    router.back();
  };
  return (
    <FormScreen title="Sample" form={form} onSubmit={onSubmit} fieldErrors={{ too_long: 'name' }}>
      <TextField control={form.control} name="name" label="Name" />
      <MoneyField control={form.control} name="amount" label="Amount" />
    </FormScreen>
  );
}

async function fill(name: string, amount: string) {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  fireEvent.changeText(screen.getByLabelText('Amount'), amount);
  await passTime();
}

beforeEach(() => {
  save.mockReset();
  useRecord.setState(useRecord.getInitialState());
  const layout = () => (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ConfirmHost />
    </>
  );
  app = renderRouter({ _layout: layout, index: () => null, form: SampleForm });
  act(() => router.push('/form'));
});

test('errors show beside their fields, and a saved form closes without a question', async () => {
  await fill('', '1.2.3');
  await press('Save');
  expect(screen.getByText('Required')).toBeOnTheScreen();
  expect(screen.getByText(/^Enter an amount/)).toBeOnTheScreen();

  await fill(' Rent ', '1.234,5');
  await press('Save');
  expect(save.mock.calls).toEqual([[{ name: 'Rent', amount: '1234.50' }]]);
  expect(app.getPathname()).toBe('/');
});

test('a failed save says why, and what was typed is only lost on confirming', async () => {
  await fill('Rent', '10');
  save.mockRejectedValueOnce(new ApiFailure(400, { code: 'too_long', message: '' }));
  await press('Save');
  expect(screen.getByText('Too long')).toBeOnTheScreen();
  save.mockRejectedValueOnce(new ApiFailure(507, { code: 'disk_full', message: '' }));
  await press('Save');
  expect(screen.getByText(/disk is full/)).toBeOnTheScreen();

  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rent');
  await press('Back');
  await press('Discard');
  expect(app.getPathname()).toBe('/');
});

test('a fresher record fills the untouched fields, and leaves what was typed', async () => {
  fireEvent.changeText(screen.getByLabelText('Name'), 'Typed');
  await passTime();
  act(() => useRecord.setState({ name: 'Fresh', amount: '20.00' }));
  await passTime();
  await press('Back');
  await press('Keep editing');
  await press('Save');
  expect(save.mock.calls).toEqual([[{ name: 'Typed', amount: '20.00' }]]);
});

test('saving is disabled offline', () => {
  act(() => setOnline(false));
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
