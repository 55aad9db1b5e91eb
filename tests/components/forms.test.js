import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {screen} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {number, object, string} from 'yup';
import {
  Button,
  DateField,
  FormScreen,
  FormSheet,
  NumberField,
  ReasonSheet,
  SelectField,
  SwitchField,
  TextField,
} from '../../src/components';
import {enterText, pressButton, pressControl} from '../support/interactions';
import {renderScreen} from '../support/renderApp';

const Stack = createNativeStackNavigator();

const itemSchema = object({
  name: string().required().max(10),
  days: number().nullable().integer().min(1),
});

function ItemForm({onSubmit = () => {}, initialValues, children}) {
  return (
    <FormScreen
      title="Item"
      initialValues={{name: 'Helmet', days: null, ...initialValues}}
      validationSchema={itemSchema}
      onSubmit={onSubmit}>
      <TextField name="name" label="Name" />
      <NumberField name="days" label="Days" />
      {children}
    </FormScreen>
  );
}

async function submitForm() {
  await pressButton('Save');
}

function getSubmittedValues(onSubmit) {
  return onSubmit.mock.calls[0][0];
}

describe('validation', () => {
  test.each([
    ['Name', '', 'Fill this in'],
    ['Name', 'Safety helmet', 'Too long: at most 10'],
    ['Days', '0', 'Enter 1 or more'],
    ['Days', '1.000', 'Enter a number, in digits'],
  ])('%s "%s" is not submitted: %s', async (label, text, expectedMessage) => {
    const onSubmit = jest.fn();
    await renderScreen(<ItemForm onSubmit={onSubmit} />);

    await enterText(label, text);
    await submitForm();

    expect(
      screen.getByRole('alert', {name: new RegExp(expectedMessage)}),
    ).toBeVisible();
    expect(onSubmit).not.toHaveBeenCalled();
  });
});

describe('a failed submission', () => {
  const duplicateName = {
    code: 'already_exists',
    details: {fields: {name: 'already_exists'}},
  };

  async function submitWithError(error) {
    await renderScreen(<ItemForm onSubmit={() => Promise.reject(error)} />);
    await enterText('Name', 'Gloves');
    await submitForm();
  }

  test('shows the server’s field error once', async () => {
    await submitWithError(duplicateName);

    expect(screen.getAllByText('This is already in use')).toHaveLength(1);
  });

  test('drops the server’s field error when the value changes', async () => {
    await submitWithError(duplicateName);

    await enterText('Name', 'Boots');

    expect(screen.queryByText('This is already in use')).toBeNull();
  });

  test('shows an error about a field that the form does not have', async () => {
    await submitWithError({
      code: 'validation_failed',
      details: {fields: {sku: 'required'}},
    });

    expect(
      screen.getByText(/^Some of the details were not accepted/),
    ).toBeVisible();
  });

  test('keeps what was typed', async () => {
    await submitWithError({code: 'timeout'});

    expect(screen.getByText(/took too long/)).toBeVisible();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gloves');
  });
});

describe('fields', () => {
  async function renderField(field, initialValue) {
    const onSubmit = jest.fn();
    await renderScreen(
      <ItemForm onSubmit={onSubmit} initialValues={{subject: initialValue}}>
        {field}
      </ItemForm>,
    );
    return async () => {
      await submitForm();
      return getSubmittedValues(onSubmit).subject;
    };
  }

  test('a decimal field accepts a comma and a minus sign', async () => {
    const submitValue = await renderField(
      <NumberField name="subject" label="Latitude" decimal />,
      null,
    );

    await enterText('Latitude', '-23,55');

    expect(await submitValue()).toBe(-23.55);
  });

  test('a switch toggles', async () => {
    const submitValue = await renderField(
      <SwitchField name="subject" label="Active" />,
      false,
    );

    await pressControl('switch', 'Active');

    expect(await submitValue()).toBe(true);
  });

  test('a long list of options is searched without case or accents', async () => {
    const options = ['São Paulo', ...'ABCDEFGH'].map(label => ({
      value: label,
      label,
    }));
    const submitValue = await renderField(
      <SelectField name="subject" label="City" options={options} />,
      null,
    );

    await pressButton('City: Choose');
    await enterText('Search', 'SAO');
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    await pressControl('radio', 'São Paulo');

    expect(await submitValue()).toBe('São Paulo');
  });

  test('a date is picked from a calendar', async () => {
    const submitValue = await renderField(
      <DateField name="subject" label="Expiry" />,
      '2027-01-31',
    );

    await pressButton('Expiry: 31 Jan 2027');
    await pressButton('Next month');
    await pressButton('14 Feb 2027');

    expect(await submitValue()).toBe('2027-02-14');
  });
});

describe('leaving a form', () => {
  function ListPlaceholder({navigation}) {
    return <Button label="Open" onPress={() => navigation.navigate('Form')} />;
  }

  beforeEach(async () => {
    await renderScreen(
      <Stack.Navigator screenOptions={{headerShown: false}}>
        <Stack.Screen name="List" component={ListPlaceholder} />
        <Stack.Screen name="Form" component={ItemForm} />
      </Stack.Navigator>,
    );
    await pressButton('Open');
  });

  test('without changes asks nothing', async () => {
    await pressButton('Back');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('with changes can be cancelled', async () => {
    await enterText('Name', 'Gloves');

    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gloves');
  });

  test('with changes needs a confirmation', async () => {
    await enterText('Name', 'Gloves');

    await pressButton('Back');
    await pressButton('Discard');

    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});

describe('closing a form sheet with changes', () => {
  let onClose;

  beforeEach(async () => {
    onClose = jest.fn();
    await renderScreen(
      <FormSheet
        visible
        title="Item"
        initialValues={{name: ''}}
        onClose={onClose}>
        <TextField name="name" label="Name" />
      </FormSheet>,
    );
    await enterText('Name', 'Gloves');
    await pressButton('Close');
  });

  test('asks before it discards them', () => {
    expect(screen.getByText('Discard your changes?')).toBeVisible();
    expect(onClose).not.toHaveBeenCalled();
  });

  test('opens no second Modal, which iOS cannot dismiss together with the first', () => {
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  test('keeps the text on Keep editing', async () => {
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Gloves');
  });

  test('closes the sheet on Discard', async () => {
    await pressButton('Discard');

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('sheets', () => {
  test('a reason sheet does not accept a blank reason', async () => {
    const onConfirm = jest.fn();
    await renderScreen(
      <ReasonSheet
        visible
        title="Dismiss it"
        confirmLabel="Dismiss"
        onConfirm={onConfirm}
      />,
    );

    await enterText('Reason', '   ');
    await pressButton('Dismiss');

    expect(screen.getByText('Fill this in')).toBeVisible();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
