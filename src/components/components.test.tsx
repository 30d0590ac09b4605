import { useNavigation } from '@react-navigation/native';
import { act, fireEventAsync, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createFormControl, useForm } from 'react-hook-form';
import { AccessibilityInfo, BackHandler, StyleSheet } from 'react-native';

import { pressButton } from '../../test/pressButton';
import { renderScreen } from '../../test/renderScreen';
import { useConfirmation } from '../hooks/useConfirmation';
import { useToast } from '../hooks/useToast';
import { useUnsavedChangesGuard } from '../hooks/useUnsavedChangesGuard';
import { AsyncContent } from './AsyncContent';
import { Button } from './Button';
import { DateField } from './form/DateField';
import { PasswordField } from './form/PasswordField';
import { SelectField } from './form/SelectField';
import { TextField } from './form/TextField';
import { MarkerProgressBar } from './MarkerProgressBar';
import { Sheet } from './Sheet';
import { StateMarker } from './StateMarker';
import { Text } from './Text';

const GREEN_FILL = { backgroundColor: '#0E8A4B' };

describe('Button', () => {
  it('ignores a second press while its action is pending', async () => {
    const onPress = jest.fn(() => new Promise(() => {}));
    await renderScreen(() => <Button label="Save" onPress={onPress} />);

    await pressButton('Save');
    await pressButton('Save');

    expect(onPress).toHaveBeenCalledTimes(1);
  });

  it('is enabled again after its action settles', async () => {
    await renderScreen(() => <Button label="Save" onPress={async () => {}} />);

    await pressButton('Save');

    expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
  });

  it('is disabled beside its reason', async () => {
    await renderScreen(() => (
      <Button
        label="Start"
        disabledReason="1 point to lock"
        onPress={jest.fn()}
      />
    ));

    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
    expect(screen.getByText('1 point to lock')).toBeOnTheScreen();
  });
});

describe('markers', () => {
  const counts = { unlocked: 0, locked: 0, tested: 499, failed: 1 };

  it('fills a tested marker while live', async () => {
    await renderScreen(() => <StateMarker state="tested" isLive />);

    expect(screen.getByRole('img', { name: 'Tested' })).toHaveStyle(GREEN_FILL);
  });

  it('removes a marker’s fill when not live', async () => {
    await renderScreen(() => <StateMarker state="tested" isLive={false} />);

    expect(
      screen.getByRole('img', { name: 'Tested when last synced' }),
    ).not.toHaveStyle(GREEN_FILL);
  });

  it('keeps one failure among 500 points visible in the progress bar', async () => {
    await renderScreen(() => (
      <MarkerProgressBar counts={counts} isLive label="Progress" />
    ));

    expect(getSegmentFills()).toEqual(['#0E8A4B', '#D3261B']);
  });

  it('removes the progress bar’s fill when not live', async () => {
    await renderScreen(() => (
      <MarkerProgressBar counts={counts} isLive={false} label="Progress" />
    ));

    expect(getSegmentFills()).toEqual([undefined, undefined]);
  });

  function getSegmentFills() {
    return screen
      .getByRole('progressbar')
      .children.map(
        segment => StyleSheet.flatten(segment.props.style).backgroundColor,
      );
  }
});

it('AsyncContent keeps cached data on screen after an error', async () => {
  await renderScreen(() => (
    <AsyncContent
      hasData
      isLoading={false}
      errorMessage="No answer"
      onRetry={jest.fn()}
    >
      <Text>P-101</Text>
    </AsyncContent>
  ));

  expect(screen.getByText('P-101')).toBeOnTheScreen();
});

