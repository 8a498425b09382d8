import { valibotResolver } from '@hookform/resolvers/valibot';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { buildRequiredTextSchema } from '../../domain/validation';
import { Button } from '../Button';
import { FormTextField } from './FormFields';
import { FormScreen } from './FormScreen';

const Stack = createNativeStackNavigator();
const schema = v.object({ name: buildRequiredTextSchema(10) });
const DISCARD_QUESTION = 'Discard your changes?';

function NameForm({ navigation, onSubmit, onDelete }) {
  const form = useForm({ resolver: valibotResolver(schema), defaultValues: { name: '' } });
  return (
    <FormScreen
      title="New class"
      form={form}
      onSubmit={(values) => onSubmit(values, { form, navigation })}
      deleteAction={{ label: 'Delete', onDelete }}
    >
      <FormTextField control={form.control} name="name" label="Name" />
    </FormScreen>
  );
}

async function openForm({ onSubmit = () => true, onDelete = () => true } = {}) {
  const user = await renderWithProviders(
    <NavigationContainer>
      <Stack.Navigator>
        <Stack.Screen name="List">
          {({ navigation }) => <Button label="Open" onPress={() => navigation.navigate('Form')} />}
        </Stack.Screen>
        <Stack.Screen name="Form">
          {({ navigation }) => <NameForm navigation={navigation} onSubmit={onSubmit} onDelete={onDelete} />}
        </Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>,
  );
  await user.press('Open');
  return user;
}

async function openChangedForm(handlers) {
  const user = await openForm(handlers);
  await user.typeText('Name', ' Algebra ');
  return user;
}

function isFormOpen() {
  return screen.queryByLabelText('Name', { includeHiddenElements: true }) !== null;
}

describe('saving', () => {
  test('submits the output of the schema', async () => {
    const onSubmit = jest.fn(() => true);
    const user = await openChangedForm({ onSubmit });

    await user.press('Save');

    expect(onSubmit.mock.calls[0][0]).toEqual({ name: 'Algebra' });
  });

  test('a successful submit closes the form without asking', async () => {
    const user = await openChangedForm();

    await user.press('Save');

    expect(isFormOpen()).toBe(false);
  });

  test('a submit that navigates by itself does not ask', async () => {
    const user = await openChangedForm({
      onSubmit: (_values, { navigation }) => {
        navigation.popTo('List');
        return true;
      },
    });

    await user.press('Save');

    expect(isFormOpen()).toBe(false);
  });

  test('a failed submit keeps the typed text', async () => {
    const user = await openChangedForm({ onSubmit: () => false });

    await user.press('Save');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Algebra');
  });

  test('a failed submit can be repeated', async () => {
    const user = await openChangedForm({ onSubmit: jest.fn().mockReturnValueOnce(false).mockReturnValue(true) });

    await user.press('Save');
    await user.press('Save');

    expect(isFormOpen()).toBe(false);
  });

  test('a second press during a submit is ignored', async () => {
    const onSubmit = jest.fn(() => new Promise(() => undefined));
    const user = await openChangedForm({ onSubmit });

    await user.press('Save');
    await user.press('Save');

    expect(onSubmit).toHaveBeenCalledTimes(1);
  });
});

describe('validation', () => {
  test('invalid values are not submitted', async () => {
    const onSubmit = jest.fn();
    const user = await openForm({ onSubmit });

    await user.press('Save');

    expect(onSubmit).not.toHaveBeenCalled();
  });

  test('an invalid field shows its translated error', async () => {
    const user = await openForm();
    await user.typeText('Name', 'Linear Algebra');

    await user.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 10 characters or fewer');
  });

  test('correcting a field removes its error', async () => {
    const user = await openForm();
    await user.press('Save');

    await user.typeText('Name', 'Algebra');

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('an error set during the submit is shown', async () => {
    const user = await openChangedForm({
      onSubmit: (_values, { form }) => {
        form.setError('name', { message: 'tooLong:3' });
        return false;
      },
    });

    await user.press('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Use 3 characters or fewer');
  });
});

describe('leaving', () => {
  test('an unchanged form closes without asking', async () => {
    const user = await openForm();

    await user.press('Cancel');

    expect(isFormOpen()).toBe(false);
  });

  test('a changed form asks first', async () => {
    const user = await openChangedForm();

    await user.press('Cancel');

    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });

  test('Keep editing keeps the typed text', async () => {
    const user = await openChangedForm();

    await user.press('Cancel');
    await user.press('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Algebra');
  });

  test('Discard closes the form', async () => {
    const user = await openChangedForm();

    await user.press('Cancel');
    await user.press('Discard');

    expect(isFormOpen()).toBe(false);
  });

  test('a form still asks after a failed submit', async () => {
    const user = await openChangedForm({ onSubmit: () => false });
    await user.press('Save');

    await user.press('Cancel');

    expect(screen.getByText(DISCARD_QUESTION)).toBeOnTheScreen();
  });

  test('a successful delete closes a changed form without asking', async () => {
    const user = await openChangedForm();

    await user.press('Delete');

    expect(isFormOpen()).toBe(false);
  });

  test('a declined delete keeps the form open', async () => {
    const user = await openForm({ onDelete: async () => false });

    await user.press('Delete');

    expect(isFormOpen()).toBe(true);
  });
});