describe('a confirmation above a sheet', () => {
  async function openConfirmation() {
    const onAnswer = jest.fn();
    function Example() {
      const [isOpen, setIsOpen] = useState(true);
      const requestConfirmation = useConfirmation();
      const options = {
        title: 'Retire the tag?',
        message: 'It stops working.',
        confirmLabel: 'Retire',
      };
      return (
        <Sheet isOpen={isOpen} label="Tag" onClose={() => setIsOpen(false)}>
          <Button
            label="Retire tag"
            onPress={() => requestConfirmation(options).then(onAnswer)}
          />
        </Sheet>
      );
    }
    await renderScreen(Example);
    await pressButton('Retire tag');
    return onAnswer;
  }

  it.each([
    [true, 'Retire'],
    [false, 'Cancel'],
    [false, 'Dismiss'],
  ])('resolves to %s on %s', async (expected, buttonName) => {
    const onAnswer = await openConfirmation();

    await pressButton(buttonName);

    expect(onAnswer).toHaveBeenCalledWith(expected);
  });

  it('hides the sheet from screen readers', async () => {
    await openConfirmation();

    expect(
      screen.queryByRole('button', { name: 'Retire tag' }),
    ).not.toBeOnTheScreen();
  });

  it('closes alone on Android’s back button', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openConfirmation();
    const [, newestListener] = addListener.mock.lastCall;

    await act(async () => newestListener());

    expect(screen.getByRole('button', { name: 'Retire tag' })).toBeEnabled();
  });
});

it('useToast announces its message', async () => {
  function Example() {
    const showToast = useToast();
    return (
      <Button
        label="Save"
        onPress={() => showToast({ message: 'Draft saved' })}
      />
    );
  }
  await renderScreen(Example);

  await pressButton('Save');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Draft saved',
  );
});

describe('useUnsavedChangesGuard', () => {
  function DirtyForm() {
    const navigation = useNavigation();
    const allowLeaving = useUnsavedChangesGuard(true);
    function saveForm() {
      allowLeaving();
      navigation.goBack();
    }
    return (
      <>
        <Button label="Back" onPress={navigation.goBack} />
        <Button label="Save" onPress={saveForm} />
      </>
    );
  }

  it('stays when the user keeps editing', async () => {
    await renderScreen(DirtyForm);
    await pressButton('Back');

    await pressButton('Keep editing');

    expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
  });

  it('leaves when the user discards the changes', async () => {
    const { getCurrentRoute } = await renderScreen(DirtyForm);
    await pressButton('Back');

    await pressButton('Discard changes');

    expect(getCurrentRoute().name).toBe('Previous');
  });

  it('leaves without a confirmation after a save', async () => {
    const { getCurrentRoute } = await renderScreen(DirtyForm);

    await pressButton('Save');

    expect(getCurrentRoute().name).toBe('Previous');
  });
});

describe('form fields', () => {
  async function renderField(FieldComponent, fieldProps) {
    const form = createFormControl({ defaultValues: { value: '' } });
    function Example() {
      const { control } = useForm({ formControl: form.formControl });
      return (
        <FieldComponent
          control={control}
          name="value"
          label="Value"
          {...fieldProps}
        />
      );
    }
    await renderScreen(Example);
    return form;
  }

  it('shows a field’s error', async () => {
    const form = await renderField(TextField);

    act(() => form.setError('value', { message: 'Enter a title.' }));

    expect(screen.getByRole('alert')).toHaveTextContent(/Enter a title\./);
  });

  it('reveals a password on request', async () => {
    await renderField(PasswordField);

    await pressButton('Show password');

    expect(screen.getByLabelText('Value')).toHaveProp('secureTextEntry', false);
  });

  it('stores the selected option’s value', async () => {
    const form = await renderField(SelectField, {
      placeholder: 'Choose',
      options: [{ value: 'thermal', label: 'Thermal' }],
    });
    await pressButton('Value');

    await pressButton('Thermal');

    expect(form.getValues('value')).toBe('thermal');
  });

  it('stores the local calendar date', async () => {
    const form = await renderField(DateField);
    await pressButton('Value');

    await fireEventAsync(
      screen.getByTestId('date-time-picker'),
      'confirm',
      new Date(2027, 8, 14, 23, 30),
    );

    expect(form.getValues('value')).toBe('2027-09-14');
  });
});
